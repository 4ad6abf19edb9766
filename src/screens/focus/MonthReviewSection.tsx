import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { reviewMonth, type GoalResult } from '../../domain/focus/monthReview';
import type { HebrewMonth } from '../../domain/calendar/hebrewCalendar';
import { useLocale } from '../../hooks/useLocale';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';

const TILES = {
  steadiest: { icon: 'ribbon', color: 'green' },
  needsCare: { icon: 'leaf', color: 'gold' },
} as const;

interface MonthReviewSectionProps {
  month: HebrewMonth;
  onOpenGoal(goalId: string): void;
}

/** Renders nothing until the month has something to compare. */
export function MonthReviewSection({ month, onOpenGoal }: MonthReviewSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonthName } = useLocale();
  const today = useToday();
  const journal = useStore(useStores().journal, (state) => state.journal);
  const review = useMemo(() => reviewMonth(journal, month, today), [journal, month, today]);
  if (!review) return null;

  function renderRow(kind: keyof typeof TILES, { goal, doneCount, scheduledCount }: GoalResult): ReactNode {
    return (
      <ListRow
        leading={<IconTile {...TILES[kind]} />}
        title={goal.deletedAt ? t('today.removedGoal', { title: goal.title }) : goal.title}
        subtitle={`${t(`focus.review.${kind}`)} · ${t('focus.daysDone', { doneCount, count: scheduledCount })}`}
        onPress={goal.deletedAt ? undefined : () => onOpenGoal(goal.id)}
      />
    );
  }

  return (
    <Section title={t('focus.review.title', { month: formatMonthName(month) })}>
      <ListCard>
        {renderRow('steadiest', review.steadiest)}
        {review.needsCare && renderRow('needsCare', review.needsCare)}
      </ListCard>
    </Section>
  );
}
