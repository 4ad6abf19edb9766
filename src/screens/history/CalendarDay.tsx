import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Legend } from '../../components/Legend';
import { OccasionIcon } from '../../components/OccasionIcon';
import { ProgressRing } from '../../components/ProgressRing';
import { Touchable } from '../../components/Touchable';
import { getCompletionRatio } from '../../domain/goals/goalVisibility';
import type { HistoryDay } from '../../domain/history/history';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { formatOccasion } from '../../locales/formatOccasion';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radius } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';

const DAY_MARK_SIZE = 33;
const BADGE_SIZE = 10;
const LEGEND_MARK_SIZE = 14;

/** A full day is a disc, a partial day is an arc, and an empty day has no mark. */
function CompletionMark({ ratio, size, children }: PropsWithChildren<{ ratio: number; size: number }>): ReactNode {
  const styles = useStyles();
  if (ratio > 0 && ratio < 1) {
    return (
      <ProgressRing ratio={ratio} size={size} strokeWidth={2.5}>
        {children}
      </ProgressRing>
    );
  }
  return <View style={[styles.mark, { width: size, height: size }, ratio === 1 && styles.fullMark]}>{children}</View>;
}

function NoteBadge({ size }: { size: number }): ReactNode {
  return <Icon name="document-text" size={size} tint={useTheme().categoryColors.purple} />;
}

export function CalendarDay({ day, dayOfMonth }: { day: HistoryDay; dayOfMonth: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const locale = useLocale();
  const today = useToday();
  const { date, doneCount, goalCount, occasions } = day;
  const isFuture = date > today;
  const ratio = getCompletionRatio(day);
  const badgeKind = occasions.find(({ kind }) => kind === 'holiday' || kind === 'roshChodesh')?.kind;
  const label = [
    date === today && t('common.today'),
    locale.formatWeekdayAndDate(date),
    ...occasions.map((occasion) => formatOccasion(t, locale, occasion)),
    !isFuture && goalCount > 0 && t('common.doneOfTotal', { doneCount, goalCount }),
    day.hasNote && t('diary.reflection.title'),
  ]
    .filter(Boolean)
    .join(', ');
  const plainColor = isFuture ? 'textSecondary' : 'textPrimary';
  const tile = (
    <View style={[styles.tile, day.isRestDay && styles.restDay, date === today && styles.today]}>
      <CompletionMark ratio={ratio} size={DAY_MARK_SIZE}>
        <AppText
          variant={isFuture ? 'caption' : 'captionStrong'}
          color={ratio === 1 ? 'onAccent' : plainColor}
          maxFontSizeMultiplier={1.2}
        >
          {locale.formatNumeral(dayOfMonth)}
        </AppText>
      </CompletionMark>
      <View style={styles.badges}>
        {badgeKind && <OccasionIcon kind={badgeKind} size={BADGE_SIZE} />}
        {day.hasNote && <NoteBadge size={BADGE_SIZE} />}
      </View>
    </View>
  );
  return isFuture ? (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {tile}
    </View>
  ) : (
    <Touchable aria-label={label} onPress={() => navigation.navigate('HistoryDay', { date })} style={styles.cell}>
      {tile}
    </Touchable>
  );
}

export function CalendarLegend(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Legend
      items={[
        { mark: <CompletionMark ratio={1} size={LEGEND_MARK_SIZE} />, label: t('diary.legend.full') },
        { mark: <CompletionMark ratio={0.6} size={LEGEND_MARK_SIZE} />, label: t('diary.legend.partial') },
        { mark: <NoteBadge size={LEGEND_MARK_SIZE} />, label: t('diary.reflection.title') },
        { mark: <OccasionIcon kind="holiday" size={LEGEND_MARK_SIZE} />, label: t('diary.legend.holiday') },
        { mark: <OccasionIcon kind="roshChodesh" size={LEGEND_MARK_SIZE} />, label: t('calendar.roshChodesh') },
        { mark: <View style={[styles.swatch, styles.restDay]} />, label: t('diary.legend.restDay') },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { width: '100%', alignItems: 'center' },
  tile: {
    width: '96%',
    maxWidth: 56,
    alignItems: 'center',
    paddingTop: 3,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  restDay: { backgroundColor: colors.pointsContainer },
  today: { borderColor: colors.accent },
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  fullMark: { backgroundColor: colors.success },
  badges: { height: BADGE_SIZE + 3, flexDirection: 'row', alignItems: 'center', gap: 2 },
  swatch: { width: 16, height: 16, borderRadius: 5, borderWidth: 1, borderColor: colors.pointsFill },
}));
