import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { findActiveFocusArea, findFocusArea, getFocusProgress } from '../../domain/focus/monthlyFocus';
import { getHebrewMonth, getPreviousMonth } from '../../domain/calendar/hebrewCalendar';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FocusRing } from './FocusRing';

const RING_SIZE = 42;

/** Shows this month's focus. Without one, it invites a choice and recalls the previous month's. */
export function FocusCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMonthName } = useLocale();
  const today = useToday();
  const month = getHebrewMonth(today);
  const previousMonth = getPreviousMonth(month);
  const summary = useJournal((journal) => {
    const activeArea = findActiveFocusArea(journal, month);
    const area = activeArea ?? findFocusArea(journal, previousMonth);
    if (!area) return null;
    return { isActive: area === activeArea, name: area.category.name, ...getFocusProgress(journal, area.focus, today) };
  });

  function describeProgress(): string {
    if (!summary) return t('focus.tagline');
    const counts = { doneCount: summary.doneCount, count: summary.elapsedCount };
    if (summary.isActive) return t('focus.daysSoFar', counts);
    return `${formatMonthName(previousMonth)} · ${summary.name} · ${t('focus.daysDone', counts)}`;
  }

  return (
    <ListCard>
      <ListRow
        leading={<FocusRing ratio={summary?.isActive ? summary.ratio : 0} size={RING_SIZE} />}
        title={
          summary?.isActive
            ? t('focus.cardTitle', { month: formatMonthName(month), category: summary.name })
            : t('focus.invitation', { month: formatMonthName(month) })
        }
        subtitle={describeProgress()}
        onPress={() => navigation.navigate('MonthlyFocus')}
      />
    </ListCard>
  );
}
