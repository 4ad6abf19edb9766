import { useScrollToTop } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { getDayProgress } from '../../domain/goals/goalVisibility';
import { listLiveRows } from '../../domain/journal/rows';
import { useJournal } from '../../hooks/useJournal';
import { useScrollRef } from '../../hooks/useScrollRef';
import { useDayPart, useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BackupReminderCard } from '../backup/BackupReminderCard';
import { FocusCard } from '../focus/FocusCard';
import { GoalDraftNotice } from '../goalEditor/GoalDraftNotice';
import { InspirationCard } from '../inspiration/InspirationCard';
import { ReflectionCard } from '../reflection/ReflectionCard';
import { RestDayCard } from '../restDays/RestDayCard';
import { SosButton } from '../sos/SosButton';
import { AddGoalButton, BrowseLibraryButton } from './AddGoalButtons';
import { DayGoals } from './DayGoals';
import { DayStrip } from './DayStrip';
import { DaySummary } from './DaySummary';
import { AllGoalsInactiveState, NoGoalsState, NothingPlannedState } from './EmptyDayStates';

function CompactTitle(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { doneCount, goalCount } = useJournal((journal) => getDayProgress(journal, today));
  return `${t('common.today')} · ${doneCount}/${goalCount}`;
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const dayPart = useDayPart();
  const hasGoals = useJournal((journal) => listLiveRows(journal.goals).length > 0);
  const hasActiveGoals = useJournal((journal) => listLiveRows(journal.goals).some((goal) => goal.active));
  const scrollRef = useScrollRef();
  useScrollToTop(scrollRef);

  return (
    <Screen
      title={t(`today.greeting.${dayPart}`)}
      compactTitle={<CompactTitle />}
      scrollRef={scrollRef}
      actions={
        <>
          {hasGoals && (
            <IconButton
              icon="share-outline"
              label={t('today.shareDay')}
              onPress={() => navigation.navigate('Share', { subject: 'day', date: today })}
            />
          )}
          <SosButton />
        </>
      }
    >
      <GoalDraftNotice />
      <DaySummary date={today} />
      <RestDayCard />
      {hasGoals && <FocusCard />}
      <DayGoals
        date={today}
        emptyState={hasGoals && (hasActiveGoals ? <NothingPlannedState /> : <AllGoalsInactiveState />)}
      />
      {!hasGoals && <NoGoalsState />}
      {!hasGoals && <FocusCard />}
      <DayStrip selectedDate={today} onSelect={(date) => navigation.navigate('PastDay', { date })} />
      {hasGoals && (
        <ButtonRow>
          <AddGoalButton />
          <BrowseLibraryButton />
        </ButtonRow>
      )}
      <ReflectionCard date={today} />
      <InspirationCard />
      <BackupReminderCard />
      <Button variant="plain" icon="list" label={t('categories.title')} onPress={() => navigation.navigate('Goals')} />
    </Screen>
  );
}
