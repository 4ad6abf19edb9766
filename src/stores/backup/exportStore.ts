import { createStore, type StoreApi } from 'zustand/vanilla';
import { LARGE_BACKUP_MEGABYTES, MAX_BACKUP_MEGABYTES, type BackupBooks } from '../../domain/backup/backupFormat';
import { createBackup, NO_BOOKS, serializeBackup } from '../../domain/backup/createBackup';
import { repairReferences } from '../../domain/backup/repairReferences';
import { BYTES_PER_MEGABYTE, countUtf8Bytes } from '../../domain/bytes';
import { toDateKey, type DateKey } from '../../domain/calendar/dates';
import { getI18n } from '../../locales/i18n';
import { readSavedBooks, readSavedLibrary } from '../../storage/library/savedLibrary';
import type { StoreDependencies } from '../storeDependencies';

/** Asked when saved books make the file large. `canInclude` is false when it would then be too large to import. */
export interface BooksQuestion {
  megabytes: number;
  canInclude: boolean;
}

export type BooksAnswer = 'include' | 'omit';

export interface SharedExport {
  date: DateKey;
  unreadableBookTitles: string[];
  isOverLimit: boolean;
}

export interface ExportState {
  /** The share sheet reports no cancellation, so an export counts only once the user confirms it. */
  unconfirmedExport: SharedExport | null;
}

export interface ExportStore extends StoreApi<ExportState> {
  /** Writes the backup file and opens the share sheet. An undefined answer from `askAboutBooks` cancels. */
  exportBackup(askAboutBooks: (question: BooksQuestion) => Promise<BooksAnswer | undefined>): Promise<void>;
  resolveExport(isSaved: boolean): void;
}

interface BackupFile {
  text: string;
  megabytes: number;
  unreadableBookTitles: string[];
}

export function createExportStore({ services, database, journal }: StoreDependencies): ExportStore {
  const store = createStore<ExportState>(() => ({ unconfirmedExport: null }));

  async function readUnreadableValues(names: readonly string[]): Promise<Record<string, string | null>> {
    const readEntry = async (name: string): Promise<[string, string | null]> => [
      name,
      await database.read(name).catch(() => null),
    ];
    return Object.fromEntries(await Promise.all(names.map(readEntry)));
  }

  async function createFile(books: BackupBooks, unreadableBookTitles: string[] = []): Promise<BackupFile> {
    const { journal: readableJournal, unreadableNames } = journal.getState();
    const { t } = getI18n(readableJournal.settings.language);
    const now = services.clock.now();
    const names = {
      goalTitle: t('backup.recovery.recoveredGoal'),
      categoryName: t('backup.recovery.recoveredCategory'),
    };
    // In place of unreadable categories the journal holds the initial ones, which no row refers to.
    const categories = unreadableNames.includes('categories') ? [] : readableJournal.categories;
    const backup = createBackup(repairReferences({ ...readableJournal, categories }, names, now), books, now);
    const text = serializeBackup(
      backup,
      unreadableNames.length > 0 ? await readUnreadableValues(unreadableNames) : undefined,
    );
    return { text, megabytes: countUtf8Bytes(text) / BYTES_PER_MEGABYTE, unreadableBookTitles };
  }

  async function chooseFile(askAboutBooks: Parameters<ExportStore['exportBackup']>[0]): Promise<BackupFile | null> {
    const savedBooks = await readSavedBooks(database);
    let megabytes = savedBooks.reduce((sum, book) => sum + book.sizeBytes, 0) / BYTES_PER_MEGABYTE;
    let fullFile: BackupFile | null = null;
    // Books that cannot fit are not read, because they can be larger than the available memory.
    if (megabytes <= MAX_BACKUP_MEGABYTES) {
      const { unreadableTitles, ...books } = await readSavedLibrary(database);
      fullFile = await createFile(books, unreadableTitles);
      megabytes = fullFile.megabytes;
      if (savedBooks.length === 0 || megabytes <= LARGE_BACKUP_MEGABYTES) return fullFile;
    }
    const answer = await askAboutBooks({
      megabytes: Math.ceil(megabytes),
      canInclude: megabytes <= MAX_BACKUP_MEGABYTES,
    });
    if (answer === undefined) return null;
    return answer === 'include' ? fullFile : createFile(NO_BOOKS);
  }

  return {
    ...store,
    exportBackup: async (askAboutBooks) => {
      const file = await chooseFile(askAboutBooks);
      if (!file) return;
      const date = toDateKey(services.clock.now());
      await services.files.shareJsonFile(`pinkas-backup-${date}.json`, file.text);
      const isOverLimit = file.megabytes > MAX_BACKUP_MEGABYTES;
      store.setState({ unconfirmedExport: { date, unreadableBookTitles: file.unreadableBookTitles, isOverLimit } });
    },
    resolveExport: (isSaved) => {
      const lastExportDate = store.getState().unconfirmedExport?.date;
      store.setState({ unconfirmedExport: null });
      if (!isSaved || !lastExportDate || journal.getState().status !== 'ready') return;
      journal.update((current) => ({ ...current, settings: { ...current.settings, lastExportDate } }));
    },
  };
}
