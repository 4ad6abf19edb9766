import { countUtf8Bytes } from '../../src/domain/bytes';
import type { Files, PickedFile } from '../../src/services/files';

export interface FakeFiles extends Files {
  /** What the next `pickFile` resolves to. */
  fileToPick: PickedFile | null;
  sharedFiles: { fileName: string; text: string }[];
  sharedImageUris: string[];
  cachedFileNames: string[];
}

export function createPickedFile(text: string, name = 'backup.json'): PickedFile {
  return { name, sizeBytes: countUtf8Bytes(text), readText: async () => text };
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    fileToPick: null,
    sharedFiles: [],
    sharedImageUris: [],
    cachedFileNames: [],
    pickFile: async () => files.fileToPick,
    shareJsonFile: async (fileName, text) => {
      files.cachedFileNames = [fileName];
      files.sharedFiles.push({ fileName, text });
    },
    shareImage: async (uri) => void files.sharedImageUris.push(uri),
    revokeSharedFiles: () => files.clearCache(),
    clearCache: async () => {
      files.cachedFileNames = [];
    },
  };
  return files;
}
