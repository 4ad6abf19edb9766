import { BUILT_IN_CATEGORIES, type BuiltInCategoryKey } from '../../content/builtInCategories';
import type { LibraryGoal } from '../../content/goalLibrary';
import { addCategory, describeBuiltInCategory, findCategoryByName } from './categories';
import type { ChangeContext } from '../journal/changeContext';
import { toDateKey, WEEKDAYS } from '../calendar/dates';
import { addGoal, restoreGoal } from './goals';
import { listLiveRows } from '../journal/rows';
import type { Category, Goal, Journal } from '../journal/schema';

export interface PointRate {
  points: number;
  period: 'day' | 'week';
}

/** An inactive or renamed goal counts as added, and a deleted one does not. */
export function listMissingLibraryGoals(goals: readonly Goal[], libraryGoals: readonly LibraryGoal[]): LibraryGoal[] {
  const addedKeys = new Set(listLiveRows(goals).map((goal) => goal.libraryKey));
  return libraryGoals.filter(({ libraryKey }) => !addedKeys.has(libraryKey));
}

/** A category from a backup or typed by the user has no `builtInKey`, so its name in any language also matches. */
function findBuiltInCategory(categories: readonly Category[], builtInKey: BuiltInCategoryKey): Category | undefined {
  return (
    listLiveRows(categories).find((category) => category.builtInKey === builtInKey) ??
    Object.values(BUILT_IN_CATEGORIES[builtInKey].name)
      .map((name) => findCategoryByName(categories, name))
      .find((category) => category !== undefined)
  );
}

function addLibraryGoal(currentJournal: Journal, libraryGoal: LibraryGoal, context: ChangeContext): Journal {
  const { libraryKey, title, categoryName, points, weekdays = [] } = libraryGoal;
  const { language } = currentJournal.settings;
  const existingCategory = findBuiltInCategory(currentJournal.categories, categoryName);
  const { journal, categoryId } = existingCategory
    ? { journal: currentJournal, categoryId: existingCategory.id }
    : addCategory(currentJournal, describeBuiltInCategory(categoryName, language), context);
  // A goal that was deleted today can still show with its tick, and a new row would list it twice.
  const today = toDateKey(context.now);
  const deletedGoal = journal.goals.find((goal) => goal.libraryKey === libraryKey && goal.deletedAt?.startsWith(today));
  if (deletedGoal) return restoreGoal(journal, deletedGoal, categoryId, context);
  return addGoal(journal, { libraryKey, title: title[language], categoryId, points, weekdays, active: true }, context);
}

/** Adds those of `libraryGoals` that the journal lacks. Throws, adding none, when they would exceed a limit. */
export function addLibraryGoals(
  journal: Journal,
  libraryGoals: readonly LibraryGoal[],
  context: ChangeContext,
): Journal {
  return listMissingLibraryGoals(journal.goals, libraryGoals).reduce(
    (currentJournal, libraryGoal) => addLibraryGoal(currentJournal, libraryGoal, context),
    journal,
  );
}

/** Returns the points of a day when every goal is daily, and of a week otherwise. */
export function calculatePointRate(libraryGoals: readonly LibraryGoal[]): PointRate {
  const weeklyPoints = libraryGoals.reduce((sum, { points, weekdays = WEEKDAYS }) => sum + points * weekdays.length, 0);
  return libraryGoals.some((goal) => goal.weekdays)
    ? { points: weeklyPoints, period: 'week' }
    : { points: weeklyPoints / WEEKDAYS.length, period: 'day' };
}
