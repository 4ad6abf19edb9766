import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return <Notice tone="warning" icon="cloud-offline-outline" title={t('library.offline')} />;
}
