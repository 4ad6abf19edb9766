import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { getCompletionRatio } from '../../domain/goals/goalVisibility';
import type { SharedDay } from '../../domain/days/sharedDay';
import { useLocale } from '../../hooks/useLocale';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { SharedGoalList } from './SharedGoalList';

interface StatisticProps {
  icon: IconName;
  color: ColorName;
  value: number;
  unit: string;
}

function Statistic({ icon, color, value, unit }: StatisticProps): ReactNode {
  const { formatNumber } = useLocale();
  return (
    <View accessible style={styles.statistic}>
      <View style={styles.value}>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="number">{formatNumber(value)}</AppText>
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {unit}
      </AppText>
    </View>
  );
}

export function SharedDaySummary({ day }: { day: SharedDay }): ReactNode {
  const { t } = useTranslation();
  const { progress, points, streak } = day;
  const ratio = getCompletionRatio(progress);
  const completion = ratio === 0 ? 'empty' : ratio < 1 ? 'partial' : 'complete';
  return (
    <View style={styles.summary}>
      <View accessible role="img" aria-label={t('common.doneOfTotal', { ...progress })} style={styles.ring}>
        <ProgressRing ratio={ratio} size={140} strokeWidth={9}>
          <AppText variant={progress.goalCount < 100 ? 'largeNumber' : 'number'} maxFontSizeMultiplier={1}>
            {`${progress.doneCount}/${progress.goalCount}`}
          </AppText>
        </ProgressRing>
      </View>
      <AppText variant="title" align="center">
        {t(`share.day.${completion}`)}
      </AppText>
      <View style={styles.statistics}>
        <Statistic icon="sparkles" color="pointsText" value={points} unit={t('share.day.points', { count: points })} />
        {streak > 0 && (
          <Statistic icon="flame" color="streak" value={streak} unit={t('today.streak', { count: streak })} />
        )}
      </View>
      {day.sections.length > 0 && <SharedGoalList sections={day.sections} omittedGoalCount={day.omittedGoalCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  ring: { alignSelf: 'center' },
  statistics: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxxl },
  statistic: { flexShrink: 1, alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
