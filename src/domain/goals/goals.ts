import type { ChangeContext } from '../journal/changeContext';
import {
  addDays,
  getTimestampDate,
  toDateKey,
  toLocalNoon,
  toLocalTimestamp,
  WEEKDAYS,
  type DateKey,
  type Weekday,
} from '../calendar/dates';
import { assertEditableDate } from '../days/editWindow';
import { MAX_GOAL_COUNT } from '../journal/limits';
import { parseValue } from '../journal/parseValue';
import { getLiveRow, listLiveRows, replaceRow } from '../journal/rows';
import { RuleError } from '../journal/RuleError';
import { goalSchema, type Goal, type Journal } from '../journal/schema';

export const DEFAULT_GOAL_POINTS = 10;

export type GoalFields = Pick<Goal, 'title' | 'categoryId' | 'points' | 'weekdays' | 'active'>;
export type NewGoal = GoalFields & { libraryKey?: string };

/** Returns the stored form of a selection: ascending, and empty for every day. */
function normalizeWeekdays(weekdays: readonly Weekday[]): Weekday[] {
  const selectedWeekdays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  return selectedWeekdays.length === WEEKDAYS.length ? [] : selectedWeekdays;
}

/** A schedule change applies from today. Earlier days keep the schedule that they had. */
function archiveSchedule(goal: Goal, today: DateKey): Goal['pastSchedules'] {
  const endDate = addDays(today, -1);
  const previousEndDate = goal.pastSchedules.at(-1)?.endDate ?? addDays(getTimestampDate(goal.createdAt), -1);
  if (endDate <= previousEndDate) return goal.pastSchedules;
  return [...goal.pastSchedules, { endDate, weekdays: goal.weekdays, active: goal.active }];
}

function assertGoalCapacity(journal: Journal): void {
  if (listLiveRows(journal.goals).length >= MAX_GOAL_COUNT) {
    throw new RuleError('goalLimit', `goal count must be at most ${MAX_GOAL_COUNT}`);
  }
}

export function addGoal(journal: Journal, fields: NewGoal, context: ChangeContext): Journal {
  assertGoalCapacity(journal);
  const goal = parseValue(goalSchema, {
    ...fields,
    id: context.createId(),
    categoryId: getLiveRow(journal.categories, fields.categoryId).id,
    weekdays: normalizeWeekdays(fields.weekdays),
    libraryKey: fields.libraryKey ?? null,
    isLocalized: fields.libraryKey !== undefined,
    createdAt: toLocalTimestamp(context.now),
    deletedAt: null,
  });
  return { ...journal, goals: [...journal.goals, goal] };
}

export function updateGoal(journal: Journal, goalId: string, fields: GoalFields, context: ChangeContext): Journal {
  const goal = getLiveRow(journal.goals, goalId);
  const weekdays = normalizeWeekdays(fields.weekdays);
  const isScheduleChanged = fields.active !== goal.active || weekdays.join() !== goal.weekdays.join();
  const updatedGoal = parseValue(goalSchema, {
    ...goal,
    ...fields,
    categoryId: getLiveRow(journal.categories, fields.categoryId).id,
    weekdays,
    isLocalized: goal.isLocalized && fields.title.trim() === goal.title,
    pastSchedules: isScheduleChanged ? archiveSchedule(goal, toDateKey(context.now)) : goal.pastSchedules,
  });
  return { ...journal, goals: replaceRow(journal.goals, updatedGoal) };
}

/** Marks the goal as deleted. The row stays, because past entries refer to it. */
export function deleteGoal(journal: Journal, goalId: string, context: ChangeContext): Journal {
  const deletedGoal = { ...getLiveRow(journal.goals, goalId), deletedAt: toLocalTimestamp(context.now) };
  return { ...journal, goals: replaceRow(journal.goals, deletedGoal) };
}

/** Undoes the deletion of `goal`, and makes it active in `categoryId`. */
export function restoreGoal(journal: Journal, goal: Goal, categoryId: string, context: ChangeContext): Journal {
  assertGoalCapacity(journal);
  const restoredGoal = { ...goal, deletedAt: null };
  const restoredJournal = { ...journal, goals: replaceRow(journal.goals, restoredGoal) };
  return updateGoal(restoredJournal, goal.id, { ...restoredGoal, categoryId, active: true }, context);
}

export function listGoalsCreatedAfter(goals: readonly Goal[], date: DateKey): Goal[] {
  return listLiveRows(goals).filter((goal) => goal.active && getTimestampDate(goal.createdAt) > date);
}

/** Moves the start of the goals created after `date` back to it, so that they can be ticked on that day. */
export function backdateGoals(journal: Journal, date: DateKey, context: ChangeContext): Journal {
  assertEditableDate(date, toDateKey(context.now));
  const laterGoals = listGoalsCreatedAfter(journal.goals, date);
  const createdAt = toLocalTimestamp(toLocalNoon(date));
  return {
    ...journal,
    goals: journal.goals.map((goal) => (laterGoals.includes(goal) ? { ...goal, createdAt } : goal)),
  };
}
