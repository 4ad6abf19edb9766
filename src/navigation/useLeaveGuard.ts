import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from '../components/overlays/useConfirmDiscard';
import { useAppNavigation } from './useAppNavigation';

/**
 * Asks before the user leaves a screen that `hasEdits`, by any gesture or button. Returns a function that leaves
 * without asking, for use after a save. `discardEdits` runs in both cases.
 */
export function useLeaveGuard(hasEdits: boolean, discardEdits: () => void): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    if (!isLeaveAllowed.current && !(await confirmDiscard())) return;
    navigation.dispatch(data.action);
    discardEdits();
  });

  return () => {
    isLeaveAllowed.current = true;
    navigation.goBack();
  };
}
