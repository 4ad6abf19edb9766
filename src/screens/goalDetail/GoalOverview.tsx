import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FocalCard, FocalCardTitle } from '../../components/FocalCard';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { getTimestampDate } from '../../domain/calendar/dates';
import { getCompletionRate, type GoalCompletion } from '../../domain/progress/goalStatistics';
import type { Goal } from '../../domain/journal/schema';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { formatRate } from './formatRate';

export function GoalOverview({ goal, completion }: { goal: Goal; completion: GoalCompletion }): ReactNode {
  const { t } = useTranslation();
  const { categoryColors } = useTheme();
  const { formatHebrewDate } = useLocale();
  const category = useJournal((journal) => journal.categories.find(({ id }) => id === goal.categoryId));
  const { doneCount, scheduledCount } = completion;
  return (
    <FocalCard>
      <View style={styles.heading}>
        {category && (
          <View style={styles.category}>
            <Icon name={category.icon} size={15} tint={categoryColors[category.color]} />
            <AppText variant="overline" color="textSecondary" style={styles.text}>
              {category.name}
            </AppText>
          </View>
        )}
        <FocalCardTitle>
          {goal.deletedAt === null ? goal.title : t('today.removedGoal', { title: goal.title })}
        </FocalCardTitle>
      </View>
      {scheduledCount > 0 && (
        <View style={styles.rate}>
          <ProgressRing ratio={getCompletionRate(completion)} size={88} strokeWidth={8}>
            <AppText variant="number" maxFontSizeMultiplier={1.1}>
              {formatRate(t, completion)}
            </AppText>
          </ProgressRing>
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t('diary.goal.completion', { doneCount, count: scheduledCount })}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('diary.goal.since', { date: formatHebrewDate(getTimestampDate(goal.createdAt)) })}
            </AppText>
          </View>
        </View>
      )}
    </FocalCard>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  category: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  rate: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
