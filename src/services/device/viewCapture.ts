import { File } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../viewCapture';
import { createCacheDirectory } from './cacheDirectories';

export const deviceViewCapture: ViewCapture = {
  async capturePng(viewRef) {
    // The default `tmpfile` result is written outside the directories that `Files.clearCache` removes.
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    // Receiving apps cache a preview by URI, so each capture has its own name.
    const file = new File(createCacheDirectory('captured'), `pinkas-${Date.now()}.png`);
    await file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
};
