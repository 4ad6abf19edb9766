import * as v from 'valibot';
import { bilingualSchema, countSchema } from './savedBookSchema';

export const READER_LAYOUTS = ['sideBySide', 'stacked', 'hebrew', 'english'] as const;
export const HEBREW_MARKS = ['cantillation', 'vowels', 'none'] as const;
export const TEXT_PERCENT = { min: 80, max: 180, step: 10 } as const;

const MAX_POSITION_COUNT = 50;

const readerOptionsSchema = v.object({
  layout: v.picklist(READER_LAYOUTS),
  textPercent: v.pipe(v.number(), v.minValue(TEXT_PERCENT.min), v.maxValue(TEXT_PERCENT.max)),
  hebrewMarks: v.picklist(HEBREW_MARKS),
  abbreviatesDivineName: v.boolean(),
});

const positionSchema = v.object({
  bookTitle: v.string(),
  /** Its English form is the section's ref. */
  sectionName: bilingualSchema,
  segmentIndex: countSchema,
});

/** `positions` has one item for each book, the most recent first. */
export const readingStateSchema = v.object({ options: readerOptionsSchema, positions: v.array(positionSchema) });

export type ReaderOptions = v.InferOutput<typeof readerOptionsSchema>;
export type ReadingPosition = v.InferOutput<typeof positionSchema>;
export type ReadingState = v.InferOutput<typeof readingStateSchema>;

export const INITIAL_READING_STATE: ReadingState = {
  options: { layout: 'sideBySide', textPercent: 100, hebrewMarks: 'vowels', abbreviatesDivineName: true },
  positions: [],
};

export function addPosition(positions: readonly ReadingPosition[], position: ReadingPosition): ReadingPosition[] {
  return [position, ...positions.filter(({ bookTitle }) => bookTitle !== position.bookTitle)].slice(
    0,
    MAX_POSITION_COUNT,
  );
}
