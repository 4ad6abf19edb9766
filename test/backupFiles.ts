import { createPickedFile } from '../dev/fakes/fakeFiles';
import backupVersion1 from './fixtures/backupVersion1.json';

/** Returns a version 1 file with only the required fields and 85 points, after `edit` has changed its JSON. */
export function createBackupText(edit = (_backup) => {}) {
  const backup = JSON.parse(JSON.stringify(backupVersion1));
  edit(backup);
  return JSON.stringify(backup, null, 2);
}

export async function exportText(device, stores, booksAnswer = 'include') {
  await stores.backupExport.exportBackup(async () => booksAnswer);
  return device.fakes.files.sharedFiles.at(-1).text;
}

export async function pickText(device, stores, text: string, fileName?: string) {
  device.fakes.files.fileToPick = createPickedFile(text, fileName);
  await stores.backupImport.pickBackup();
  return stores.backupImport.getState().pickedFile;
}

export async function importText(device, stores, text: string) {
  const { candidate, problem } = await pickText(device, stores, text);
  if (problem) throw new Error(`text must be a valid backup, received ${JSON.stringify(problem)}`);
  await stores.backupImport.restoreBackup(candidate);
}

export async function readAllValues(storage) {
  const keys = await storage.getAllKeys();
  return Object.fromEntries(await Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])));
}

/** Replaces the stored value whose key ends with `name` by malformed JSON, and returns its key. */
export async function corruptValue(storage, name: string) {
  const key = (await storage.getAllKeys()).find((candidate) => candidate.endsWith(`:${name}`));
  await storage.setItem(key, '{"truncated');
  return key;
}
