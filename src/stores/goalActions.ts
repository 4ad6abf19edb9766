import { addCategory, createBlankCategory, findCategoryByName } from '../domain/goals/categories';
import type { ChangeContext } from '../domain/journal/changeContext';
import type { DateKey } from '../domain/calendar/dates';
import { toggleGoal } from '../domain/days/entries';
import type { CategoryChoice, GoalInput } from '../domain/goals/goalForm';
import { addGoal, backdateGoals, deleteGoal, updateGoal } from '../domain/goals/goals';
import type { Journal } from '../domain/journal/schema';
import type { JournalStore } from './journalStore';

export interface GoalActions {
  /** Updates the goal `goalId`, or creates one when it is undefined. */
  saveGoal(input: GoalInput, goalId?: string): void;
  deleteGoal(goalId: string): void;
  toggleGoal(date: DateKey, goalId: string): void;
  backdateGoals(date: DateKey): void;
}

function resolveCategory(
  journal: Journal,
  choice: CategoryChoice,
  context: ChangeContext,
): { journal: Journal; categoryId: string } {
  if ('id' in choice) return { journal, categoryId: choice.id };
  const existingCategory = findCategoryByName(journal.categories, choice.newName);
  if (existingCategory) return { journal, categoryId: existingCategory.id };
  return addCategory(journal, { ...createBlankCategory(journal.categories), name: choice.newName }, context);
}

export function createGoalActions({ update }: JournalStore): GoalActions {
  return {
    saveGoal: ({ category, ...otherFields }, goalId) =>
      update((currentJournal, context) => {
        const { journal, categoryId } = resolveCategory(currentJournal, category, context);
        const fields = { ...otherFields, categoryId };
        return goalId === undefined ? addGoal(journal, fields, context) : updateGoal(journal, goalId, fields, context);
      }),
    deleteGoal: (goalId) => update((journal, context) => deleteGoal(journal, goalId, context)),
    toggleGoal: (date, goalId) => update((journal, context) => toggleGoal(journal, date, goalId, context)),
    backdateGoals: (date) => update((journal, context) => backdateGoals(journal, date, context)),
  };
}
