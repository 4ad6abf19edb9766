import type { DateKey } from '../calendar/dates';
import { listChronologically, type DayTable, type MonthPartition } from '../journal/dayTable';
import { memoizeByReference } from '../memoize';
import type { DayNote } from '../journal/schema';
import { normalizeForSearch } from '../text';

export interface DatedNote {
  date: DateKey;
  text: string;
}

/** Returns a month's notes, newest first. */
const listMonthNotes = memoizeByReference((partition: MonthPartition<DayNote>): DatedNote[] =>
  listChronologically(partition)
    .reverse()
    .map(([date, { text }]) => ({ date, text })),
);

/** Normalizes a month's notes. The result is cached, so an early call takes that work out of the first search. */
export const indexMonthNotes = memoizeByReference((partition: MonthPartition<DayNote>) =>
  listMonthNotes(partition).map((note) => ({ note, normalizedText: normalizeForSearch(note.text) })),
);

export function parseSearchTerms(query: string): string[] {
  return normalizeForSearch(query).match(/\S+/g) ?? [];
}

/** Returns the notes that contain every one of `terms`, newest first. Without terms, it needs no index. */
export function searchNotes(dayNotes: DayTable<DayNote>, terms: readonly string[]): DatedNote[] {
  return listChronologically(dayNotes)
    .reverse()
    .flatMap(([, partition]) => {
      if (terms.length === 0) return listMonthNotes(partition);
      return indexMonthNotes(partition)
        .filter(({ normalizedText }) => terms.every((term) => normalizedText.includes(term)))
        .map(({ note }) => note);
    });
}
