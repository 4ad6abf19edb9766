import { toDayNumber, type DateKey, type DayNumber } from '../calendar/dates';
import { listChronologically, type MonthPartition } from '../journal/dayTable';
import { getDayEntries } from '../days/entries';
import { memoizeByReference } from '../memoize';
import type { DayEntry, Journal } from '../journal/schema';

interface EntrySummary {
  totalPoints: number;
  /** The days with at least one done entry, ascending. */
  doneDays: DayNumber[];
}

function sumPoints(entries: readonly DayEntry[]): number {
  return entries.reduce((sum, entry) => (entry.done ? sum + entry.pointsAwarded : sum), 0);
}

const summarizeMonth = memoizeByReference((partition: MonthPartition<DayEntry[]>): EntrySummary => {
  const summary: EntrySummary = { totalPoints: 0, doneDays: [] };
  for (const [date, entries] of listChronologically(partition)) {
    const points = sumPoints(entries);
    summary.totalPoints += points;
    if (points > 0) summary.doneDays.push(toDayNumber(date));
  }
  return summary;
});

/** A tick replaces one month's partition, so only that month is summarized again. */
const summarizeEntries = memoizeByReference((dayEntries: Journal['dayEntries']): EntrySummary => {
  const summaries = listChronologically(dayEntries).map(([, partition]) => summarizeMonth(partition));
  return {
    totalPoints: summaries.reduce((sum, summary) => sum + summary.totalPoints, 0),
    doneDays: summaries.flatMap((summary) => summary.doneDays),
  };
});

export function getDayPoints(journal: Journal, date: DateKey): number {
  return sumPoints(getDayEntries(journal, date));
}

export function getTotalPoints(journal: Journal): number {
  return summarizeEntries(journal.dayEntries).totalPoints;
}

/** Returns the days with at least one done entry, ascending. */
export function listDoneDays(journal: Journal): readonly DayNumber[] {
  return summarizeEntries(journal.dayEntries).doneDays;
}
