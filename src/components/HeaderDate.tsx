import type { ReactNode } from 'react';
import { useLocale } from '../hooks/useLocale';
import { useToday } from '../hooks/useToday';
import { AppText, type AppTextProps } from './AppText';

export function HeaderDate({ align }: Pick<AppTextProps, 'align'>): ReactNode {
  const { formatHebrewDate } = useLocale();
  return (
    <AppText variant="label" color="accent" align={align}>
      {formatHebrewDate(useToday())}
    </AppText>
  );
}
