import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../hooks/useStores';
import { Snackbar } from './overlays/Snackbar';

/** Stays until a save succeeds, because the unsaved changes exist only in memory. */
export function SaveFailureSnackbar(): ReactNode {
  const { t } = useTranslation();
  const { journal } = useStores();
  const hasSaveFailed = useStore(journal, (state) => state.hasSaveFailed);
  if (!hasSaveFailed) return null;
  return <Snackbar text={t('errors.saveFailed')} action={{ label: t('common.tryAgain'), onPress: journal.save }} />;
}
