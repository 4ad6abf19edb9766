import {
  addDays,
  getTimestampDate,
  getWeekday,
  listDates,
  toDayNumber,
  WEEKDAYS,
  type DateKey,
  type Weekday,
} from '../calendar/dates';
import { getDayEntries, isGoalDone } from '../days/entries';
import { isGoalScheduled } from '../goals/goalVisibility';
import type { DayEntry, Goal, Journal } from '../journal/schema';
import { calculateStreaks, createRestDayRule, type Streaks } from './streaks';

export interface GoalCompletion {
  doneCount: number;
  scheduledCount: number;
}

/** `open` is a scheduled today that is not done yet. */
export type GoalDayStatus = 'done' | 'missed' | 'open' | 'unscheduled';

export interface GoalWeek {
  /** A Sunday. */
  startDate: DateKey;
  /** Indexed by weekday. The current week ends with today. */
  statuses: GoalDayStatus[];
}

export interface GoalStatistics extends GoalCompletion {
  streaks: Streaks;
  /** Indexed by weekday. */
  weekdays: GoalCompletion[];
  /** Oldest first. */
  recentWeeks: GoalWeek[];
}

const RECENT_WEEK_COUNT = 6;

function getDayStatus(goal: Goal, date: DateKey, isDone: boolean): GoalDayStatus {
  if (isDone) return 'done';
  return isGoalScheduled(goal, date) ? 'missed' : 'unscheduled';
}

/** Returns one status a day. It scans the entries, because `isGoalDone` would index every goal on years of days. */
function listStatuses(journal: Journal, goal: Goal, startDate: DateKey, endDate: DateKey): GoalDayStatus[] {
  const { id } = goal;
  const isDoneEntry = (entry: DayEntry): boolean => entry.goalId === id && entry.done;
  return listDates(startDate, endDate).map((date) =>
    getDayStatus(goal, date, getDayEntries(journal, date).some(isDoneEntry)),
  );
}

function countCompletion(statuses: readonly GoalDayStatus[]): GoalCompletion {
  const completion = { doneCount: 0, scheduledCount: 0 };
  for (const status of statuses) {
    if (status === 'done') completion.doneCount++;
    if (status === 'done' || status === 'missed') completion.scheduledCount++;
  }
  return completion;
}

/** Counts the days from `startDate` to `endDate`, both included. A done day always counts as scheduled. */
export function getGoalCompletion(journal: Journal, goal: Goal, startDate: DateKey, endDate: DateKey): GoalCompletion {
  const dates = listDates(startDate, endDate);
  return countCompletion(dates.map((date) => getDayStatus(goal, date, isGoalDone(journal, date, goal.id))));
}

export function getCompletionRate({ doneCount, scheduledCount }: GoalCompletion): number {
  return scheduledCount === 0 ? 0 : doneCount / scheduledCount;
}

/** Returns the weekday with the highest rate, or undefined when no single one leads. */
export function findSteadiestWeekday(weekdays: readonly GoalCompletion[]): Weekday | undefined {
  const rates = weekdays.map(getCompletionRate);
  const leaders = WEEKDAYS.filter((weekday) => rates[weekday] === Math.max(...rates));
  return leaders.length === 1 ? leaders[0] : undefined;
}

/** `statuses` holds one status a day from `startDate`. */
function calculateGoalStreaks(
  journal: Journal,
  statuses: GoalDayStatus[],
  startDate: DateKey,
  today: DateKey,
): Streaks {
  const startDay = toDayNumber(startDate);
  const isSkippedRestDay = createRestDayRule(journal.settings);
  const doneDays = statuses.map((_, index) => startDay + index).filter((day) => statuses[day - startDay] === 'done');
  return calculateStreaks(
    doneDays,
    toDayNumber(today),
    (day) => statuses[day - startDay] !== 'missed' || isSkippedRestDay(day),
  );
}

/** `statuses` holds one status a day from `sunday`. */
function listRecentWeeks(statuses: GoalDayStatus[], sunday: DateKey): GoalWeek[] {
  const weekCount = Math.ceil(statuses.length / WEEKDAYS.length);
  const recentWeekCount = Math.min(weekCount, RECENT_WEEK_COUNT);
  return Array.from({ length: recentWeekCount }, (_, index) => {
    const dayIndex = (weekCount - recentWeekCount + index) * WEEKDAYS.length;
    return { startDate: addDays(sunday, dayIndex), statuses: statuses.slice(dayIndex, dayIndex + WEEKDAYS.length) };
  });
}

/** Covers the goal's whole life, up to its removal or `today`. An unfinished today does not count against it. */
export function getGoalStatistics(journal: Journal, goal: Goal, today: DateKey): GoalStatistics {
  const createdDate = getTimestampDate(goal.createdAt);
  const sunday = addDays(createdDate, -getWeekday(createdDate));
  const deletedDate = getTimestampDate(goal.deletedAt ?? today);
  const endDate = deletedDate < today ? deletedDate : today;
  const statuses = listStatuses(journal, goal, sunday, endDate);
  if (endDate === today && statuses.at(-1) === 'missed') statuses[statuses.length - 1] = 'open';
  const weekdayStatuses = WEEKDAYS.map((): GoalDayStatus[] => []);
  statuses.forEach((status, index) => weekdayStatuses[index % WEEKDAYS.length]?.push(status));
  return {
    ...countCompletion(statuses),
    streaks: calculateGoalStreaks(journal, statuses, sunday, today),
    weekdays: weekdayStatuses.map(countCompletion),
    recentWeeks: listRecentWeeks(statuses, sunday),
  };
}
