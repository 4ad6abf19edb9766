import { sortCategories } from './categories';
import { getTimestampDate, getWeekday, type DateKey, type Weekday } from '../calendar/dates';
import { getAwardedPoints } from '../days/entries';
import type { Category, Goal, Journal } from '../journal/schema';

export interface CategorySection {
  category: Category;
  goals: Goal[];
}

export interface DayProgress {
  doneCount: number;
  goalCount: number;
}

/** `weekday` is the weekday of `date`. Callers that check many goals pass it to calculate it once. */
export function isGoalScheduled(goal: Goal, date: DateKey, weekday: Weekday = getWeekday(date)): boolean {
  if (date < getTimestampDate(goal.createdAt)) return false;
  if (goal.deletedAt !== null && date >= getTimestampDate(goal.deletedAt)) return false;
  const { active, weekdays } = goal.pastSchedules.find(({ endDate }) => date <= endDate) ?? goal;
  return active && (weekdays.length === 0 || weekdays.includes(weekday));
}

/** A done goal is visible even when it is not scheduled, so that the rows add up to the day's points. */
export function listVisibleGoals(journal: Journal, date: DateKey): Goal[] {
  const awardedPoints = getAwardedPoints(journal, date);
  const weekday = getWeekday(date);
  return journal.goals.filter((goal) => awardedPoints.has(goal.id) || isGoalScheduled(goal, date, weekday));
}

/** Groups `goals` in the user's category order and omits empty categories. */
export function groupGoalsByCategory(goals: readonly Goal[], categories: readonly Category[]): CategorySection[] {
  return sortCategories(categories)
    .map((category) => ({ category, goals: goals.filter((goal) => goal.categoryId === category.id) }))
    .filter((section) => section.goals.length > 0);
}

export function getDayProgress(journal: Journal, date: DateKey): DayProgress {
  return { doneCount: getAwardedPoints(journal, date).size, goalCount: listVisibleGoals(journal, date).length };
}

export function getCompletionRatio({ doneCount, goalCount }: DayProgress): number {
  return goalCount === 0 ? 0 : doneCount / goalCount;
}
