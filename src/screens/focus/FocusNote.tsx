import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';

export function FocusNote({ note }: { note: string }): ReactNode {
  const { t } = useTranslation();
  if (note === '') return null;
  return (
    <AppText variant="italic" color="textSecondary">
      {t('focus.quotedNote', { note })}
    </AppText>
  );
}
