import type { DateKey } from '../calendar/dates';
import { isGoalDone } from './entries';
import { getDayProgress, groupGoalsByCategory, type CategorySection, type DayProgress } from '../goals/goalVisibility';
import { getDayPoints } from '../progress/points';
import type { Journal } from '../journal/schema';
import { getStreaks } from '../progress/streaks';

export const MAX_SHARED_GOAL_COUNT = 7;

/** Everything that the picture of a day may show. The day's note is never part of it. */
export interface SharedDay {
  date: DateKey;
  progress: DayProgress;
  points: number;
  /** The streak as it stood on `date`. */
  streak: number;
  /** The first done goals in the user's order. Empty unless the user includes titles. */
  sections: CategorySection[];
  /** The done goals beyond `MAX_SHARED_GOAL_COUNT`. */
  omittedGoalCount: number;
}

export function createSharedDay(journal: Journal, date: DateKey, includesTitles: boolean): SharedDay {
  const doneGoals = includesTitles ? journal.goals.filter((goal) => isGoalDone(journal, date, goal.id)) : [];
  const listedGoals = groupGoalsByCategory(doneGoals, journal.categories)
    .flatMap((section) => section.goals)
    .slice(0, MAX_SHARED_GOAL_COUNT);
  return {
    date,
    progress: getDayProgress(journal, date),
    points: getDayPoints(journal, date),
    streak: getStreaks(journal, date).current,
    sections: groupGoalsByCategory(listedGoals, journal.categories),
    omittedGoalCount: doneGoals.length - listedGoals.length,
  };
}
