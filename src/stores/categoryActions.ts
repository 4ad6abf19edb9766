import {
  addCategory,
  deleteCategory,
  moveCategory,
  moveCategoryGoals,
  updateCategory,
  type CategoryFields,
} from '../domain/goals/categories';
import type { JournalStore } from './journalStore';

export interface CategoryActions {
  /** Updates the category `categoryId`, or creates one when it is undefined. */
  saveCategory(fields: CategoryFields, categoryId?: string): void;
  moveCategory(categoryId: string, toIndex: number): void;
  /** A category with goals requires `targetCategoryId`, which receives them. */
  deleteCategory(categoryId: string, targetCategoryId?: string): Promise<void>;
}

export function createCategoryActions({ update, save }: JournalStore): CategoryActions {
  return {
    saveCategory: (fields, categoryId) =>
      update((journal, context) =>
        categoryId === undefined
          ? addCategory(journal, fields, context).journal
          : updateCategory(journal, categoryId, fields),
      ),
    moveCategory: (categoryId, toIndex) => update((journal) => moveCategory(journal, categoryId, toIndex)),
    deleteCategory: async (categoryId, targetCategoryId) => {
      if (targetCategoryId !== undefined) {
        update((journal) => moveCategoryGoals(journal, categoryId, targetCategoryId));
        // A save writes categories before goals. Saving here keeps an interruption from leaving goals in a deleted one.
        await save();
      }
      update((journal, context) => deleteCategory(journal, categoryId, context));
    },
  };
}
