import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { LARGE_BOOK_BYTES, MAX_BOOK_BYTES } from '../../domain/library/bookSize';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Download } from '../../stores/library/savedBooksStore';
import { spacing } from '../../theme/metrics';
import { useFormatSize, useLibrary, useTextLanguages } from './useLibrary';
import { useRemoveBook } from './useRemoveBook';

/** Says why a download has stopped, and names the action that continues it. */
function useStopReason({ status, estimatedBytes }: Download): { message: string; action?: string } | undefined {
  const { t } = useTranslation();
  const formatSize = useFormatSize();
  return {
    running: undefined,
    interrupted: { message: t('library.save.interrupted'), action: t('library.save.resume') },
    requestFailed: { message: t('library.error.title'), action: t('library.save.resume') },
    storageFailed: { message: t('library.save.storageFailed'), action: t('common.tryAgain') },
    needsApproval: {
      message: t('library.save.needsApproval', {
        limit: formatSize(LARGE_BOOK_BYTES),
        size: formatSize(estimatedBytes),
      }),
      action: t('library.save.approve'),
    },
    tooLarge: { message: t('library.save.tooLarge', { limit: formatSize(MAX_BOOK_BYTES) }) },
  }[status];
}

export function DownloadRow({ download }: { download: Download }): ReactNode {
  const { t } = useTranslation();
  const { savedBooks } = useLibrary();
  const removeBook = useRemoveBook();
  const stopReason = useStopReason(download);
  const { storedCount, sectionCount } = download;
  const title = download.title[useTextLanguages().primary];
  useAnnouncement(stopReason?.message);
  return (
    <View style={styles.download}>
      <View style={styles.row}>
        <IconTile icon={stopReason ? 'pause' : 'cloud-download'} color={stopReason ? 'gold' : 'blue'} />
        <View style={styles.progress}>
          <View style={styles.labels}>
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {sectionCount > 0
                ? t('library.save.progress', { storedCount, sectionCount })
                : t('library.save.preparing')}
            </AppText>
          </View>
          <ProgressBar ratio={storedCount / Math.max(sectionCount, 1)} />
        </View>
        <IconButton
          icon="close"
          variant="plain"
          label={t('library.save.cancel', { title })}
          onPress={() => removeBook(download.title.en)}
        />
      </View>
      {stopReason && <AppText>{stopReason.message}</AppText>}
      {stopReason?.action && (
        <Button
          isCompact
          variant="secondary"
          label={stopReason.action}
          onPress={() => void savedBooks.saveBook(download.title)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  download: { gap: spacing.sm, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  progress: { flex: 1, gap: spacing.xs, marginStart: spacing.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
