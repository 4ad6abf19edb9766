import type { ChangeContext } from '../journal/changeContext';
import { toDateKey, type DateKey } from '../calendar/dates';
import { getDayValue, setDayValue } from '../journal/dayTable';
import { assertEditableDate } from './editWindow';
import { memoizeByReference } from '../memoize';
import { getLiveRow } from '../journal/rows';
import type { DayEntry, Journal } from '../journal/schema';

const NO_ENTRIES: DayEntry[] = [];

const indexDoneEntries = memoizeByReference((entries: DayEntry[]) => {
  const pointsByGoalId = new Map<string, number>();
  for (const entry of entries) {
    if (entry.done) pointsByGoalId.set(entry.goalId, entry.pointsAwarded);
  }
  return pointsByGoalId;
});

export function getDayEntries(journal: Journal, date: DateKey): DayEntry[] {
  return getDayValue(journal.dayEntries, date) ?? NO_ENTRIES;
}

/** Returns the points awarded on `date`, keyed by the id of each done goal. */
export function getAwardedPoints(journal: Journal, date: DateKey): ReadonlyMap<string, number> {
  return indexDoneEntries(getDayEntries(journal, date));
}

export function isGoalDone(journal: Journal, date: DateKey, goalId: string): boolean {
  return getAwardedPoints(journal, date).has(goalId);
}

/** Ticks or unticks a goal. A tick copies the goal's current points, so later edits do not change history. */
export function toggleGoal(journal: Journal, date: DateKey, goalId: string, context: ChangeContext): Journal {
  assertEditableDate(date, toDateKey(context.now));
  const entry: DayEntry = {
    goalId,
    done: !isGoalDone(journal, date, goalId),
    pointsAwarded: getLiveRow(journal.goals, goalId).points,
    updatedAt: context.now.toISOString(),
  };
  const otherEntries = getDayEntries(journal, date).filter((otherEntry) => otherEntry.goalId !== goalId);
  return { ...journal, dayEntries: setDayValue(journal.dayEntries, date, [...otherEntries, entry]) };
}
