import type { TFunction } from 'i18next';
import { getCompletionRate, type GoalCompletion } from '../../domain/progress/goalStatistics';

/** Only a goal that was never missed shows 100%. */
export function formatRate(t: TFunction, completion: GoalCompletion): string {
  const maxValue = completion.doneCount < completion.scheduledCount ? 99 : 100;
  return t('diary.goal.percent', { value: Math.min(Math.round(getCompletionRate(completion) * 100), maxValue) });
}
