import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Goal } from '../../domain/journal/schema';
import { useLocale } from '../../hooks/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function GoalList({ title, goals }: { title: string; goals: Goal[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatWeekday } = useLocale();

  function describeGoal({ weekdays, points }: Goal): string {
    const days = weekdays.map((weekday) => formatWeekday(weekday, 'short')).join(', ') || t('goalEditor.everyDay');
    return `${days} · ${t('common.pointCount', { count: points })}`;
  }

  return (
    <Section title={title}>
      <ListCard>
        {goals.map((goal) => (
          <ListRow
            key={goal.id}
            title={goal.title}
            subtitle={describeGoal(goal)}
            onPress={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
