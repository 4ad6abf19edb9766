import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { DayPoints } from '../../domain/progress/recentPoints';
import { useLocale } from '../../hooks/useLocale';
import { useTimedValue } from '../../hooks/useTimedValue';
import { durationMs, radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
const AXIS_ALIGNMENTS = ['start', 'center', 'end'] as const;

function Bars({ days, selectedIndex }: { days: DayPoints[]; selectedIndex: number }): ReactNode {
  const styles = useStyles();
  const growth = useTimedValue(1, durationMs.fill, 0);
  const growthStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: ((1 - growth.get()) * PLOT_HEIGHT) / 2 }, { scaleY: growth.get() }],
  }));
  const maxPoints = Math.max(1, ...days.map(({ points }) => points));
  return (
    <Animated.View style={[styles.bars, growthStyle]}>
      {days.map(({ date, points }, index) => (
        <View key={date} style={[styles.column, index === selectedIndex && styles.selectedColumn]}>
          <View
            style={[
              styles.bar,
              points === 0 && styles.emptyBar,
              index === selectedIndex && styles.selectedBar,
              { height: Math.max((points / maxPoints) * PLOT_HEIGHT, MIN_BAR_HEIGHT) },
            ]}
          />
        </View>
      ))}
    </Animated.View>
  );
}

/** The bars are too narrow to be buttons, so the plot is one slider: tap, drag, or step with the arrows below it. */
export function PointsChart({ days }: { days: DayPoints[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { direction, formatDayAndMonth, formatWeekdayAndDate } = useLocale();
  const lastIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const [plotWidth, setPlotWidth] = useState(1);
  const selectedDay = days[selectedIndex];
  if (!selectedDay) return null;
  const dayLabel = formatWeekdayAndDate(selectedDay.date);
  const pointsLabel = t('common.pointCount', { count: selectedDay.points });
  const axisDays = days.filter((_, index) => index === 0 || index === days.length / 2);

  function selectIndex(index: number): void {
    setSelectedIndex(clamp(index, 0, lastIndex));
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    // locationX is measured from the left edge in both layout directions.
    const offset = direction === 'rtl' ? plotWidth - nativeEvent.locationX : nativeEvent.locationX;
    selectIndex(Math.floor((offset / plotWidth) * days.length));
  }

  return (
    <View style={styles.chart}>
      <View
        accessible
        // iOS has no mapping for role="slider".
        accessibilityRole="adjustable"
        aria-label={t('progress.chart.label')}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={`${dayLabel}: ${pointsLabel}`}
        accessibilityActions={[
          { name: 'increment', label: t('progress.chart.nextDay') },
          { name: 'decrement', label: t('progress.chart.previousDay') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedDay}
        onResponderMove={selectTouchedDay}
      >
        <Bars days={days} selectedIndex={selectedIndex} />
      </View>
      <View aria-hidden style={styles.axis}>
        {[...axisDays.map(({ date }) => formatDayAndMonth(date)), t('common.today')].map((label, index) => (
          <AppText
            key={label}
            variant="caption"
            color="textSecondary"
            align={AXIS_ALIGNMENTS[index]}
            style={styles.fill}
          >
            {label}
          </AppText>
        ))}
      </View>
      <View style={styles.readout}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('progress.chart.previousDay')}
          isDisabled={selectedIndex === 0}
          onPress={() => selectIndex(selectedIndex - 1)}
        />
        <View accessible style={styles.readoutText}>
          <AppText variant="caption" align="center">
            {dayLabel}
          </AppText>
          <AppText variant="label">{pointsLabel}</AppText>
        </View>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('progress.chart.nextDay')}
          isDisabled={selectedIndex === lastIndex}
          onPress={() => selectIndex(selectedIndex + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: 6 },
  // Without pointer events on the bars, locationX is relative to the plot.
  bars: { height: PLOT_HEIGHT, flexDirection: 'row', gap: 3, pointerEvents: 'none' },
  column: { flex: 1, justifyContent: 'flex-end', borderRadius: spacing.xs },
  selectedColumn: { backgroundColor: colors.pointsContainer },
  bar: { borderTopLeftRadius: spacing.xs, borderTopRightRadius: spacing.xs, backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.outline },
  selectedBar: { backgroundColor: colors.pointsFill },
  axis: { flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
  readout: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.tile, backgroundColor: colors.cardMuted },
  readoutText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
}));
