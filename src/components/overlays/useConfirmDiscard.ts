import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Returns a function that asks whether to leave a form with unsaved edits. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      icon: 'create',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
