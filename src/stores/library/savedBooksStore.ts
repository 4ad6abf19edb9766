import { createStore, type StoreApi } from 'zustand/vanilla';
import { LARGE_BOOK_BYTES, MAX_BATCH_SECTION_COUNT, MAX_BOOK_BYTES } from '../../domain/library/bookSize';
import type { CountedSection, Outline } from '../../domain/library/outline';
import { getBookTitle, type Bilingual } from '../../domain/library/savedBookSchema';
import { SefariaError } from '../../services/sefaria/SefariaError';
import { bindDatabase } from '../../storage/library/bindDatabase';
import { readRecords, removeBook, type BookRecord } from '../../storage/library/bookValues';
import { countStoredSections } from '../../storage/library/savedBookWriter';
import { createTaskQueue, type TaskQueue } from '../../storage/taskQueue';
import { downloadBook } from './downloadBook';
import { retryWhenRateLimited } from './retryWhenRateLimited';
import type { SessionContext } from './sessionContext';

export interface Download {
  title: Bilingual;
  /** `interrupted` is a download that an earlier launch left unfinished. */
  status: 'running' | 'interrupted' | 'requestFailed' | 'storageFailed' | 'needsApproval' | 'tooLarge';
  storedCount: number;
  sectionCount: number;
  estimatedBytes: number;
  maxSizeBytes: number;
  maxBatchSectionCount: number;
}

export interface SavedBooksState {
  isLoaded: boolean;
  /** Whole books only. */
  records: BookRecord[];
  downloads: Download[];
}

export interface SavedBooksStore extends StoreApi<SavedBooksState> {
  loaded: Promise<void>;
  /** Starts or resumes a download, or approves one that `needsApproval`. Resolves when it stops, and never rejects. */
  saveBook(title: Bilingual): Promise<void>;
  /** Cancels the book's download and deletes what is stored of it. */
  removeBook(bookTitle: string): Promise<void>;
}

type LoadOutline = (bookTitle: string, signal: AbortSignal) => Promise<Outline<CountedSection>>;

function createDownload(title: Bilingual): Download {
  return {
    title,
    status: 'interrupted',
    storedCount: 0,
    sectionCount: 0,
    estimatedBytes: 0,
    maxSizeBytes: LARGE_BOOK_BYTES,
    maxBatchSectionCount: MAX_BATCH_SECTION_COUNT,
  };
}

function getProgress(record: BookRecord): Pick<Download, 'storedCount' | 'sectionCount'> {
  return { storedCount: countStoredSections(record), sectionCount: record.book.sections };
}

export function createSavedBooksStore(context: SessionContext, loadOutline: LoadOutline): SavedBooksStore {
  const { database } = context;
  const store = createStore<SavedBooksState>(() => ({ isLoaded: false, records: [], downloads: [] }));
  const controllers = new Map<string, AbortController>();
  const queues = new Map<string, TaskQueue>();
  context.signal.addEventListener('abort', () => controllers.forEach((controller) => controller.abort()));

  /** The downloads and removals of one book never overlap. */
  function enqueue(bookTitle: string, task: () => Promise<void>): Promise<void> {
    const queue = queues.get(bookTitle) ?? createTaskQueue();
    queues.set(bookTitle, queue);
    return queue(task);
  }

  async function load(): Promise<void> {
    const records = await readRecords(database, 'saved');
    const downloads = (await readRecords(database, 'partial'))
      .filter((partial) => !records.some(({ book }) => book.title === partial.book.title))
      .map((partial) => ({ ...createDownload(getBookTitle(partial.book)), ...getProgress(partial) }));
    store.setState({ isLoaded: true, records, downloads });
  }

  function dropDownload(bookTitle: string): void {
    store.setState(({ downloads }) => ({ downloads: downloads.filter(({ title }) => title.en !== bookTitle) }));
  }

  async function runDownload(
    { title, maxSizeBytes, maxBatchSectionCount }: Download,
    signal: AbortSignal,
  ): Promise<void> {
    function updateDownload(changes: Partial<Download>): void {
      if (signal.aborted) return;
      store.setState(({ downloads }) => ({
        downloads: downloads.map((download) =>
          download.title.en === title.en ? { ...download, ...changes } : download,
        ),
      }));
    }

    /** Frees the space of a download that cannot finish, because the journal shares the disk. */
    async function discardDownload(status: 'storageFailed' | 'tooLarge'): Promise<void> {
      await removeBook(database, title.en).catch(() => undefined);
      updateDownload({ status, storedCount: 0 });
    }

    try {
      const outline = await retryWhenRateLimited(() => loadOutline(title.en, signal), signal);
      const downloadContext = { ...context, signal, database: bindDatabase(database, signal) };
      const onProgress = (record: BookRecord): void => updateDownload(getProgress(record));
      const result = await downloadBook(downloadContext, outline, { maxSizeBytes, maxBatchSectionCount, onProgress });
      if (signal.aborted) return;
      if (result.status === 'saved') {
        store.setState(({ records }) => ({ records: [...records, result.record] }));
        dropDownload(title.en);
      } else if (result.estimatedBytes > MAX_BOOK_BYTES) {
        await discardDownload('tooLarge');
      } else {
        updateDownload({ status: 'needsApproval', estimatedBytes: result.estimatedBytes });
      }
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof SefariaError)) return discardDownload('storageFailed');
      // A slow connection can still finish a smaller batch within the timeout.
      const divisor = error.kind === 'timeout' ? 2 : 1;
      updateDownload({ status: 'requestFailed', maxBatchSectionCount: Math.ceil(maxBatchSectionCount / divisor) });
    }
  }

  async function saveBook(title: Bilingual): Promise<void> {
    await loaded;
    const { records, downloads } = store.getState();
    const previous = downloads.find((item) => item.title.en === title.en);
    const isSaved = records.some(({ book }) => book.title === title.en);
    if (isSaved || previous?.status === 'running' || context.signal.aborted) return;
    const download: Download = { ...(previous ?? createDownload(title)), status: 'running' };
    if (previous?.status === 'needsApproval') download.maxSizeBytes = MAX_BOOK_BYTES;
    store.setState({
      downloads: previous ? downloads.map((item) => (item === previous ? download : item)) : [...downloads, download],
    });
    const controller = new AbortController();
    controllers.set(title.en, controller);
    await enqueue(title.en, () => runDownload(download, controller.signal));
  }

  function removeSavedBook(bookTitle: string): Promise<void> {
    controllers.get(bookTitle)?.abort();
    dropDownload(bookTitle);
    return enqueue(bookTitle, async () => {
      await removeBook(database, bookTitle);
      store.setState(({ records }) => ({ records: records.filter(({ book }) => book.title !== bookTitle) }));
    });
  }

  // When the names cannot be listed, the library still works online, and the next launch lists them again.
  const loaded = context.databaseReady.then(load).catch(() => store.setState({ isLoaded: true }));
  return { ...store, loaded, saveBook, removeBook: removeSavedBook };
}
