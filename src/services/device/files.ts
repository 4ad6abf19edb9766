import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from '../files';
import { CACHED_FILE_KINDS, createCacheDirectory, deleteCacheDirectory } from './cacheDirectories';

export const deviceFiles: Files = {
  async pickFile() {
    // iOS itself copies the document to a temporary directory. That copy is moved, so that none escapes `clearCache`.
    const isCopiedBySystem = Platform.OS === 'ios';
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: !isCopiedBySystem });
    const asset = result.assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    if (isCopiedBySystem) await file.move(createCacheDirectory('picked'), { overwrite: true });
    // An Android document provider may omit `asset.size`.
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },

  async shareJsonFile(fileName, text) {
    deleteCacheDirectory('exported');
    const file = new File(createCacheDirectory('exported'), fileName);
    await file.write(text);
    // The file stays in the cache: a receiving app may read it after the share sheet closes.
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),

  async revokeSharedFiles() {
    // Android's share sheet is another activity, and the app that it started may still be reading the file.
    if (Platform.OS !== 'ios') return;
    deleteCacheDirectory('exported');
    deleteCacheDirectory('captured');
  },

  async clearCache() {
    for (const kind of CACHED_FILE_KINDS) deleteCacheDirectory(kind);
  },
};
