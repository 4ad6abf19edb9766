import { listDates, type DateKey } from './dates';
import { isGoalDone } from './entries';
import { isGoalScheduled } from './goalVisibility';
import type { Goal, Journal } from './schema';

export interface GoalCompletion {
  doneCount: number;
  scheduledCount: number;
}

/** Counts the days from `startDate` to `endDate`, both included. A done day always counts as scheduled. */
export function getGoalCompletion(journal: Journal, goal: Goal, startDate: DateKey, endDate: DateKey): GoalCompletion {
  const completion = { doneCount: 0, scheduledCount: 0 };
  for (const date of listDates(startDate, endDate)) {
    const isDone = isGoalDone(journal, date, goal.id);
    if (isDone) completion.doneCount++;
    if (isDone || isGoalScheduled(goal, date)) completion.scheduledCount++;
  }
  return completion;
}
