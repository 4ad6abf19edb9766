import { useStore } from 'zustand';
import type { GoalForm } from '../../domain/goals/goalForm';
import { useDraft } from '../../hooks/useDraft';
import { useStores } from '../../hooks/useStores';

const KEY_PREFIX = 'goal:';

/** `goalId` is undefined for a new goal. */
export function useGoalDraft(goalId: string | undefined): [GoalForm | undefined, (form: GoalForm | undefined) => void] {
  return useDraft<GoalForm>(KEY_PREFIX + (goalId ?? ''));
}

/** Returns the editor parameters of a goal that has unsaved edits, or null when there is none. */
export function useUnsavedGoal(): { goalId: string | undefined } | null {
  const draftKey = useStore(useStores().drafts, (drafts) =>
    Object.keys(drafts).find((key) => key.startsWith(KEY_PREFIX) && drafts[key] !== undefined),
  );
  return draftKey === undefined ? null : { goalId: draftKey.slice(KEY_PREFIX.length) || undefined };
}
