import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getNoteText } from '../../domain/days/dayNotes';
import { isEditableDate } from '../../domain/days/editWindow';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { NoteCard } from '../reflection/NoteCard';
import { DayGoals } from '../today/DayGoals';
import { NothingPlannedState } from '../today/EmptyDayStates';
import { DayOverview } from './DayOverview';

export function HistoryDayScreen({ navigation, route }: ScreenProps<'HistoryDay'>): ReactNode {
  const { date } = route.params;
  const { t } = useTranslation();
  const { formatWeekdayAndDate } = useLocale();
  const today = useToday();
  const noteText = useJournal((journal) => getNoteText(journal, date));
  const isEditable = isEditableDate(date, today);

  function openEditableDay(): void {
    if (date === today) navigation.popTo('Tabs', { screen: 'Today' });
    else navigation.navigate('PastDay', { date });
  }

  return (
    <Screen
      title={formatWeekdayAndDate(date)}
      onBack={navigation.goBack}
      footer={
        isEditable && (
          <Button
            variant="secondary"
            label={t(date === today ? 'today.pastDay.backToToday' : 'diary.day.correct')}
            onPress={openEditableDay}
          />
        )
      }
    >
      <DayOverview date={date} onChangeDate={(nextDate) => navigation.setParams({ date: nextDate })} />
      <NoteCard date={date} text={noteText} />
      <DayGoals key={date} date={date} isReadOnly emptyState={<NothingPlannedState />} />
      {!isEditable && <Notice icon="lock-closed" message={t('errors.outsideEditWindow')} />}
    </Screen>
  );
}
