import { getTimestampDate, type DateKey } from '../calendar/dates';
import { getFirstEditableDate } from '../days/editWindow';
import type { Goal, Journal, MonthlyFocus } from '../journal/schema';
import { getFocusRange } from './focusDays';

/** Deleted goals are included, so that the days on which they were done still count. */
function listMemberGoals(journal: Journal, focus: MonthlyFocus): Goal[] {
  return journal.goals.filter((goal) => goal.categoryId === focus.categoryId);
}

function listMemberIds(journal: Journal, focus: MonthlyFocus): string[] {
  return listMemberGoals(journal, focus).map((goal) => goal.id);
}

function resolveGoalIds(journal: Journal, focus: MonthlyFocus, today: DateKey, firstEditableDate: DateKey): string[] {
  const { goalIds } = focus;
  if (!goalIds) return listMemberIds(journal, focus);
  const { lastDate } = getFocusRange(focus);
  if (lastDate < firstEditableDate) return goalIds;
  if (today <= lastDate) return listMemberIds(journal, focus);

  // The month has ended but its last days can be corrected, so a goal can still be backdated into it.
  const backdatedGoals = listMemberGoals(journal, focus).filter(({ id, createdAt }) => {
    const startDate = getTimestampDate(createdAt);
    return startDate >= firstEditableDate && startDate <= lastDate && !goalIds.includes(id);
  });
  return [...goalIds, ...backdatedGoals.map((goal) => goal.id)];
}

function hasGoalIds(focus: MonthlyFocus, goalIds: string[]): boolean {
  return focus.goalIds === goalIds || focus.goalIds?.join() === goalIds.join();
}

/** Keeps `goalIds` equal to the category's goals during a month, and fixed after it. */
export function syncFocusGoals(journal: Journal, today: DateKey): Journal {
  const firstEditableDate = getFirstEditableDate(today);
  const monthlyFocuses = journal.monthlyFocuses.map((focus) => {
    const goalIds = resolveGoalIds(journal, focus, today, firstEditableDate);
    return hasGoalIds(focus, goalIds) ? focus : { ...focus, goalIds };
  });
  const isChanged = monthlyFocuses.some((focus, index) => focus !== journal.monthlyFocuses[index]);
  return isChanged ? { ...journal, monthlyFocuses } : journal;
}
