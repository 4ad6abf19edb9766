import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StatTile, StatTileRow } from '../../components/StatTile';
import { getTimestampDate } from '../../domain/calendar/dates';
import { getGoalStatistics } from '../../domain/progress/goalStatistics';
import type { Goal } from '../../domain/journal/schema';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useJournalWhileFocused } from '../../hooks/useJournalWhileFocused';
import { GoalOverview } from './GoalOverview';
import { RecentWeeks } from './RecentWeeks';
import { WeekdayPattern } from './WeekdayPattern';

function GoalStateNotice({ goal: { active, deletedAt } }: { goal: Goal }): ReactNode {
  const { t } = useTranslation();
  const { formatHebrewDate } = useLocale();
  if (deletedAt === null) return !active && <Notice icon="pause-circle" message={t('diary.goal.paused')} />;
  const date = formatHebrewDate(getTimestampDate(deletedAt));
  return <Notice icon="archive" message={t('diary.goal.removed', { date })} />;
}

function GoalDetail({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const journal = useJournalWhileFocused();
  const statistics = useMemo(() => getGoalStatistics(journal, goal, today), [journal, goal, today]);
  const { current, best } = statistics.streaks;
  return (
    <>
      <GoalOverview goal={goal} completion={statistics} />
      <GoalStateNotice goal={goal} />
      {statistics.scheduledCount === 0 ? (
        <EmptyState icon="stats-chart" title={t('diary.goal.emptyTitle')} message={t('diary.goal.emptyMessage')} />
      ) : (
        <>
          <StatTileRow>
            {goal.deletedAt === null && (
              <StatTile icon="flame" iconColor="streak" value={current} label={t('progress.currentStreak')} />
            )}
            <StatTile icon="trophy" iconColor="pointsText" value={best} label={t('progress.bestStreak')} />
          </StatTileRow>
          <WeekdayPattern weekdays={statistics.weekdays} />
          <RecentWeeks weeks={statistics.recentWeeks} />
        </>
      )}
    </>
  );
}

export function GoalDetailScreen({ navigation, route }: ScreenProps<'GoalDetail'>): ReactNode {
  const { t } = useTranslation();
  const goal = useJournal((journal) => journal.goals.find(({ id }) => id === route.params.goalId));
  return (
    <Screen title={t('diary.goal.title')} onBack={navigation.goBack}>
      {goal ? (
        <GoalDetail goal={goal} />
      ) : (
        <EmptyState icon="search" title={t('diary.goal.notFoundTitle')} message={t('errors.notFound')} />
      )}
    </Screen>
  );
}
