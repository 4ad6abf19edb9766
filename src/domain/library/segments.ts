import type { ReaderOptions } from './readingState';
import type { Bilingual, SavedSection } from './savedBookSchema';

const LANGUAGES = ['he', 'en'] as const;

/** One row of the reader. `he` and `en` are HTML, and either can be empty. */
export interface Segment extends Bilingual {
  index: number;
  number: number;
}

/** A section with what the reader shows around it. */
export interface Passage {
  bookTitle: Bilingual;
  section: SavedSection;
  previousRef: string | null;
  nextRef: string | null;
}

/** Pairs the two languages by index. A segment that is empty in both is left out. */
export function listSegments({ heText, enText, firstSegmentNumber = 1 }: SavedSection): Segment[] {
  return Array.from({ length: Math.max(heText.length, enText.length) }, (_, index) => ({
    index,
    number: firstSegmentNumber + index,
    he: heText[index]?.trim() ?? '',
    en: enText[index]?.trim() ?? '',
  })).filter(({ he, en }) => he !== '' || en !== '');
}

/** Returns the language that a section with text has no segment in. */
export function findMissingLanguage(segments: readonly Segment[]): keyof Bilingual | undefined {
  if (segments.length === 0) return undefined;
  return LANGUAGES.find((language) => segments.every((segment) => segment[language] === ''));
}

/** A section in one language takes the full width, whatever `layout` is. */
export function chooseLayout(
  missingLanguage: keyof Bilingual | undefined,
  layout: ReaderOptions['layout'],
): ReaderOptions['layout'] {
  if (missingLanguage === 'en') return 'hebrew';
  return missingLanguage === 'he' ? 'english' : layout;
}

/** In a one-language layout, a segment that lacks that language shows the other, so no text is skipped. */
export function listVisibleLanguages(segment: Segment, layout: ReaderOptions['layout']): (keyof Bilingual)[] {
  if (layout === 'hebrew') return [segment.he === '' ? 'en' : 'he'];
  if (layout === 'english') return [segment.en === '' ? 'he' : 'en'];
  return LANGUAGES.filter((language) => segment[language] !== '');
}
