import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import type { BooksAnswer } from '../../stores/backup/exportStore';
import { BooksQuestionSheet } from './BooksQuestionSheet';

/** The props of a Button that runs an asynchronous task. */
interface TaskButtonProps {
  isBusy: boolean;
  onPress(): Promise<void>;
}

function useTaskButton(runTask: () => Promise<void>, failureMessage: string): TaskButtonProps {
  const { showSnackbar } = useOverlays();
  const [isBusy, setIsBusy] = useState(false);
  return {
    isBusy,
    onPress: async () => {
      setIsBusy(true);
      await runTask().catch(() => showSnackbar({ text: failureMessage }));
      setIsBusy(false);
    },
  };
}

export function useExportButton(): TaskButtonProps {
  const { t } = useTranslation();
  const { backupExport } = useStores();
  const { openOverlay } = useOverlays();
  const exportBackup = (): Promise<void> =>
    backupExport.exportBackup((question) =>
      openOverlay<BooksAnswer>((close) => <BooksQuestionSheet {...question} onAnswer={close} />),
    );
  return useTaskButton(exportBackup, t('backup.export.failed'));
}

export function useImportButton(): TaskButtonProps {
  const { t } = useTranslation();
  return useTaskButton(useStores().backupImport.pickBackup, t('backup.import.failed'));
}
