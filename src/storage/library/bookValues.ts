// A book is a record, a section list and pages of consecutive sections. The record is written last.
import * as v from 'valibot';
import {
  countSchema,
  savedBookSchema,
  savedSectionSchema,
  sectionEntrySchema,
  type SavedSection,
  type SectionEntry,
} from '../../domain/library/savedBookSchema';
import type { Database } from '../database';
import { readSplitValue, removeValuesWithPrefix } from './splitValue';

const BOOK_PREFIX = 'library:book:';

const bookRecordSchema = v.object({ book: savedBookSchema, pageSectionCounts: v.array(countSchema) });
const sectionEntriesSchema = v.array(sectionEntrySchema);
const pageSchema = v.array(savedSectionSchema);

export type BookRecord = v.InferOutput<typeof bookRecordSchema>;
/** A whole book has a `saved` record. An unfinished download has a `partial` one. */
export type RecordKind = 'saved' | 'partial';

/** The title is quoted, so that the prefix of one book never starts the names of another. */
export function getValueName(title: string, suffix: RecordKind | 'sections' | `page:${number}` | ''): string {
  return `${BOOK_PREFIX}${JSON.stringify(title)}:${suffix}`;
}

export async function listTitles(database: Database, kind: RecordKind): Promise<string[]> {
  const suffix = `:${kind}`;
  return (await database.listNames())
    .filter((name) => name.startsWith(BOOK_PREFIX) && name.endsWith(suffix))
    .map((name) => v.parse(v.string(), JSON.parse(name.slice(BOOK_PREFIX.length, -suffix.length))));
}

export function readRecord(database: Database, title: string, kind: RecordKind): Promise<BookRecord | null> {
  return readSplitValue(database, getValueName(title, kind), bookRecordSchema);
}

export async function readRecords(database: Database, kind: RecordKind): Promise<BookRecord[]> {
  const titles = await listTitles(database, kind);
  const records = await Promise.all(titles.map((title) => readRecord(database, title, kind)));
  return records.filter((record) => record !== null);
}

export function readSectionEntries(database: Database, title: string): Promise<SectionEntry[] | null> {
  return readSplitValue(database, getValueName(title, 'sections'), sectionEntriesSchema);
}

export function readPage(database: Database, title: string, pageIndex: number): Promise<SavedSection[] | null> {
  return readSplitValue(database, getValueName(title, `page:${pageIndex}`), pageSchema);
}

export async function removeBook(database: Database, title: string): Promise<void> {
  // The record goes first, so an interruption cannot leave an incomplete book listed as saved.
  await database.remove([getValueName(title, 'saved')]);
  await removeValuesWithPrefix(database, getValueName(title, ''));
}
