import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { WEEKDAYS, type Weekday } from '../../domain/calendar/dates';
import { findSteadiestWeekday, getCompletionRate, type GoalCompletion } from '../../domain/progress/goalStatistics';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { formatRate } from './formatRate';

const BAR_HEIGHT = 72;

interface WeekdayBarProps {
  weekday: Weekday;
  completion: GoalCompletion;
  isSteadiest: boolean;
}

function WeekdayBar({ weekday, completion, isSteadiest }: WeekdayBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekday } = useLocale();
  const rate = completion.scheduledCount > 0 ? formatRate(t, completion) : undefined;
  const label = `${formatWeekday(weekday, 'long')}, ${rate ?? t('diary.goal.status.unscheduled')}`;
  const height = getCompletionRate(completion) * BAR_HEIGHT;
  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1} style={styles.rate}>
        {rate ?? '–'}
      </AppText>
      <View style={[styles.track, rate === undefined && styles.unscheduled]}>
        <View style={[styles.bar, isSteadiest && styles.steadiest, { height }]} />
      </View>
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
        {formatWeekday(weekday, 'narrow')}
      </AppText>
    </View>
  );
}

/** `weekdays` is indexed by weekday. */
export function WeekdayPattern({ weekdays }: { weekdays: GoalCompletion[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekday } = useLocale();
  const steadiestWeekday = findSteadiestWeekday(weekdays);
  return (
    <Card>
      <View>
        <AppText role="heading" variant="cardTitle">
          {t('diary.goal.weekdays')}
        </AppText>
        {steadiestWeekday !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {t('diary.goal.steadiestDay', { day: formatWeekday(steadiestWeekday, 'long') })}
          </AppText>
        )}
      </View>
      <View style={styles.chart}>
        {WEEKDAYS.map((weekday) => {
          const completion = weekdays[weekday];
          const isSteadiest = weekday === steadiestWeekday;
          return completion && <WeekdayBar key={weekday} {...{ weekday, completion, isSteadiest }} />;
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  rate: { fontSize: 12 },
  track: {
    width: 22,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: spacing.sm,
    backgroundColor: colors.cardMuted,
  },
  unscheduled: { opacity: 0.4 },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.accent },
  steadiest: { backgroundColor: colors.pointsFill },
}));
