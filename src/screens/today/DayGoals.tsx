import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import type { DateKey } from '../../domain/calendar/dates';
import { getAwardedPoints } from '../../domain/days/entries';
import { groupGoalsByCategory, listVisibleGoals } from '../../domain/goals/goalVisibility';
import type { Goal } from '../../domain/journal/schema';
import { useDeferredSections } from '../../hooks/useDeferredSections';
import { useJournal } from '../../hooks/useJournal';
import { useTheme } from '../../theme/ThemeContext';
import { FocusBadge } from '../focus/FocusBadge';
import { GoalRow } from './GoalRow';

function DoneCount({ goals, date }: { goals: Goal[]; date: DateKey }): ReactNode {
  const { t } = useTranslation();
  const doneCount = useJournal((journal) => {
    const awardedPoints = getAwardedPoints(journal, date);
    return goals.filter((goal) => awardedPoints.has(goal.id)).length;
  });
  return (
    <AppText
      role="img"
      aria-label={t('common.doneOfTotal', { doneCount, goalCount: goals.length })}
      variant="caption"
      color="textSecondary"
    >
      {`${doneCount}/${goals.length}`}
    </AppText>
  );
}

interface DayGoalsProps {
  date: DateKey;
  isReadOnly?: boolean;
  /** Shown when no goal is visible on `date`. */
  emptyState: ReactNode;
}

/** The goals of one day by category. A tick renders only its row and its section's count. */
export function DayGoals({ date, isReadOnly = false, emptyState }: DayGoalsProps): ReactNode {
  const { categoryColors } = useTheme();
  const visibleGoals = useJournal((journal) => listVisibleGoals(journal, date));
  const categories = useJournal((journal) => journal.categories);
  const sections = useDeferredSections(groupGoalsByCategory(visibleGoals, categories));
  if (visibleGoals.length === 0) return emptyState;
  return sections.map(({ category, goals }) => (
    <Section
      key={category.id}
      variant="section"
      title={category.name}
      leading={<Icon name={category.icon} tint={categoryColors[category.color]} />}
      badge={<FocusBadge categoryId={category.id} date={date} />}
      trailing={<DoneCount goals={visibleGoals.filter((goal) => goal.categoryId === category.id)} date={date} />}
    >
      <Card style={styles.card}>
        {goals.map((goal) => (
          <GoalRow key={goal.id} goal={goal} date={date} isReadOnly={isReadOnly} />
        ))}
      </Card>
    </Section>
  ));
}

const styles = StyleSheet.create({
  card: { padding: 5, gap: 2 },
});
