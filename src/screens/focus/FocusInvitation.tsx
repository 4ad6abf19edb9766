import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '../../components/InfoCard';
import { Notice } from '../../components/Notice';
import { FOCUS_TARGET_DAY_COUNT } from '../../content/achievements';
import { findFocusArea, getFocusProgress } from '../../domain/focus/monthlyFocus';
import { getPreviousMonth, type HebrewMonth } from '../../domain/calendar/hebrewCalendar';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';

function PreviousResult({ month }: { month: HebrewMonth }): ReactNode {
  const { t } = useTranslation();
  const { formatMonthName } = useLocale();
  const today = useToday();
  const result = useJournal((journal) => {
    const area = findFocusArea(journal, month);
    return area && { name: area.category.name, ...getFocusProgress(journal, area.focus, today) };
  });
  if (!result) return null;
  const isComplete = result.missingCount === 0;
  const days = t('focus.daysDone', { doneCount: result.doneCount, count: result.elapsedCount });
  return (
    <Notice
      tone={isComplete ? 'success' : 'info'}
      icon={isComplete ? 'checkmark-circle' : 'footsteps'}
      title={t('focus.cardTitle', { month: formatMonthName(month), category: result.name })}
      message={`${days} · ${isComplete ? t('focus.completed') : t('focus.freshStart')}`}
    />
  );
}

/** Shown while `month` has no active focus. */
export function FocusInvitation({ month }: { month: HebrewMonth }): ReactNode {
  const { t } = useTranslation();
  const { formatMonthName } = useLocale();
  const deletedName = useJournal((journal) => findFocusArea(journal, month)?.category.name);
  return (
    <InfoCard
      icon="compass"
      color="blue"
      title={t('focus.invitation', { month: formatMonthName(month) })}
      message={t('focus.explanation', { target: FOCUS_TARGET_DAY_COUNT })}
    >
      {deletedName ? (
        <Notice tone="warning" icon="information-circle" message={t('focus.categoryDeleted', { name: deletedName })} />
      ) : (
        <PreviousResult month={getPreviousMonth(month)} />
      )}
    </InfoCard>
  );
}
