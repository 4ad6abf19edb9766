import { useTranslation } from 'react-i18next';
import { MAX_CATEGORY_COUNT, MAX_GOAL_COUNT } from '../domain/journal/limits';
import { RuleError } from '../domain/journal/RuleError';
import { useOverlays } from './useOverlays';

/** Returns a function that runs a store action and tells whether it succeeded. A RuleError becomes a snackbar. */
export function useTryAction(): (action: () => void) => boolean {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  return (action) => {
    try {
      action();
      return true;
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      showSnackbar({
        text: t(`errors.${error.code}`, { goalLimit: MAX_GOAL_COUNT, categoryLimit: MAX_CATEGORY_COUNT }),
      });
      return false;
    }
  };
}
