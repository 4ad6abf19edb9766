import { addDays, countDaysBetween, type DateKey } from '../calendar/dates';
import { getFirstEditableDate, listEditableDates } from './editWindow';
import { getDayProgress } from '../goals/goalVisibility';
import { isRestDay } from '../calendar/hebrewCalendar';
import type { Journal } from '../journal/schema';
import { getStreaks } from '../progress/streaks';

export type EditDeadline = 'today' | 'tomorrow' | 'afterTomorrow';

function isUndismissedRestDay({ settings: { region, dismissedRestDate } }: Journal, date: DateKey): boolean {
  return (dismissedRestDate === null || date > dismissedRestDate) && isRestDay(date, region);
}

function isEmptyRestDay(journal: Journal, date: DateKey): boolean {
  if (!isUndismissedRestDay(journal, date)) return false;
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

/** Returns the latest rest day in the window that had no goals, when skipping rest days would lengthen the streak. */
export function findStreakEndingRestDate(journal: Journal, today: DateKey): DateKey | undefined {
  if (journal.settings.skipRestDaysInStreak) return undefined;
  const restDate = listEditableDates(today).findLast(
    (date) => date < today && isUndismissedRestDay(journal, date) && getDayProgress(journal, date).goalCount === 0,
  );
  if (restDate === undefined) return undefined;
  const skippingJournal = { ...journal, settings: { ...journal.settings, skipRestDaysInStreak: true } };
  return getStreaks(skippingJournal, today).current > getStreaks(journal, today).current ? restDate : undefined;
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
