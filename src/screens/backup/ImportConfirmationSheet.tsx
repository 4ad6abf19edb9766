import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldError } from '../../components/FieldError';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/overlays/Sheet';
import { useLocale } from '../../hooks/useLocale';
import { useOverlays } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import { getI18n } from '../../locales/i18n';
import type { ImportCandidate } from '../../stores/backup/importStore';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

const ROW_KEYS = ['goalCount', 'dayCount', 'totalPoints', 'noteCount', 'bookCount'] as const;

function ComparisonTable({ fileSummary, phoneSummary }: ImportCandidate): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useLocale();
  const [fileHeading, phoneHeading] = [t('backup.import.file'), t('backup.import.phone')];
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.cell} />
        <AppText variant="captionStrong" color="accent" align="end" style={styles.cell}>
          {fileHeading}
        </AppText>
        <AppText variant="captionStrong" color="textSecondary" align="end" style={styles.cell}>
          {phoneHeading}
        </AppText>
      </View>
      {ROW_KEYS.map((key) => {
        const name = t(`backup.import.rows.${key}`);
        const [fileValue, phoneValue] = [formatNumber(fileSummary[key]), formatNumber(phoneSummary[key])];
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${name}. ${fileHeading}: ${fileValue}. ${phoneHeading}: ${phoneValue}`}
            style={styles.row}
          >
            <AppText style={styles.cell}>{name}</AppText>
            <AppText variant="bodyStrong" color="accent" align="end" style={styles.cell}>
              {fileValue}
            </AppText>
            <AppText color="textSecondary" align="end" style={styles.cell}>
              {phoneValue}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export function ImportConfirmationSheet({
  candidate,
  onClose,
}: {
  candidate: ImportCandidate;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { backupImport } = useStores();
  const { showSnackbar } = useOverlays();
  const { formatHebrewDate, formatCivilDate } = useLocale();
  const [status, setStatus] = useState<'idle' | 'restoring' | 'failed'>('idle');

  async function restoreBackup(): Promise<void> {
    setStatus('restoring');
    try {
      await backupImport.restoreBackup(candidate);
      onClose();
      showSnackbar({ text: getI18n(candidate.journal.settings.language).t('backup.import.done') });
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet
      title={t('backup.import.confirmTitle')}
      picture={<IconTile icon="swap-horizontal" color="blue" size={56} />}
      footer={
        <>
          <FieldError message={status === 'failed' ? t('backup.import.failed') : undefined} />
          <ButtonRow>
            <Button
              variant="neutral"
              label={t('common.cancel')}
              isDisabled={status === 'restoring'}
              onPress={onClose}
            />
            <Button
              variant="danger"
              label={t('backup.import.replace')}
              isBusy={status === 'restoring'}
              onPress={restoreBackup}
            />
          </ButtonRow>
        </>
      }
    >
      <AppText color="textSecondary" align="center">
        {t('backup.import.confirmMessage', {
          date: `${formatHebrewDate(candidate.exportDate)} (${formatCivilDate(candidate.exportDate)})`,
        })}
      </AppText>
      <ComparisonTable {...candidate} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.row, backgroundColor: colors.cardMuted },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  cell: { flex: 1 },
}));
