import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../../src/services/viewCapture';

export const browserViewCapture: ViewCapture = {
  capturePng: (viewRef) => captureRef(viewRef, { format: 'png', result: 'data-uri' }),
};
