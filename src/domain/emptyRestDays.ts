import { addDays, countDaysBetween, type DateKey } from './dates';
import { getFirstEditableDate, listEditableDates } from './editWindow';
import { getDayProgress } from './goalVisibility';
import { isRestDay } from './hebrewCalendar';
import type { Journal } from './schema';

export type EditDeadline = 'today' | 'tomorrow' | 'afterTomorrow';

function isEmptyRestDay(journal: Journal, date: DateKey): boolean {
  const { region, dismissedRestDate } = journal.settings;
  if (dismissedRestDate !== null && date <= dismissedRestDate) return false;
  if (!isRestDay(date, region)) return false;
  const { doneCount, goalCount } = getDayProgress(journal, date);
  return doneCount === 0 && goalCount > 0;
}

/**
 * Returns the past rest days that can still be filled in and were not dismissed, oldest first. Today is never one:
 * on Saturday night the civil day is still Shabbat, and its goals are the ones on Today.
 */
export function listEmptyRestDates(journal: Journal, today: DateKey): DateKey[] {
  return listEditableDates(today).filter((date) => date < today && isEmptyRestDay(journal, date));
}

/** Returns the day that left the edit window last midnight, when it is an empty rest day. */
export function findClosedRestDate(journal: Journal, today: DateKey): DateKey | undefined {
  const date = addDays(getFirstEditableDate(today), -1);
  return isEmptyRestDay(journal, date) ? date : undefined;
}

/** Returns the last day on which `date`, a past day in the edit window, can be edited. */
export function getEditDeadline(date: DateKey, today: DateKey): EditDeadline {
  const remainingDayCount = countDaysBetween(getFirstEditableDate(today), date);
  if (remainingDayCount === 0) return 'today';
  return remainingDayCount === 1 ? 'tomorrow' : 'afterTomorrow';
}
