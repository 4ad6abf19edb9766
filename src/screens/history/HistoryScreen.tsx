import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StatTile, StatTileRow } from '../../components/StatTile';
import { getHebrewMonth } from '../../domain/calendar/hebrewCalendar';
import { findHistoryStartDate, listHistoryDays, summarizeHistoryDays } from '../../domain/history/history';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useJournalWhileFocused } from '../../hooks/useJournalWhileFocused';
import { MonthCalendar } from './MonthCalendar';
import { OccasionList } from './OccasionList';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const journal = useJournalWhileFocused();
  const [month, setMonth] = useState(() => getHebrewMonth(today));
  const days = useMemo(() => listHistoryDays(journal, month), [journal, month]);
  const { activeDayCount, fullDayCount, points } = summarizeHistoryDays(days);
  const startDate = findHistoryStartDate(journal);
  const range = {
    firstMonth: getHebrewMonth(startDate && startDate < today ? startDate : today),
    lastMonth: getHebrewMonth(today),
  };

  return (
    <Screen
      title={t('diary.history')}
      onBack={navigation.goBack}
      actions={
        <IconButton icon="search" label={t('diary.search.open')} onPress={() => navigation.navigate('NoteSearch')} />
      }
    >
      {startDate === undefined && (
        <Notice icon="calendar" title={t('diary.month.emptyTitle')} message={t('diary.month.emptyMessage')} />
      )}
      <MonthCalendar month={month} range={range} days={days} onChangeMonth={setMonth} />
      {startDate !== undefined && (
        <StatTileRow>
          <StatTile icon="calendar" iconColor="accent" value={activeDayCount} label={t('diary.month.activeDays')} />
          <StatTile
            icon="checkmark-circle"
            iconColor="success"
            value={fullDayCount}
            label={t('diary.month.fullDays')}
          />
          <StatTile icon="sparkles" iconColor="pointsText" value={points} label={t('diary.month.points')} />
        </StatTileRow>
      )}
      <OccasionList days={days} />
    </Screen>
  );
}
