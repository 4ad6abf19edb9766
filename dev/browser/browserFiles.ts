import type { Files, PickedFile } from '../../src/services/files';

function downloadUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

/** Stands in for the share sheet with a download. */
export const browserFiles: Files = {
  pickFile,
  shareJsonFile: async (fileName, text) =>
    downloadUrl(URL.createObjectURL(new Blob([text], { type: 'application/json' })), fileName),
  shareImage: async (uri) => downloadUrl(uri, 'pinkas.png'),
  revokeSharedFiles: async () => undefined,
  clearCache: async () => undefined,
};
