import type { Weekday } from '../domain/dates';
import type { LocalizedText } from '../domain/language';
import type { BuiltInCategoryKey } from './builtInCategories';
import goalPackages from './goalPackages.json';

export interface LibraryGoal {
  libraryKey: string;
  title: LocalizedText;
  categoryName: BuiltInCategoryKey;
  points: number;
  weekdays?: Weekday[];
}

export interface GoalPackage {
  key: string;
  topic: BuiltInCategoryKey;
  title: LocalizedText;
  goals: LibraryGoal[];
}

export const GOAL_PACKAGES = goalPackages as GoalPackage[];
export const LIBRARY_GOALS = GOAL_PACKAGES.flatMap((goalPackage) => goalPackage.goals);
