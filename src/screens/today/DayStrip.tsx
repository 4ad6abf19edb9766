import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/ProgressRing';
import { Touchable } from '../../components/Touchable';
import { getWeekday, type DateKey } from '../../domain/calendar/dates';
import { listEditableDates } from '../../domain/days/editWindow';
import { getCompletionRatio, getDayProgress } from '../../domain/goals/goalVisibility';
import { toHebrewDate } from '../../domain/calendar/hebrewCalendar';
import { getDayPoints } from '../../domain/progress/points';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

interface DayStripProps {
  selectedDate: DateKey;
  onSelect(date: DateKey): void;
}

function StripDay({ date, selectedDate, onSelect }: DayStripProps & { date: DateKey }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekday, formatNumeral, formatDayAndMonth } = useLocale();
  const isToday = useToday() === date;
  const { points, ...progress } = useJournal((journal) => ({
    ...getDayProgress(journal, date),
    points: getDayPoints(journal, date),
  }));
  const isSelected = date === selectedDate;
  const dayName = isToday ? t('common.today') : formatWeekday(getWeekday(date), 'short');
  return (
    <Touchable
      role="radio"
      aria-label={`${dayName}, ${formatDayAndMonth(date)}`}
      aria-checked={isSelected}
      accessibilityHint={`${t('common.doneOfTotal', progress)}, ${t('common.pointCount', { count: points })}`}
      onPress={() => !isSelected && onSelect(date)}
      style={[styles.day, isSelected && styles.selected]}
    >
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'accent' : 'textSecondary'}
        align="center"
      >
        {dayName}
      </AppText>
      <ProgressRing ratio={getCompletionRatio(progress)} size={42}>
        <AppText variant="label" maxFontSizeMultiplier={1.2}>
          {formatNumeral(toHebrewDate(date).day)}
        </AppText>
      </ProgressRing>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('today.shortPoints', { points })}
      </AppText>
    </Touchable>
  );
}

/** The days that can be edited: the three previous days and today. */
export function DayStrip(props: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card role="radiogroup" aria-label={t('today.strip')} style={styles.strip}>
      {listEditableDates(useToday()).map((date) => (
        <StripDay key={date} date={date} {...props} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 5, marginTop: spacing.xs },
  day: { flexGrow: 1, minWidth: '21%', alignItems: 'center', gap: spacing.xs, padding: 6, borderRadius: radius.row },
  selected: { backgroundColor: colors.accentContainer },
}));
