import { sortCategories } from '../goals/categories';
import { addDays, listDates, type DateKey } from '../calendar/dates';
import { getAwardedPoints } from '../days/entries';
import { getDayPoints } from './points';
import type { Category, Goal, Journal } from '../journal/schema';

const RECENT_DAY_COUNT = 30;

export interface DayPoints {
  date: DateKey;
  points: number;
}

export interface PointsTrend {
  /** The recent days, oldest first, ending today. */
  days: DayPoints[];
  points: number;
  /** The points of the period of equal length before `days`. */
  previousPoints: number;
}

export interface GoalPoints {
  goal: Goal;
  points: number;
}

export interface CategoryPoints {
  category: Category;
  points: number;
  goals: GoalPoints[];
}

function listRecentDates(endDate: DateKey): DateKey[] {
  return listDates(addDays(endDate, 1 - RECENT_DAY_COUNT), endDate);
}

function listRecentDays(journal: Journal, endDate: DateKey): DayPoints[] {
  return listRecentDates(endDate).map((date) => ({ date, points: getDayPoints(journal, date) }));
}

function sumRows(rows: readonly { points: number }[]): number {
  return rows.reduce((sum, { points }) => sum + points, 0);
}

function sortByPoints<Row extends { points: number }>(rows: readonly Row[]): Row[] {
  return [...rows].sort((first, second) => second.points - first.points);
}

export function getPointsTrend(journal: Journal, today: DateKey): PointsTrend {
  const days = listRecentDays(journal, today);
  const previousDays = listRecentDays(journal, addDays(today, -RECENT_DAY_COUNT));
  return { days, points: sumRows(days), previousPoints: sumRows(previousDays) };
}

/** Splits the recent points by category, highest first. A deleted goal is listed while it has recent points. */
export function listCategoryPoints(journal: Journal, today: DateKey): CategoryPoints[] {
  const pointsByGoalId = new Map<string, number>();
  for (const date of listRecentDates(today)) {
    getAwardedPoints(journal, date).forEach((points, goalId) => {
      pointsByGoalId.set(goalId, (pointsByGoalId.get(goalId) ?? 0) + points);
    });
  }
  const goalRows = journal.goals
    .map((goal) => ({ goal, points: pointsByGoalId.get(goal.id) ?? 0 }))
    .filter(({ goal, points }) => goal.deletedAt === null || points > 0);
  const categoryRows = sortCategories(journal.categories).map((category) => {
    const goals = sortByPoints(goalRows.filter(({ goal }) => goal.categoryId === category.id));
    return { category, points: sumRows(goals), goals };
  });
  return sortByPoints(categoryRows.filter(({ goals }) => goals.length > 0));
}
