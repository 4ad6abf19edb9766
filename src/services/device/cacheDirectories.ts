import { Directory, Paths } from 'expo-file-system';

const DIRECTORY_NAMES = {
  exported: 'Exports',
  captured: 'Captures',
  // expo-document-picker chooses this name.
  picked: 'DocumentPicker',
};

type CachedFileKind = keyof typeof DIRECTORY_NAMES;

export const CACHED_FILE_KINDS = Object.keys(DIRECTORY_NAMES) as CachedFileKind[];

/** Returns the directory for `kind`, which may already exist and hold files. */
export function createCacheDirectory(kind: CachedFileKind): Directory {
  const directory = new Directory(Paths.cache, DIRECTORY_NAMES[kind]);
  directory.create({ idempotent: true });
  return directory;
}

export function deleteCacheDirectory(kind: CachedFileKind): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAMES[kind]);
  if (directory.exists) directory.delete();
}
