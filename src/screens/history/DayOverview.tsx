import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { OccasionIcon } from '../../components/OccasionIcon';
import { ProgressRing } from '../../components/ProgressRing';
import { addDays, type DateKey } from '../../domain/calendar/dates';
import { getCompletionRatio, getDayProgress } from '../../domain/goals/goalVisibility';
import { findHistoryStartDate } from '../../domain/history/history';
import { listOccasions } from '../../domain/calendar/occasions';
import { getDayPoints } from '../../domain/progress/points';
import { useJournal, useSetting } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { formatOccasion } from '../../locales/formatOccasion';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { Stepper } from './Stepper';

function DayResult({ date }: { date: DateKey }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useJournal((journal) => getDayProgress(journal, date));
  const points = useJournal((journal) => getDayPoints(journal, date));
  if (progress.goalCount === 0) return null;
  return (
    <View style={styles.result}>
      <ProgressRing ratio={getCompletionRatio(progress)} size={56} strokeWidth={5}>
        <Icon name="sparkles" size={22} color="pointsText" />
      </ProgressRing>
      <View style={styles.text}>
        <AppText variant="number">{t('common.pointCount', { count: points })}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('common.doneOfTotal', { ...progress })}
        </AppText>
      </View>
    </View>
  );
}

/** A day's two dates, its occasions and its result, with steps to the adjacent days. */
export function DayOverview({ date, onChangeDate }: { date: DateKey; onChangeDate(date: DateKey): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const today = useToday();
  const startDate = useJournal(findHistoryStartDate) ?? today;
  const occasions = listOccasions(date, useSetting('region'));
  return (
    <Card style={styles.card}>
      <Stepper
        unit="day"
        hasPrevious={date > startDate}
        hasNext={date < today}
        onStep={(step) => onChangeDate(addDays(date, step))}
      >
        <AppText variant="cardTitle" align="center">
          {locale.formatHebrewDate(date)}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {locale.formatCivilDate(date)}
        </AppText>
      </Stepper>
      {occasions.length > 0 && (
        <View style={styles.occasions}>
          {occasions.map((occasion) => (
            <View key={occasion.kind} style={styles.occasion}>
              <OccasionIcon kind={occasion.kind} size={13} />
              <AppText variant="captionStrong" style={styles.text}>
                {formatOccasion(t, locale, occasion)}
              </AppText>
            </View>
          ))}
        </View>
      )}
      <DayResult date={date} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.md },
  occasions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  occasion: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.row,
    backgroundColor: colors.pointsContainer,
  },
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  text: { flexShrink: 1 },
}));
