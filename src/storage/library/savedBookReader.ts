import type { Outline } from '../../domain/library/outline';
import { getBookTitle } from '../../domain/library/savedBookSchema';
import type { Passage } from '../../domain/library/segments';
import type { Database } from '../database';
import { readPage, readSectionEntries, type BookRecord } from './bookValues';

export async function readSavedOutline(database: Database, { book }: BookRecord): Promise<Outline | null> {
  const sections = await readSectionEntries(database, book.title);
  return sections && { title: getBookTitle(book), description: book.description, sections };
}

function findPageIndex(pageSectionCounts: readonly number[], sectionIndex: number): number {
  let sectionCount = 0;
  return pageSectionCounts.findIndex((pageSectionCount) => {
    sectionCount += pageSectionCount;
    return sectionIndex < sectionCount;
  });
}

/** Reads only the page that holds `ref`. Returns null when the book lacks the section or it is unreadable. */
export async function readSavedPassage(database: Database, record: BookRecord, ref: string): Promise<Passage | null> {
  const outline = await readSavedOutline(database, record);
  const sectionIndex = outline?.sections.findIndex((entry) => entry.ref === ref) ?? -1;
  if (!outline || sectionIndex === -1) return null;
  const page = await readPage(database, record.book.title, findPageIndex(record.pageSectionCounts, sectionIndex));
  const section = page?.find((item) => item.ref === ref);
  if (!section) return null;
  return {
    bookTitle: outline.title,
    section,
    previousRef: outline.sections[sectionIndex - 1]?.ref ?? null,
    nextRef: outline.sections[sectionIndex + 1]?.ref ?? null,
  };
}
