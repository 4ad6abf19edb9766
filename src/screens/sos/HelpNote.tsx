import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';

export function HelpNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('sos.helpNote')}
    </AppText>
  );
}
