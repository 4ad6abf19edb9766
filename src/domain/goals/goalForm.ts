import { listCategories } from './categories';
import { WEEKDAYS, type Weekday } from '../calendar/dates';
import { DEFAULT_GOAL_POINTS, type GoalFields } from './goals';
import { MAX_CATEGORY_NAME_LENGTH, MAX_GOAL_POINTS, MAX_GOAL_TITLE_LENGTH, MIN_GOAL_POINTS } from '../journal/limits';
import { findLiveRow } from '../journal/rows';
import type { Category, Goal } from '../journal/schema';
import { validateRequiredText, type TextError } from '../text';

/** An existing category, or the name of one to create together with the goal. */
export type CategoryChoice = { id: string } | { newName: string };
export type GoalInput = Omit<GoalFields, 'categoryId'> & { category: CategoryChoice };

export interface GoalForm {
  title: string;
  category: CategoryChoice;
  pointsText: string;
  /** The selected days. Unlike in a stored goal, empty means none. */
  weekdays: readonly Weekday[];
  active: boolean;
}

export interface GoalFormErrors {
  title?: TextError;
  category?: TextError;
  points?: 'outOfRange';
  weekdays?: 'empty';
}

export function createGoalForm(categories: readonly Category[], categoryId?: string): GoalForm {
  const category = findLiveRow(categories, categoryId) ?? listCategories(categories)[0];
  return {
    title: '',
    category: category ? { id: category.id } : { newName: '' },
    pointsText: String(DEFAULT_GOAL_POINTS),
    weekdays: WEEKDAYS,
    active: true,
  };
}

export function toGoalForm(goal: Goal): GoalForm {
  return {
    title: goal.title,
    category: { id: goal.categoryId },
    pointsText: String(goal.points),
    weekdays: goal.weekdays.length === 0 ? WEEKDAYS : goal.weekdays,
    active: goal.active,
  };
}

export function validateGoalForm({ title, category, pointsText, weekdays }: GoalForm): GoalFormErrors {
  const errors: GoalFormErrors = {};
  const titleError = validateRequiredText(title, MAX_GOAL_TITLE_LENGTH);
  if (titleError) errors.title = titleError;
  const categoryError = 'newName' in category && validateRequiredText(category.newName, MAX_CATEGORY_NAME_LENGTH);
  if (categoryError) errors.category = categoryError;
  const points = Number(pointsText);
  if (!/^\d+$/.test(pointsText.trim()) || points < MIN_GOAL_POINTS || points > MAX_GOAL_POINTS)
    errors.points = 'outOfRange';
  if (weekdays.length === 0) errors.weekdays = 'empty';
  return errors;
}

export function toGoalInput({ title, category, pointsText, weekdays, active }: GoalForm): GoalInput {
  return { title, category, points: Number(pointsText), weekdays: [...weekdays], active };
}
