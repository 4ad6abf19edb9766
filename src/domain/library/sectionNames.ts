import { toHebrewNumeral } from '../calendar/hebrewCalendar';
import type { Bilingual, SectionEntry } from './savedBookSchema';

/** A ref does not mark where its book's title ends, so the quoted books that have named parts are listed. */
const QUOTED_COMPLEX_BOOKS = ['Duties of the Heart', 'Likutei Moharan', 'Mesillat Yesharim'];
const ADDRESS_PATTERN = /^\d+[ab]?$/;

export interface SegmentLocation {
  bookTitle: string;
  sectionRef: string;
  segmentIndex: number;
}

/** Locates the ref of a bundled quote, such as `Psalms 90:12` or `Likutei Moharan, Part II 48:2:7`. */
export function locateQuotedSegment(segmentRef: string): SegmentLocation {
  const [, sectionRef, segmentNumber] = /^(.+)[: ](\d+)$/.exec(segmentRef) ?? [];
  if (!sectionRef) throw new Error(`segmentRef must end in a segment number, received "${segmentRef}"`);
  const nodeRef = segmentRef.slice(0, segmentRef.lastIndexOf(' '));
  const bookTitle = QUOTED_COMPLEX_BOOKS.find((title) => nodeRef.startsWith(`${title}, `)) ?? nodeRef;
  return { bookTitle, sectionRef, segmentIndex: Number(segmentNumber) - 1 };
}

/** Returns what follows the book's title in `text`, or all of `text` when nothing does. */
export function removeBookTitle(text: string, bookTitle: string): string {
  const prefix = [`${bookTitle}, `, `${bookTitle} `].find((candidate) => text.startsWith(candidate));
  return prefix ? text.slice(prefix.length) : text;
}

function getChapterNumber(bookTitle: Bilingual, ref: string): number | null {
  const address = removeBookTitle(ref, bookTitle.en);
  return /^[1-9]\d{0,3}$/.test(address) ? Number(address) : null;
}

/** Names a numbered chapter in both languages from its ref alone. Returns null for any other section. */
export function getChapterName(bookTitle: Bilingual, ref: string): Bilingual | null {
  const chapterNumber = getChapterNumber(bookTitle, ref);
  return chapterNumber === null ? null : { en: ref, he: `${bookTitle.he} ${toHebrewNumeral(chapterNumber)}` };
}

export function getSectionName(bookTitle: Bilingual, { ref, heRef }: SectionEntry): Bilingual {
  return { en: ref, he: heRef ?? getChapterName(bookTitle, ref)?.he ?? ref };
}

/** A section restored from a backup can lack its label. */
export function getSectionLabel(bookTitle: Bilingual, entry: SectionEntry): Bilingual {
  if (entry.label) return entry.label;
  const name = getSectionName(bookTitle, entry);
  return {
    en: removeBookTitle(name.en, bookTitle.en),
    he: removeBookTitle(removeBookTitle(name.he, bookTitle.he), bookTitle.en),
  };
}

export function isAddress(label: Bilingual): boolean {
  return ADDRESS_PATTERN.test(label.en);
}
