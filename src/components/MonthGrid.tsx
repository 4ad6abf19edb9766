import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getWeekday, WEEKDAYS, type DateKey } from '../domain/calendar/dates';
import { getFirstDateOfMonth, listDatesOfMonth, type HebrewMonth } from '../domain/calendar/hebrewCalendar';
import { useLocale } from '../hooks/useLocale';
import { spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';

interface MonthGridProps {
  month: HebrewMonth;
  renderDay(date: DateKey, dayOfMonth: number): ReactNode;
}

/** Lays out a Hebrew month in weeks from Sunday to Shabbat. */
export function MonthGrid({ month, renderDay }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const { formatWeekday } = useLocale();
  return (
    <View style={styles.grid}>
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} aria-hidden style={[styles.cell, styles.weekday]}>
          <AppText variant="captionStrong" color="textSecondary">
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        </View>
      ))}
      {WEEKDAYS.slice(0, getWeekday(getFirstDateOfMonth(month))).map((weekday) => (
        <View key={`blank-${weekday}`} style={styles.cell} />
      ))}
      {listDatesOfMonth(month).map((date, index) => (
        <View key={date} style={styles.cell}>
          {renderDay(date, index + 1)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { width: '14.28%', alignItems: 'center', justifyContent: 'center' },
  // In Hebrew, weekdays and days of the month are the same letters, so a line separates them.
  weekday: { paddingBottom: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
