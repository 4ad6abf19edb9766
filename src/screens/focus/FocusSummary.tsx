import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FocalCard, FocalCardTitle } from '../../components/FocalCard';
import { ProgressBar } from '../../components/ProgressBar';
import { getFocusProgress, type FocusArea, type FocusProgress } from '../../domain/focus/monthlyFocus';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { FocusNote } from './FocusNote';
import { FocusRing } from './FocusRing';

function describeTarget(t: TFunction, { missingCount, isReachable }: FocusProgress): string {
  if (missingCount === 0) return t('focus.target.complete');
  return isReachable ? t('focus.target.missing', { count: missingCount }) : t('focus.target.unreachable');
}

export function FocusSummary({ focus, category }: FocusArea): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonthAndYear } = useLocale();
  const today = useToday();
  const progress = useJournal((journal) => getFocusProgress(journal, focus, today));
  const isComplete = progress.missingCount === 0;
  return (
    <FocalCard tint={isComplete ? 'successContainer' : 'accentContainer'}>
      <View style={styles.heading}>
        <FocusRing ratio={progress.ratio} size={68} />
        <View style={styles.headingText}>
          <AppText variant="overline" color="textSecondary">
            {formatMonthAndYear(focus)}
          </AppText>
          <FocalCardTitle>{category.name}</FocalCardTitle>
          <AppText variant="caption" color="textSecondary">
            {t('focus.daysSoFar', { doneCount: progress.doneCount, count: progress.elapsedCount })}
          </AppText>
        </View>
      </View>
      <FocusNote note={focus.note} />
      <View style={styles.target}>
        <ProgressBar ratio={progress.ratio} tint={isComplete ? colors.success : undefined} />
        <AppText variant={isComplete ? 'captionStrong' : 'caption'} color={isComplete ? 'success' : 'textSecondary'}>
          {describeTarget(t, progress)}
        </AppText>
      </View>
    </FocalCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  headingText: { flex: 1, gap: 2 },
  target: { gap: spacing.sm },
});
