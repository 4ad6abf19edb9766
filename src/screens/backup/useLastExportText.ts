import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../domain/calendar/dates';
import { useSetting } from '../../hooks/useJournal';
import { useToday } from '../../hooks/useToday';

export function useLastExportText(): string {
  const { t } = useTranslation();
  const today = useToday();
  const lastExportDate = useSetting('lastExportDate');
  if (lastExportDate === null) return t('backup.lastExport.never');
  const dayCount = countDaysBetween(lastExportDate, today);
  return dayCount <= 0 ? t('backup.lastExport.today') : t('backup.lastExport.daysAgo', { count: dayCount });
}
