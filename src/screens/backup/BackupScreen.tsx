import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InfoCard } from '../../components/InfoCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { useExportButton, useImportButton } from './useBackupActions';
import { useLastExportText } from './useLastExportText';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const exportButton = useExportButton();
  const importButton = useImportButton();
  const lastExportText = useLastExportText();
  const isDamaged = useStore(useStores().journal, (state) => state.unreadableNames.length > 0);
  return (
    <Screen title={t('backup.title')} onBack={navigation.goBack}>
      {isDamaged && <Notice tone="error" icon="warning" message={t('backup.export.partial')} />}
      <InfoCard icon="archive" color="teal" title={t('backup.export.title')} message={t('backup.export.message')}>
        <Notice tone="warning" icon="lock-open" message={t('backup.export.notEncrypted')} />
        <Button icon="share-outline" label={t('backup.export.button')} {...exportButton} />
        <AppText variant="caption" color="textSecondary" align="center">
          {lastExportText}
        </AppText>
      </InfoCard>
      <InfoCard
        icon="refresh-circle"
        color="blue"
        title={t('backup.import.title')}
        message={t('backup.import.message')}
      >
        <Button variant="secondary" icon="folder-open-outline" label={t('backup.import.button')} {...importButton} />
      </InfoCard>
    </Screen>
  );
}
