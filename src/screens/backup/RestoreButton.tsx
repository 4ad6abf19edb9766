import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '../../components/Button';
import { useImportButton } from './useBackupActions';

export function RestoreButton({ variant = 'plain' }: { variant?: ButtonVariant }): ReactNode {
  const { t } = useTranslation();
  return <Button variant={variant} label={t('backup.import.restore')} {...useImportButton()} />;
}
