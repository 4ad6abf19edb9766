export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface Files {
  /** Opens the system file picker for any file type. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes `text` to a cached file, replacing earlier exports, and opens the system share sheet. */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Opens the system share sheet with a PNG from `ViewCapture`. */
  shareImage(uri: string): Promise<void>;
  /** Removes the files of a share sheet that is still open, so that it cannot send them from above the lock. */
  revokeSharedFiles(): Promise<void>;
  /** Removes the cached copies of exported, picked and captured files. */
  clearCache(): Promise<void>;
}
