// A download appends pages under a `partial` record, which becomes the `saved` record when the book is whole.
import { countTextBytes } from '../../domain/library/bookSize';
import type { Outline } from '../../domain/library/outline';
import type { SavedSection } from '../../domain/library/savedBookSchema';
import type { Database } from '../database';
import { getValueName, readRecord, readSectionEntries, removeBook, type BookRecord } from './bookValues';
import { writeSplitValue } from './splitValue';

export function countStoredSections(record: BookRecord): number {
  return record.pageSectionCounts.reduce((sum, count) => sum + count, 0);
}

/** Returns the unfinished download of `outline`. Begins a new one if there is none, or if the sections have changed. */
export async function openPartialBook(database: Database, outline: Outline, timestamp: string): Promise<BookRecord> {
  const { title, description, sections } = outline;
  const storedRecord = await readRecord(database, title.en, 'partial');
  const storedEntries = await readSectionEntries(database, title.en);
  const hasSameSections =
    storedEntries?.length === sections.length && storedEntries.every(({ ref }, index) => ref === sections[index]?.ref);
  if (storedRecord && hasSameSections) return storedRecord;

  const record: BookRecord = {
    book: {
      title: title.en,
      heTitle: title.he,
      description,
      sections: sections.length,
      downloadedAt: timestamp,
      sizeBytes: 0,
    },
    pageSectionCounts: [],
  };
  await removeBook(database, title.en);
  await writeSplitValue(database, getValueName(title.en, 'partial'), record);
  await writeSplitValue(database, getValueName(title.en, 'sections'), sections);
  return record;
}

export async function appendPage(
  database: Database,
  { book, pageSectionCounts }: BookRecord,
  sections: readonly SavedSection[],
): Promise<BookRecord> {
  const record = {
    book: { ...book, sizeBytes: book.sizeBytes + countTextBytes(sections) },
    pageSectionCounts: [...pageSectionCounts, sections.length],
  };
  await writeSplitValue(database, getValueName(book.title, `page:${pageSectionCounts.length}`), sections);
  await writeSplitValue(database, getValueName(book.title, 'partial'), record);
  return record;
}

export async function completeBook(
  database: Database,
  partialRecord: BookRecord,
  timestamp: string,
): Promise<BookRecord> {
  const record = { ...partialRecord, book: { ...partialRecord.book, downloadedAt: timestamp } };
  await writeSplitValue(database, getValueName(record.book.title, 'saved'), record);
  await database.remove([getValueName(record.book.title, 'partial')]);
  return record;
}
