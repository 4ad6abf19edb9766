// The saved books as the rows of a backup.
import type { BackupBooks } from '../../domain/backup/backupFormat';
import type { SavedBook, SavedSection } from '../../domain/library/savedBookSchema';
import type { Database, NamedValue } from '../database';
import { getValueName, listTitles, readPage, readRecord, readRecords, type BookRecord } from './bookValues';
import { MAX_PIECE_LENGTH, serializeSplitValue } from './splitValue';

export async function readSavedBooks(database: Database): Promise<SavedBook[]> {
  return (await readRecords(database, 'saved')).map((record) => record.book);
}

async function readSections(database: Database, record: BookRecord): Promise<SavedSection[] | null> {
  const pages: SavedSection[][] = [];
  for (const [pageIndex, sectionCount] of record.pageSectionCounts.entries()) {
    const page = await readPage(database, record.book.title, pageIndex);
    if (page?.length !== sectionCount) return null;
    pages.push(page);
  }
  return pages.flat();
}

/** Reads every whole book, with its sections in order. A book with an unreadable value is only named. */
export async function readSavedLibrary(database: Database): Promise<BackupBooks & { unreadableTitles: string[] }> {
  const savedBooks: SavedBook[] = [];
  const sectionsOfBooks: SavedSection[][] = [];
  const unreadableTitles: string[] = [];
  for (const title of await listTitles(database, 'saved')) {
    const record = await readRecord(database, title, 'saved');
    const sections = record && (await readSections(database, record));
    if (record && sections) {
      savedBooks.push(record.book);
      sectionsOfBooks.push(sections);
    } else {
      unreadableTitles.push(title);
    }
  }
  return { savedBooks, savedSections: sectionsOfBooks.flat(), unreadableTitles };
}

function splitIntoPages(sections: readonly SavedSection[]): SavedSection[][] {
  const pages: SavedSection[][] = [];
  let pageLength = Infinity;
  for (const section of sections) {
    const length = [...section.heText, ...section.enText].reduce((sum, text) => sum + text.length, section.ref.length);
    if (pageLength + length > MAX_PIECE_LENGTH) {
      pages.push([]);
      pageLength = 0;
    }
    pages.at(-1)?.push(section);
    pageLength += length;
  }
  return pages;
}

function serializeBook(book: SavedBook, sections: readonly SavedSection[]): NamedValue[] {
  if (sections.length === 0) return [];
  const pages = splitIntoPages(sections);
  const entries = sections.map(({ ref, heRef, part, label }) => ({ ref, heRef, part, label }));
  const record: BookRecord = {
    book: { ...book, sections: sections.length },
    pageSectionCounts: pages.map((page) => page.length),
  };
  return [
    ...pages.flatMap((page, pageIndex) => serializeSplitValue(getValueName(book.title, `page:${pageIndex}`), page)),
    ...serializeSplitValue(getValueName(book.title, 'sections'), entries),
    ...serializeSplitValue(getValueName(book.title, 'saved'), record),
  ];
}

/**
 * Returns the database values of `library`, each at most 500 KB. A book without sections and a section without a book
 * are left out. Of rows with the same title or ref, the last one counts.
 */
export function serializeSavedLibrary({ savedBooks, savedSections }: BackupBooks): NamedValue[] {
  const booksByTitle = new Map(
    savedBooks.map((book) => [book.title, { book, sections: new Map<string, SavedSection>() }]),
  );
  for (const section of savedSections) booksByTitle.get(section.bookTitle)?.sections.set(section.ref, section);
  return [...booksByTitle.values()].flatMap(({ book, sections }) => serializeBook(book, [...sections.values()]));
}
