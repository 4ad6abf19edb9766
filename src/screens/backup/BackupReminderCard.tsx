import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { InfoCard } from '../../components/InfoCard';
import { isBackupDue } from '../../domain/backup/backupReminder';
import { useJournal } from '../../hooks/useJournal';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function BackupReminderCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { updateSettings } = useStores().settings;
  const today = useToday();
  const isDue = useJournal((journal) => isBackupDue(journal, today));
  if (!isDue) return null;
  return (
    <InfoCard icon="archive" color="teal" title={t('backup.reminder.title')} message={t('backup.reminder.message')}>
      <ButtonRow>
        <Button
          isCompact
          variant="neutral"
          label={t('common.notNow')}
          onPress={() => updateSettings({ backupReminderDismissedDate: today })}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('backup.reminder.button')}
          onPress={() => navigation.navigate('Backup')}
        />
      </ButtonRow>
    </InfoCard>
  );
}
