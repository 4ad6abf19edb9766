import { useDeferredValue } from 'react';
import { groupGoalsByCategory, type CategorySection } from '../domain/goals/goalVisibility';

/** More rows than a tablet shows at once. */
const INITIAL_GOAL_COUNT = 20;

/** Returns only the first goals on mount, so that a long list appears at once and the rest renders in the background. */
export function useDeferredSections(sections: CategorySection[]): CategorySection[] {
  const isComplete = useDeferredValue(true, false);
  if (isComplete) return sections;
  const initialGoals = sections.flatMap(({ goals }) => goals).slice(0, INITIAL_GOAL_COUNT);
  return groupGoalsByCategory(
    initialGoals,
    sections.map(({ category }) => category),
  );
}
