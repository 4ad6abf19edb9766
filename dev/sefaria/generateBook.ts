import type { FakeBook, FakeSegment } from './fakeBook';

// Each filler takes 20 bytes in UTF-8.
const HEBREW_FILLER = 'זה דף קצר... ';
const ENGLISH_FILLER = 'A sample page here. ';
const FILLER_BYTES = 40;

interface GeneratedBookSize {
  chapterCount: number;
  segmentsPerChapter: number;
  getSegmentBytes(chapter: number): number;
}

/** Returns a book of filler text, for trying downloads of any size. */
export function generateBook(
  title: string,
  { chapterCount, segmentsPerChapter, getSegmentBytes }: GeneratedBookSize,
): FakeBook {
  const chapters = Array.from({ length: chapterCount }, (_, index): [number, FakeSegment[]] => {
    const repeatCount = Math.ceil(getSegmentBytes(index + 1) / FILLER_BYTES);
    const segment: FakeSegment = [HEBREW_FILLER.repeat(repeatCount), ENGLISH_FILLER.repeat(repeatCount)];
    return [index + 1, Array<FakeSegment>(segmentsPerChapter).fill(segment)];
  });
  return {
    title: { en: title, he: `ספר לדוגמה ${chapterCount}` },
    categories: [{ en: 'Reference', he: 'מילונים וספרי יעץ' }],
    description: { en: 'Generated text for trying a large download.', he: 'טקסט שנוצר לבדיקה של הורדה גדולה.' },
    parts: [{ content: Object.fromEntries(chapters) }],
  };
}

/** 25 MB. */
export const LARGE_BOOK = generateBook('Large Sample', {
  chapterCount: 320,
  segmentsPerChapter: 64,
  getSegmentBytes: () => 1280,
});

/** Each chapter has the length of Psalms 119. */
export const LONG_CHAPTER_BOOK = generateBook('Long Chapter', {
  chapterCount: 2,
  segmentsPerChapter: 176,
  getSegmentBytes: () => 200,
});
