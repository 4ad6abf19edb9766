import { useScrollToTop } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { listAchievementStatuses } from '../../domain/progress/achievements';
import { getTotalPoints } from '../../domain/progress/points';
import { getPointsTrend, listCategoryPoints } from '../../domain/progress/recentPoints';
import { listLiveRows } from '../../domain/journal/rows';
import { getStreaks } from '../../domain/progress/streaks';
import { useScrollRef } from '../../hooks/useScrollRef';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AddGoalButton, BrowseLibraryButton } from '../today/AddGoalButtons';
import { AchievementGrid } from './AchievementGrid';
import { CategoryBreakdown } from './CategoryBreakdown';
import { PointsCard } from './PointsCard';
import { TotalTiles } from './TotalTiles';
import { useJournalWhileFocused } from '../../hooks/useJournalWhileFocused';

function NoProgressState({ hasGoals }: { hasGoals: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState icon="stats-chart" title={t('progress.empty.title')} message={t('progress.empty.message')}>
      {hasGoals ? (
        <Button
          label={t('progress.empty.openToday')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
        />
      ) : (
        <>
          <AddGoalButton />
          <BrowseLibraryButton />
        </>
      )}
    </EmptyState>
  );
}

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const journal = useJournalWhileFocused();
  const scrollRef = useScrollRef();
  useScrollToTop(scrollRef);
  const totalPoints = getTotalPoints(journal);

  return (
    <Screen
      title={t('progress.title')}
      scrollRef={scrollRef}
      actions={
        <IconButton
          icon="calendar-outline"
          label={t('progress.history')}
          onPress={() => navigation.navigate('History')}
        />
      }
    >
      {totalPoints === 0 ? (
        <NoProgressState hasGoals={listLiveRows(journal.goals).length > 0} />
      ) : (
        <>
          <TotalTiles streaks={getStreaks(journal, today)} totalPoints={totalPoints} />
          <PointsCard trend={getPointsTrend(journal, today)} />
        </>
      )}
      <AchievementGrid statuses={listAchievementStatuses(journal, today)} />
      <CategoryBreakdown rows={listCategoryPoints(journal, today)} />
    </Screen>
  );
}
