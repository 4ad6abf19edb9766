import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { OccasionIcon } from '../../components/OccasionIcon';
import { Section } from '../../components/Section';
import { toHebrewDate } from '../../domain/calendar/hebrewCalendar';
import { listOccasionPeriods, type HistoryDay, type OccasionPeriod } from '../../domain/history/history';
import { useLocale } from '../../hooks/useLocale';
import { formatOccasion } from '../../locales/formatOccasion';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';

function OccasionRow({ occasion, startDate, endDate }: OccasionPeriod): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const rangeStart = startDate === endDate ? '' : `${locale.formatNumeral(toHebrewDate(startDate).day)}–`;
  return (
    <View accessible style={styles.row}>
      <OccasionIcon kind={occasion.kind} size={16} />
      <View style={styles.text}>
        <AppText variant="label">{formatOccasion(t, locale, occasion)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {rangeStart + locale.formatDayAndMonth(endDate)}
        </AppText>
      </View>
    </View>
  );
}

/** Names the Shabbatot and festivals that the calendar marks. */
export function OccasionList({ days }: { days: HistoryDay[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.restDays')}>
      <ListCard>
        {listOccasionPeriods(days).map((period) => (
          <OccasionRow key={period.startDate + period.occasion.kind} {...period} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
