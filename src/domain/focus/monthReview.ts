import { addDays, getTimestampDate, type DateKey } from '../calendar/dates';
import { isGoalDone } from '../days/entries';
import { getCompletionRate, getGoalCompletion, type GoalCompletion } from '../progress/goalStatistics';
import { getFirstDateOfMonth, getLastDateOfMonth, type HebrewMonth } from '../calendar/hebrewCalendar';
import type { Goal, Journal } from '../journal/schema';

/** A completion rate over one scheduled day is not significant. */
const MIN_SCHEDULED_COUNT = 2;

export interface GoalResult extends GoalCompletion {
  goal: Goal;
}

export interface MonthReview {
  steadiest: GoalResult;
  /** Null when no goal is behind the steadiest one. */
  needsCare: GoalResult | null;
}

/** Today is still open, so it counts only when the goal is done. */
export function getMonthResult(journal: Journal, goal: Goal, month: HebrewMonth, today: DateKey): GoalResult {
  const lastCountedDate = isGoalDone(journal, today, goal.id) ? today : addDays(today, -1);
  const lastDate = getLastDateOfMonth(month);
  const endDate = lastCountedDate < lastDate ? lastCountedDate : lastDate;
  return { goal, ...getGoalCompletion(journal, goal, getFirstDateOfMonth(month), endDate) };
}

/** Compares the goals of every category. Returns null until one of them has enough days and was done. */
export function reviewMonth(journal: Journal, month: HebrewMonth, today: DateKey): MonthReview | null {
  const lastDate = getLastDateOfMonth(month);
  const results = journal.goals
    .filter(({ deletedAt }) => deletedAt === null || getTimestampDate(deletedAt) > lastDate)
    .map((goal) => getMonthResult(journal, goal, month, today))
    .filter(({ scheduledCount }) => scheduledCount >= MIN_SCHEDULED_COUNT)
    .sort(
      (first, second) => getCompletionRate(second) - getCompletionRate(first) || second.doneCount - first.doneCount,
    );
  const steadiest = results[0];
  const leastSteady = results.at(-1);
  if (!steadiest || !leastSteady || steadiest.doneCount === 0) return null;
  return { steadiest, needsCare: getCompletionRate(leastSteady) < getCompletionRate(steadiest) ? leastSteady : null };
}
