import type { TFunction } from 'i18next';
import type { GoalFormErrors } from '../../domain/goals/goalForm';
import { MAX_CATEGORY_NAME_LENGTH, MAX_GOAL_TITLE_LENGTH } from '../../domain/journal/limits';
import type { TextError } from '../../domain/text';

export function translateCategoryNameError(t: TFunction, error: TextError): string {
  return error === 'empty' ? t('categories.nameRequired') : t('common.tooLong', { limit: MAX_CATEGORY_NAME_LENGTH });
}

function translateTitleError(t: TFunction, error: TextError): string {
  return error === 'empty' ? t('goalEditor.titleRequired') : t('common.tooLong', { limit: MAX_GOAL_TITLE_LENGTH });
}

export function translateGoalFormErrors(
  t: TFunction,
  errors: GoalFormErrors,
): Partial<Record<keyof GoalFormErrors, string>> {
  return {
    title: errors.title && translateTitleError(t, errors.title),
    category: errors.category && translateCategoryNameError(t, errors.category),
    points: errors.points && t('goalEditor.pointsRange'),
    weekdays: errors.weekdays && t('goalEditor.daysRequired'),
  };
}
