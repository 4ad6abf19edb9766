import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import type { PointsTrend } from '../../domain/progress/recentPoints';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme/metrics';
import { PointsChart } from './PointsChart';

/** Returns the words that follow the number of points. */
function describeTrend(t: TFunction, { points, previousPoints }: PointsTrend): string {
  const pointsLabel = t('progress.chart.unit', { count: points });
  if (previousPoints === 0) return pointsLabel;
  if (points === previousPoints) return t('progress.chart.same', { pointsLabel });
  const difference = Math.abs(points - previousPoints);
  return t(points > previousPoints ? 'progress.chart.more' : 'progress.chart.fewer', { pointsLabel, difference });
}

export function PointsCard({ trend }: { trend: PointsTrend }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="cardTitle">
        {t('progress.chart.title')}
      </AppText>
      {trend.points === 0 ? (
        <Notice icon="sunny" title={t('progress.chart.quietTitle')} message={t('progress.chart.quietMessage')} />
      ) : (
        <>
          <View accessible style={styles.summary}>
            <AppText variant="largeNumber">{formatNumber(trend.points)}</AppText>
            <AppText variant="caption" color="textSecondary" style={styles.comparison}>
              {describeTrend(t, trend)}
            </AppText>
          </View>
          <PointsChart days={trend.days} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
  comparison: { flex: 1, minWidth: 130 },
});
