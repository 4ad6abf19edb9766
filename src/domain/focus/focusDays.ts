import { addDays, getMonthKey, type DateKey, type MonthKey } from '../calendar/dates';
import type { MonthPartition } from '../journal/dayTable';
import { getFirstDateOfMonth, getLastDateOfMonth } from '../calendar/hebrewCalendar';
import { memoizeByReference } from '../memoize';
import type { DayEntry, Journal, MonthlyFocus } from '../journal/schema';

const HALF_MONTH_DAY_COUNT = 15;

interface FocusRange {
  firstDate: DateKey;
  lastDate: DateKey;
  /** The Gregorian months that the Hebrew month overlaps. */
  monthKeys: MonthKey[];
}

export const getFocusRange = memoizeByReference((focus: MonthlyFocus): FocusRange => {
  const firstDate = getFirstDateOfMonth(focus);
  const lastDate = getLastDateOfMonth(focus);
  // A month of 30 days can contain the whole of February, which only its middle date reveals.
  const middleDate = addDays(firstDate, HALF_MONTH_DAY_COUNT);
  return { firstDate, lastDate, monthKeys: [...new Set([firstDate, middleDate, lastDate].map(getMonthKey))] };
});

/** Cached per focus and per partition, so a tick scans only the month that it changed. */
const getDoneDateFinder = memoizeByReference((focus: MonthlyFocus) => {
  const { firstDate, lastDate } = getFocusRange(focus);
  const goalIds = new Set(focus.goalIds);
  const isFocusEntry = (entry: DayEntry): boolean => entry.done && goalIds.has(entry.goalId);
  return memoizeByReference((partition: MonthPartition<DayEntry[]>) =>
    Object.keys(partition).filter(
      (date) => date >= firstDate && date <= lastDate && partition[date]?.some(isFocusEntry),
    ),
  );
});

/** Returns the dates of the month on which at least one goal of `focus` was done, in no particular order. */
export function listFocusDoneDates(journal: Journal, focus: MonthlyFocus): DateKey[] {
  const findDoneDates = getDoneDateFinder(focus);
  const doneDates: DateKey[] = [];
  for (const monthKey of getFocusRange(focus).monthKeys) {
    const partition = journal.dayEntries[monthKey];
    if (partition) doneDates.push(...findDoneDates(partition));
  }
  return doneDates;
}
