import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useConfirm } from '../../components/overlays/useConfirm';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFormat';
import { useOverlays } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import type { SharedExport } from '../../stores/backup/exportStore';
import { ImportConfirmationSheet } from './ImportConfirmationSheet';
import { InvalidBackupSheet } from './InvalidBackupSheet';

function useImportPrompt(): void {
  const { backupImport } = useStores();
  const { openOverlay } = useOverlays();
  const pickedFile = useStore(backupImport, (state) => state.pickedFile);
  useEffect(() => {
    if (!pickedFile) return;
    void openOverlay((close) =>
      'problem' in pickedFile ? (
        <InvalidBackupSheet problem={pickedFile.problem} onClose={() => close()} />
      ) : (
        <ImportConfirmationSheet candidate={pickedFile.candidate} onClose={() => close()} />
      ),
    ).then(backupImport.clearPickedFile);
  }, [pickedFile, backupImport, openOverlay]);
}

function useExportPrompt(): void {
  const { t } = useTranslation();
  const { backupExport } = useStores();
  const confirm = useConfirm();
  const unconfirmedExport = useStore(backupExport, (state) => state.unconfirmedExport);
  const askIfSaved = useEffectEvent(({ unreadableBookTitles, isOverLimit }: SharedExport) => {
    const sentences = [
      t('backup.saved.message'),
      unreadableBookTitles.length > 0 && t('backup.saved.unreadableBooks', { titles: unreadableBookTitles.join(', ') }),
      isOverLimit && t('backup.saved.overLimit', { limit: MAX_BACKUP_MEGABYTES }),
    ];
    return confirm({
      icon: 'archive',
      title: t('backup.saved.title'),
      message: sentences.filter(Boolean).join('\n\n'),
      confirmLabel: t('backup.saved.yes'),
      cancelLabel: t('backup.saved.no'),
    });
  });
  useEffect(() => {
    if (unconfirmedExport) void askIfSaved(unconfirmedExport).then(backupExport.resolveExport);
  }, [unconfirmedExport, backupExport]);
}

/** Opens the sheets that follow the system file picker and share sheet, also when the app has locked meanwhile. */
export function BackupPrompts(): ReactNode {
  useImportPrompt();
  useExportPrompt();
  return null;
}
