import { LinearGradient } from 'expo-linear-gradient';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountingNumber } from '../../components/CountingNumber';
import { Icon, type IconName } from '../../components/Icon';
import type { DateKey } from '../../domain/calendar/dates';
import { getCompletionRatio, getDayProgress, type DayProgress } from '../../domain/goals/goalVisibility';
import { getDayPoints, getTotalPoints } from '../../domain/progress/points';
import { getStreaks } from '../../domain/progress/streaks';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { useTimedValue } from '../../hooks/useTimedValue';
import { useDayPart, useToday } from '../../hooks/useToday';
import type { ColorName } from '../../theme/colors';
import { durationMs, radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { SunArc } from './SunArc';

/** Below this width, measured at the default text size, the arc shrinks to leave each figure one line. */
const MIN_WIDTH_FOR_LARGE_ARC = 360;
const ARC_RADIUS = { large: 56, small: 38 };
// The browser preview rejects `direction` inside StyleSheet.create.
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

interface FigureProps {
  icon: IconName;
  iconColor: ColorName;
  value: number;
  label: string;
}

function Figure({ icon, iconColor, value, label }: FigureProps): ReactNode {
  const { formatNumber } = useLocale();
  return (
    <View accessible role="group" aria-label={`${formatNumber(value)} ${label}`} style={styles.figure}>
      <Icon name={icon} size={17} color={iconColor} />
      <View style={styles.figureText}>
        <CountingNumber variant="number" value={value} style={styles.figureValue} />
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </View>
    </View>
  );
}

function chooseEncouragement(t: TFunction, { doneCount, goalCount }: DayProgress): string {
  if (doneCount === 0) return t('today.encouragement.start');
  if (doneCount === goalCount) return t('today.encouragement.complete');
  return t('today.encouragement.remaining', { count: goalCount - doneCount });
}

export function DaySummary({ date }: { date: DateKey }): ReactNode {
  const { t } = useTranslation();
  const { sky, goldenLight } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isArcLarge = width / fontScale >= MIN_WIDTH_FOR_LARGE_ARC;
  const today = useToday();
  const dayPart = useDayPart();
  const { dayPoints, totalPoints, streak, ...progress } = useJournal((journal) => ({
    ...getDayProgress(journal, date),
    dayPoints: getDayPoints(journal, date),
    totalPoints: getTotalPoints(journal),
    streak: getStreaks(journal, today).current,
  }));
  const isToday = date === today;
  const ratio = getCompletionRatio(progress);
  const glow = useTimedValue(ratio, durationMs.fill);
  const glowStyle = useAnimatedStyle(() => ({ opacity: glow.get() }));

  return (
    <Card style={styles.card}>
      {isToday && (
        <LinearGradient colors={sky[dayPart]} style={[StyleSheet.absoluteFill, styles.sky]}>
          <Animated.View style={[StyleSheet.absoluteFill, glowStyle]}>
            <LinearGradient colors={goldenLight} style={StyleSheet.absoluteFill} />
          </Animated.View>
        </LinearGradient>
      )}
      <View style={styles.row}>
        <View accessible role="img" aria-label={t('common.doneOfTotal', progress)}>
          <SunArc ratio={ratio} radius={isArcLarge ? ARC_RADIUS.large : ARC_RADIUS.small}>
            <View style={[styles.count, LEFT_TO_RIGHT]}>
              <AppText
                variant={isArcLarge && progress.goalCount < 100 ? 'largeNumber' : 'number'}
                maxFontSizeMultiplier={1}
              >
                {progress.doneCount}
              </AppText>
              <AppText
                variant={isArcLarge ? 'bodyStrong' : 'captionStrong'}
                color="textSecondary"
                maxFontSizeMultiplier={1}
                style={styles.total}
              >
                {`/${progress.goalCount}`}
              </AppText>
            </View>
          </SunArc>
        </View>
        <View style={styles.figures}>
          <Figure
            icon="sparkles"
            iconColor="pointsText"
            value={dayPoints}
            label={isToday ? t('today.pointsToday') : t('today.pointsThatDay')}
          />
          <Figure icon="ribbon" iconColor="accent" value={totalPoints} label={t('today.pointsInTotal')} />
          <Figure icon="flame" iconColor="streak" value={streak} label={t('today.streak', { count: streak })} />
        </View>
      </View>
      {isToday && progress.goalCount > 0 && (
        <AppText variant="italic" color="textSecondary" align="center">
          {chooseEncouragement(t, progress)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 14 },
  sky: { borderRadius: radius.card - 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', gap: spacing.sm },
  count: { flexDirection: 'row', alignItems: 'baseline', marginBottom: spacing.xs },
  total: { writingDirection: 'ltr' },
  figures: { flexShrink: 1, gap: 3 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figureText: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  figureValue: { fontSize: 18, lineHeight: 24 },
});
