import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/overlays/Sheet';
import { Screen } from '../../components/Screen';
import { useOverlays } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { isDamageLimitedToPastMonths } from '../../storage/damage';
import { EraseConfirmationForm } from './EraseConfirmationForm';
import { RestoreButton } from './RestoreButton';
import { useExportButton } from './useBackupActions';

/** Replaces the app while the stored journal is damaged or comes from a newer version. */
export function RecoveryScreen(): ReactNode {
  const { t } = useTranslation();
  const { journal } = useStores();
  const { openOverlay, showSnackbar } = useOverlays();
  const { status, unreadableNames } = useStore(journal);
  const canOpen = isDamageLimitedToPastMonths(unreadableNames, useToday());
  const exportButton = useExportButton();

  async function retryLoad(): Promise<void> {
    await journal.load();
    if (journal.getState().status !== 'ready') showSnackbar({ text: t('backup.recovery.stillUnreadable') });
  }

  function openEraseSheet(): Promise<void> {
    return openOverlay((close) => (
      <Sheet title={t('backup.erase.title')} footer={<EraseConfirmationForm onErased={() => close()} />}>
        <AppText color="textSecondary">{t('backup.erase.warning')}</AppText>
      </Sheet>
    ));
  }

  if (status === 'newerSchema') {
    return (
      <Screen title={t('common.appName')}>
        <EmptyState
          icon="arrow-up-circle"
          title={t('backup.recovery.newerTitle')}
          message={t('backup.recovery.newerMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="bandage" title={t('backup.recovery.title')} message={t('backup.recovery.message')}>
        <Button icon="refresh" label={t('common.tryAgain')} onPress={retryLoad} />
        {canOpen && (
          <Button variant="secondary" label={t('backup.recovery.open')} onPress={journal.acceptUnreadableValues} />
        )}
        <Button variant="secondary" label={t('backup.recovery.export')} {...exportButton} />
        <RestoreButton variant="secondary" />
      </EmptyState>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('backup.export.notEncrypted')}
      </AppText>
      <Button variant="plain" label={t('backup.erase.title')} onPress={openEraseSheet} />
    </Screen>
  );
}
