import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Checkbox } from '../../components/Checkbox';
import { PointsBadge } from '../../components/PointsBadge';
import { Touchable } from '../../components/Touchable';
import type { DateKey } from '../../domain/calendar/dates';
import { getAwardedPoints } from '../../domain/days/entries';
import { getCompletionRatio, getDayProgress } from '../../domain/goals/goalVisibility';
import type { Goal } from '../../domain/journal/schema';
import { useJournal } from '../../hooks/useJournal';
import { useStores } from '../../hooks/useStores';
import { useTryAction } from '../../hooks/useTryAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

interface GoalRowProps {
  goal: Goal;
  date: DateKey;
  isReadOnly: boolean;
}

export const GoalRow = memo(function GoalRow({ goal, date, isReadOnly }: GoalRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const stores = useStores();
  const tryAction = useTryAction();
  const awardedPoints = useJournal((journal) => getAwardedPoints(journal, date).get(goal.id));
  const isDone = awardedPoints !== undefined;
  const isRemoved = goal.deletedAt !== null;
  const title = isRemoved ? t('today.removedGoal', { title: goal.title }) : goal.title;
  const points = awardedPoints ?? goal.points;

  function toggleGoal(): void {
    if (!tryAction(() => stores.goals.toggleGoal(date, goal.id))) return;
    const isDayComplete = getCompletionRatio(getDayProgress(stores.journal.getState().journal, date)) === 1;
    stores.services.haptics.play(isDone ? 'selection' : isDayComplete ? 'success' : 'impact');
  }

  function openEditor(): void {
    navigation.navigate('GoalEditor', { goalId: goal.id });
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={isDone}
      accessibilityHint={t('common.pointCount', { count: points })}
      accessibilityActions={isReadOnly || isRemoved ? [] : [{ name: 'edit', label: t('today.editGoal') }]}
      onAccessibilityAction={openEditor}
      disabled={isReadOnly || isRemoved}
      onPress={toggleGoal}
      onLongPress={openEditor}
      style={[styles.row, isDone && styles.done]}
    >
      <AppText
        variant={isRemoved ? 'body' : 'bodyStrong'}
        color={isRemoved ? 'textSecondary' : 'textPrimary'}
        style={styles.title}
      >
        {title}
      </AppText>
      <PointsBadge points={points} />
      <Checkbox isChecked={isDone} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
  },
  done: { backgroundColor: colors.successContainer },
  title: { flex: 1 },
}));
