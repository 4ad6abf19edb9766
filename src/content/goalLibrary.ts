import type { Weekday } from '../domain/calendar/dates';
import type { LocalizedText } from '../domain/language';
import type { BuiltInCategoryKey } from './builtInCategories';
import goalPackages from './goalPackages.json';

export interface LibraryGoal {
  libraryKey: string;
  title: LocalizedText;
  categoryName: BuiltInCategoryKey;
  points: number;
  /** Absent for a goal of every day. */
  weekdays?: Weekday[];
}

export interface GoalPackage {
  key: string;
  topic: BuiltInCategoryKey;
  /** True for a package that onboarding offers. */
  isStarter?: boolean;
  title: LocalizedText;
  goals: LibraryGoal[];
}

export const GOAL_PACKAGES = goalPackages as GoalPackage[];
export const LIBRARY_GOALS = GOAL_PACKAGES.flatMap((goalPackage) => goalPackage.goals);
export const STARTER_PACKAGES = GOAL_PACKAGES.filter((goalPackage) => goalPackage.isStarter);
export const PACKAGE_TOPICS = [...new Set(GOAL_PACKAGES.map((goalPackage) => goalPackage.topic))];
