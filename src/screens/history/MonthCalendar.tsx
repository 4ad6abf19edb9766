import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MonthGrid } from '../../components/MonthGrid';
import { Touchable } from '../../components/Touchable';
import { WeekCard } from '../../components/WeekCard';
import { compareMonths, getNextMonth, getPreviousMonth, type HebrewMonth } from '../../domain/calendar/hebrewCalendar';
import type { HistoryDay, MonthRange } from '../../domain/history/history';
import { useLocale } from '../../hooks/useLocale';
import { useOverlays } from '../../hooks/useOverlays';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { CalendarDay, CalendarLegend } from './CalendarDay';
import { MonthPickerSheet } from './MonthPickerSheet';
import { Stepper } from './Stepper';

interface MonthCalendarProps {
  month: HebrewMonth;
  range: MonthRange;
  days: HistoryDay[];
  onChangeMonth(month: HebrewMonth): void;
}

export function MonthCalendar({ month, range, days, onChangeMonth }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonthAndYear } = useLocale();
  const { openOverlay } = useOverlays();

  async function chooseMonth(): Promise<void> {
    const chosenMonth = await openOverlay<HebrewMonth>((close) => (
      <MonthPickerSheet range={range} selectedMonth={month} onSelect={close} />
    ));
    if (chosenMonth) onChangeMonth(chosenMonth);
  }

  function renderDay(_date: string, dayOfMonth: number): ReactNode {
    const day = days[dayOfMonth - 1];
    return day && <CalendarDay day={day} dayOfMonth={dayOfMonth} />;
  }

  return (
    <WeekCard>
      <View style={styles.stepper}>
        <Stepper
          unit="month"
          hasPrevious={compareMonths(month, range.firstMonth) > 0}
          hasNext={compareMonths(month, range.lastMonth) < 0}
          onStep={(step) => onChangeMonth(step < 0 ? getPreviousMonth(month) : getNextMonth(month))}
        >
          <Touchable
            aria-label={formatMonthAndYear(month)}
            accessibilityHint={t('diary.month.choose')}
            onPress={chooseMonth}
            style={styles.monthButton}
          >
            <AppText variant="cardTitle" align="center" style={styles.monthName}>
              {formatMonthAndYear(month)}
            </AppText>
            <Icon name="chevron-down" size={16} color="accent" />
          </Touchable>
        </Stepper>
      </View>
      <MonthGrid month={month} renderDay={renderDay} />
      <View style={styles.legend}>
        <CalendarLegend />
      </View>
    </WeekCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { paddingHorizontal: spacing.sm },
  monthButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  monthName: { flexShrink: 1 },
  legend: {
    marginHorizontal: spacing.sm,
    padding: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
