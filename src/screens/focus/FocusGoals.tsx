import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { usePagedItems } from '../../components/usePagedItems';
import { getMonthResult } from '../../domain/focus/monthReview';
import type { HebrewMonth } from '../../domain/calendar/hebrewCalendar';
import type { Goal, MonthlyFocus } from '../../domain/journal/schema';
import { useJournal } from '../../hooks/useJournal';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BrowseLibraryButton } from '../today/AddGoalButtons';

function FocusGoalRow({ goal, month }: { goal: Goal; month: HebrewMonth }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { doneCount, scheduledCount } = useJournal((journal) => getMonthResult(journal, goal, month, today));

  function describeResult(): string {
    if (!goal.active) return t('focus.goals.inactive');
    if (scheduledCount === 0) return t('focus.goals.notStarted');
    return t('focus.daysDone', { doneCount, count: scheduledCount });
  }

  return (
    <ListRow
      title={goal.title}
      subtitle={describeResult()}
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
    />
  );
}

function AddFocusGoalButton({ categoryId, variant }: { categoryId: string; variant?: ButtonVariant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant={variant}
      icon="add"
      label={t('today.addGoal')}
      onPress={() => navigation.navigate('GoalEditor', { categoryId })}
    />
  );
}

export function NoFocusGoalsState({ categoryId }: { categoryId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="footsteps" title={t('focus.goals.emptyTitle')} message={t('focus.goals.emptyMessage')}>
      <AddFocusGoalButton categoryId={categoryId} />
      <BrowseLibraryButton />
    </EmptyState>
  );
}

export function FocusGoals({ focus, goals }: { focus: MonthlyFocus; goals: Goal[] }): ReactNode {
  const { t } = useTranslation();
  const { visibleItems, showMoreButton } = usePagedItems(goals);
  return (
    <Section title={t('focus.goals.title')}>
      <ListCard>
        {visibleItems.map((goal) => (
          <FocusGoalRow key={goal.id} goal={goal} month={focus} />
        ))}
        {showMoreButton}
        <AddFocusGoalButton categoryId={focus.categoryId} variant="plain" />
      </ListCard>
    </Section>
  );
}
