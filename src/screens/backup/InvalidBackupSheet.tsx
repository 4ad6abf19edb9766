import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/overlays/Sheet';
import { MAX_BACKUP_MEGABYTES, type BackupProblem } from '../../domain/backup/backupFormat';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

export function InvalidBackupSheet({ problem, onClose }: { problem: BackupProblem; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet
      title={t('backup.invalid.title')}
      picture={<IconTile icon="alert-circle" color="orange" size={56} />}
      footer={<Button variant="neutral" label={t('common.close')} onPress={onClose} />}
    >
      <AppText align="center">{t(`backup.invalid.causes.${problem.cause}`, { limit: MAX_BACKUP_MEGABYTES })}</AppText>
      {problem.detail && (
        <AppText variant="caption" color="textSecondary" align="center" numberOfLines={5} style={styles.detail}>
          {problem.detail}
        </AppText>
      )}
      <AppText color="textSecondary" align="center">
        {t('backup.invalid.unchanged')}
      </AppText>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  detail: { padding: spacing.md, borderRadius: radius.tile, backgroundColor: colors.cardMuted },
}));
