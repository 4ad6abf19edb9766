import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MonthGrid } from '../../components/MonthGrid';
import type { DateKey } from '../../domain/calendar/dates';
import { listFocusDoneDates } from '../../domain/focus/focusDays';
import type { MonthlyFocus } from '../../domain/journal/schema';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { radius } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

export function FocusCalendar({ focus }: { focus: MonthlyFocus }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumeral, formatWeekdayAndDate } = useLocale();
  const today = useToday();
  const doneDates = useJournal((journal) => listFocusDoneDates(journal, focus));

  function renderDay(date: DateKey, dayOfMonth: number): ReactNode {
    const isDone = doneDates.includes(date);
    const dateLabel = formatWeekdayAndDate(date);
    return (
      <View
        accessible
        role="img"
        aria-label={isDone ? t('focus.doneDay', { date: dateLabel }) : dateLabel}
        style={[styles.frame, date === today && styles.today]}
      >
        <View style={[styles.day, date <= today && styles.elapsed, isDone && styles.done]}>
          {isDone ? (
            <Icon name="checkmark" size={18} color="onAccent" />
          ) : (
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {formatNumeral(dayOfMonth)}
            </AppText>
          )}
        </View>
      </View>
    );
  }

  return <MonthGrid month={focus} renderDay={renderDay} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    maxWidth: 42,
    maxHeight: 42,
    aspectRatio: 1,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  elapsed: { backgroundColor: colors.cardMuted },
  done: { backgroundColor: colors.success },
}));
