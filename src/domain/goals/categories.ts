import { BUILT_IN_CATEGORIES, type BuiltInCategoryKey } from '../../content/builtInCategories';
import { CATEGORY_COLORS } from './categoryStyle';
import type { ChangeContext } from '../journal/changeContext';
import { toLocalTimestamp } from '../calendar/dates';
import type { Language } from '../language';
import { MAX_CATEGORY_COUNT } from '../journal/limits';
import { parseValue } from '../journal/parseValue';
import { getLiveRow, listLiveRows, replaceRow } from '../journal/rows';
import { RuleError } from '../journal/RuleError';
import { categorySchema, type Category, type Goal, type Journal } from '../journal/schema';

export type CategoryFields = Pick<Category, 'name' | 'icon' | 'color'>;
export type NewCategory = CategoryFields & { builtInKey?: BuiltInCategoryKey };

export function sortCategories(categories: readonly Category[]): Category[] {
  return [...categories].sort((first, second) => first.sortIndex - second.sortIndex);
}

/** Returns the categories that are not deleted, in the user's order. */
export function listCategories(categories: readonly Category[]): Category[] {
  return sortCategories(listLiveRows(categories));
}

export function listCategoryGoals(goals: readonly Goal[], categoryId: string): Goal[] {
  return listLiveRows(goals).filter((goal) => goal.categoryId === categoryId);
}

export function findCategoryByName(categories: readonly Category[], name: string): Category | undefined {
  const lowerCaseName = name.trim().toLowerCase();
  return listLiveRows(categories).find((category) => category.name.toLowerCase() === lowerCaseName);
}

export function describeBuiltInCategory(builtInKey: BuiltInCategoryKey, language: Language): NewCategory {
  const { name, icon, color } = BUILT_IN_CATEGORIES[builtInKey];
  return { name: name[language], icon, color, builtInKey };
}

/** Returns the fields of an unnamed category, in a color that is not in use where one remains. */
export function createBlankCategory(categories: readonly Category[]): CategoryFields {
  const usedColors = listLiveRows(categories).map((category) => category.color);
  return { name: '', icon: 'star', color: CATEGORY_COLORS.find((color) => !usedColors.includes(color)) ?? 'blue' };
}

export function addCategory(
  journal: Journal,
  fields: NewCategory,
  context: ChangeContext,
): { journal: Journal; categoryId: string } {
  if (listLiveRows(journal.categories).length >= MAX_CATEGORY_COUNT) {
    throw new RuleError('categoryLimit', `category count must be at most ${MAX_CATEGORY_COUNT}`);
  }
  const category = parseValue(categorySchema, {
    ...fields,
    id: context.createId(),
    sortIndex: Math.max(-1, ...journal.categories.map(({ sortIndex }) => sortIndex)) + 1,
    createdAt: toLocalTimestamp(context.now),
    isLocalized: fields.builtInKey !== undefined,
  });
  return { journal: { ...journal, categories: [...journal.categories, category] }, categoryId: category.id };
}

export function updateCategory(journal: Journal, categoryId: string, fields: CategoryFields): Journal {
  const category = getLiveRow(journal.categories, categoryId);
  const isLocalized = category.isLocalized && fields.name.trim() === category.name;
  const updatedCategory = parseValue(categorySchema, { ...category, ...fields, isLocalized });
  return { ...journal, categories: replaceRow(journal.categories, updatedCategory) };
}

export function moveCategory(journal: Journal, categoryId: string, toIndex: number): Journal {
  const movedCategory = getLiveRow(journal.categories, categoryId);
  const order = sortCategories(journal.categories).filter((category) => category !== movedCategory);
  // Deleted categories keep their relative order, because past days still show them.
  const nextCategory = listLiveRows(order)[Math.max(toIndex, 0)];
  order.splice(nextCategory ? order.indexOf(nextCategory) : order.length, 0, movedCategory);
  return { ...journal, categories: order.map((category, sortIndex) => ({ ...category, sortIndex })) };
}

export function moveCategoryGoals(journal: Journal, sourceCategoryId: string, targetCategoryId: string): Journal {
  const { id: categoryId } = getLiveRow(journal.categories, targetCategoryId);
  const movedGoals = listCategoryGoals(journal.goals, sourceCategoryId);
  return {
    ...journal,
    goals: journal.goals.map((goal) => (movedGoals.includes(goal) ? { ...goal, categoryId } : goal)),
  };
}

/** Marks the category as deleted. The row stays, because removed goals and past focuses refer to it. */
export function deleteCategory(journal: Journal, categoryId: string, context: ChangeContext): Journal {
  const category = getLiveRow(journal.categories, categoryId);
  const goalCount = listCategoryGoals(journal.goals, categoryId).length;
  if (goalCount > 0) {
    throw new RuleError('categoryNotEmpty', `category ${categoryId} must have no goals, found ${goalCount}`);
  }
  const deletedCategory = { ...category, deletedAt: toLocalTimestamp(context.now) };
  return { ...journal, categories: replaceRow(journal.categories, deletedCategory) };
}

/** Restores each deleted category that has goals. A save that wrote the categories but not the goals leaves one. */
export function restoreUsedCategories(journal: Journal): Journal {
  const usedCategories = journal.categories.filter(
    ({ id, deletedAt }) =>
      deletedAt !== null && journal.goals.some((goal) => goal.categoryId === id && goal.deletedAt === null),
  );
  if (usedCategories.length === 0) return journal;
  const categories = journal.categories.map((category) =>
    usedCategories.includes(category) ? { ...category, deletedAt: null } : category,
  );
  return { ...journal, categories };
}
