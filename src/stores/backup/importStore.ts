import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_BACKUP_MEGABYTES, type BackupBooks, type BackupProblem } from '../../domain/backup/backupFormat';
import { parseBackup, type ParsedBackup } from '../../domain/backup/parseBackup';
import { restoreJournal } from '../../domain/backup/restoreJournal';
import { summarizeJournal, type JournalSummary } from '../../domain/backup/summarizeJournal';
import { BYTES_PER_MEGABYTE } from '../../domain/bytes';
import { getTimestampDate, type DateKey } from '../../domain/calendar/dates';
import type { Journal } from '../../domain/journal/schema';
import type { Files } from '../../services/files';
import { readSavedBooks, serializeSavedLibrary } from '../../storage/library/savedLibrary';
import type { DataOwners } from '../eraseAllData';

export interface ImportCandidate {
  exportDate: DateKey;
  fileSummary: JournalSummary;
  phoneSummary: JournalSummary;
  journal: Journal;
  books: BackupBooks;
}

export interface ImportState {
  /** The picked file. It is kept here because the app can lock while the system file picker is open. */
  pickedFile: { candidate: ImportCandidate } | { problem: BackupProblem } | null;
}

export interface ImportStore extends StoreApi<ImportState> {
  /** Lets the user pick a file and validates it. Changes no data. */
  pickBackup(): Promise<void>;
  /** Replaces all data atomically. On rejection, the previous data remains. */
  restoreBackup(candidate: ImportCandidate): Promise<void>;
  clearPickedFile(): void;
}

async function readPickedFile(files: Files): Promise<ParsedBackup | null> {
  let text: string;
  try {
    const file = await files.pickFile();
    if (!file) return null;
    if (file.sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) return { problem: { cause: 'tooLarge' } };
    text = await file.readText();
  } catch {
    return { problem: { cause: 'unreadable' } };
  }
  return parseBackup(text);
}

export function createImportStore({ services, database, journal, drafts, library }: DataOwners): ImportStore {
  const store = createStore<ImportState>(() => ({ pickedFile: null }));

  async function pickBackup(): Promise<void> {
    const result = await readPickedFile(services.files);
    if (!result || 'problem' in result) return store.setState({ pickedFile: result });
    const { exportedAt, data } = result.backup;
    const phoneBooks = await readSavedBooks(database);
    const phoneJournal = journal.getState().journal;
    const fileJournal = restoreJournal(result.backup, phoneJournal.settings);
    const candidate = {
      exportDate: getTimestampDate(exportedAt),
      fileSummary: summarizeJournal(fileJournal, data.savedBooks.length),
      phoneSummary: summarizeJournal(phoneJournal, phoneBooks.length),
      journal: fileJournal,
      books: { savedBooks: data.savedBooks, savedSections: data.savedSections },
    };
    store.setState({ pickedFile: { candidate } });
  }

  return {
    ...store,
    pickBackup,
    restoreBackup: async (candidate) => {
      await library.suspendDuring(() => journal.replace(candidate.journal, serializeSavedLibrary(candidate.books)));
      drafts.clear();
    },
    clearPickedFile: () => store.setState({ pickedFile: null }),
  };
}
