import { useTranslation } from 'react-i18next';
import type { LibraryGoal } from '../../content/goalLibrary';
import { addLibraryGoals, listMissingLibraryGoals } from '../../domain/goals/libraryGoals';
import { useOverlays } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import { useTryAction } from '../../hooks/useTryAction';

/** Returns a function that adds the missing goals and tells the user the result. */
export function useAddLibraryGoals(): (libraryGoals: readonly LibraryGoal[]) => void {
  const { t } = useTranslation();
  const stores = useStores();
  const { showSnackbar } = useOverlays();
  const tryAction = useTryAction();
  return (libraryGoals) => {
    const missingGoals = listMissingLibraryGoals(stores.journal.getState().journal.goals, libraryGoals);
    if (missingGoals.length === 0) return showSnackbar({ text: t('goalLibrary.alreadyAdded') });
    tryAction(() => {
      stores.journal.update((journal, context) => addLibraryGoals(journal, missingGoals, context));
      stores.services.haptics.play('impact');
      showSnackbar({ text: t('goalLibrary.addedCount', { count: missingGoals.length }) });
    });
  };
}
