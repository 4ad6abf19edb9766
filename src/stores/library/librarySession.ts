import type { CountedSection, Outline } from '../../domain/library/outline';
import type { Passage } from '../../domain/library/segments';
import type { BookRecord } from '../../storage/library/bookValues';
import { readSavedOutline, readSavedPassage } from '../../storage/library/savedBookReader';
import { createCatalogStore, type CatalogStore } from './catalogStore';
import { createReadingStore, type ReadingStore } from './readingStore';
import { createSavedBooksStore, type SavedBooksStore } from './savedBooksStore';
import type { SessionContext } from './sessionContext';

/** The library's state for one generation of the database. A saved book loads from storage, with no request. */
export interface LibrarySession {
  catalog: CatalogStore;
  reading: ReadingStore;
  savedBooks: SavedBooksStore;
  loadOutline(bookTitle: string, signal: AbortSignal): Promise<Outline>;
  loadPassage(bookTitle: string, ref: string, signal: AbortSignal): Promise<Passage>;
}

export function createLibrarySession(context: SessionContext): LibrarySession {
  const { client, database } = context;
  const reading = createReadingStore(context);
  const savedBooks = createSavedBooksStore(context, fetchOutline);
  let lastOutline: Outline<CountedSection> | undefined;

  /** Keeps the last outline, because a download starts from the page that has just fetched it. */
  async function fetchOutline(bookTitle: string, signal: AbortSignal): Promise<Outline<CountedSection>> {
    if (lastOutline?.title.en === bookTitle) return lastOutline;
    const outline = await client.fetchOutline(bookTitle, signal);
    // Books are stored under the title that opens them, even if the server has since renamed one.
    lastOutline = { ...outline, title: { ...outline.title, en: bookTitle } };
    return lastOutline;
  }

  async function findRecord(bookTitle: string): Promise<BookRecord | undefined> {
    await Promise.all([savedBooks.loaded, reading.loaded]);
    return savedBooks.getState().records.find(({ book }) => book.title === bookTitle);
  }

  async function loadOutline(bookTitle: string, signal: AbortSignal): Promise<Outline> {
    const record = await findRecord(bookTitle);
    const savedOutline = record && (await readSavedOutline(database, record));
    if (savedOutline) return savedOutline;
    const outline = await fetchOutline(bookTitle, signal);
    return { ...outline, sections: outline.sections.map(({ entry }) => entry) };
  }

  async function loadPassage(bookTitle: string, ref: string, signal: AbortSignal): Promise<Passage> {
    const record = await findRecord(bookTitle);
    const savedPassage = record && (await readSavedPassage(database, record, ref));
    return savedPassage ?? client.fetchPassage(ref, signal);
  }

  return { catalog: createCatalogStore(context), reading, savedBooks, loadOutline, loadPassage };
}
