import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getWeekday, type DateKey } from '../../domain/calendar/dates';
import { isEditableDate } from '../../domain/days/editWindow';
import { listGoalsCreatedAfter } from '../../domain/goals/goals';
import { listVisibleGoals } from '../../domain/goals/goalVisibility';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { useTryAction } from '../../hooks/useTryAction';
import type { ScreenProps } from '../../navigation/routes';
import { ReflectionCard } from '../reflection/ReflectionCard';
import { DayGoals } from './DayGoals';
import { DayStrip } from './DayStrip';
import { DaySummary } from './DaySummary';
import { NothingPlannedState } from './EmptyDayStates';

/** Offers to start the goals that were added after `date` from that day. */
function BackdateOffer({ date, laterGoalCount }: { date: DateKey; laterGoalCount: number }): ReactNode {
  const { t } = useTranslation();
  const { goals } = useStores();
  const tryAction = useTryAction();
  const isDayEmpty = useJournal((journal) => listVisibleGoals(journal, date).length === 0);
  const button = (
    <Button
      isCompact={!isDayEmpty}
      label={t('today.beforeGoals.start')}
      onPress={() => tryAction(() => goals.backdateGoals(date))}
    />
  );
  return isDayEmpty ? (
    <EmptyState icon="time" title={t('today.beforeGoals.title')} message={t('today.beforeGoals.message')}>
      {button}
    </EmptyState>
  ) : (
    <Notice icon="time" message={t('today.beforeGoals.laterCount', { count: laterGoalCount })}>
      {button}
    </Notice>
  );
}

export function PastDayScreen({ navigation, route }: ScreenProps<'PastDay'>): ReactNode {
  const { date, nextDates = [] } = route.params;
  const [nextDate, ...laterDates] = nextDates;
  const { t } = useTranslation();
  const { formatWeekday, formatWeekdayAndDate } = useLocale();
  const today = useToday();
  // Midnight can move the day out of the edit window while it is on screen.
  const isEditable = isEditableDate(date, today);
  const laterGoalCount = useJournal((journal) => (isEditable ? listGoalsCreatedAfter(journal.goals, date).length : 0));

  function selectDate(selectedDate: DateKey): void {
    if (selectedDate === today) navigation.popTo('Tabs', { screen: 'Today' });
    else navigation.setParams({ date: selectedDate, nextDates: [] });
  }

  return (
    <Screen
      key={date}
      title={formatWeekdayAndDate(date)}
      onBack={navigation.goBack}
      footer={
        nextDate ? (
          <Button
            label={t('today.pastDay.next', { day: formatWeekday(getWeekday(nextDate), 'long') })}
            endIcon="arrow-forward"
            onPress={() => navigation.setParams({ date: nextDate, nextDates: laterDates })}
          />
        ) : (
          <Button variant="secondary" label={t('today.pastDay.backToToday')} onPress={() => selectDate(today)} />
        )
      }
    >
      <Notice
        tone="warning"
        icon={isEditable ? 'time' : 'lock-closed'}
        title={isEditable ? t('today.pastDay.title') : t('errors.outsideEditWindow')}
      />
      <DaySummary date={date} />
      <DayGoals date={date} isReadOnly={!isEditable} emptyState={laterGoalCount === 0 && <NothingPlannedState />} />
      {laterGoalCount > 0 && <BackdateOffer date={date} laterGoalCount={laterGoalCount} />}
      <DayStrip selectedDate={date} onSelect={selectDate} />
      <ReflectionCard date={date} />
    </Screen>
  );
}
