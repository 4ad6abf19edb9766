import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Legend } from '../../components/Legend';
import { WEEKDAYS } from '../../domain/calendar/dates';
import type { GoalDayStatus, GoalWeek } from '../../domain/progress/goalStatistics';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme/metrics';

const STATUS_ICONS = {
  done: { name: 'checkmark-circle', color: 'success' },
  missed: { name: 'ellipse-outline', color: 'outline' },
  open: { name: 'time-outline', color: 'accent' },
  unscheduled: { name: 'remove-outline', color: 'outline' },
} as const;

const STATUSES = Object.keys(STATUS_ICONS) as GoalDayStatus[];

function WeekRow({ week }: { week: GoalWeek }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatWeekday } = useLocale();
  const date = formatDayAndMonth(week.startDate);
  const dayLabels = WEEKDAYS.flatMap((weekday) => {
    const status = week.statuses[weekday];
    return status ? [`${formatWeekday(weekday, 'long')}: ${t(`diary.goal.status.${status}`)}`] : [];
  });
  const label = [t('diary.goal.weekOf', { date }), ...dayLabels].join(', ');
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.date}>
        {date}
      </AppText>
      {WEEKDAYS.map((weekday) => {
        const status = week.statuses[weekday];
        return (
          <View key={weekday} style={styles.cell}>
            {status && <Icon {...STATUS_ICONS[status]} size={status === 'unscheduled' ? 14 : 25} />}
          </View>
        );
      })}
    </View>
  );
}

export function RecentWeeks({ weeks }: { weeks: GoalWeek[] }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useLocale();
  const shownStatuses = STATUSES.filter((status) => weeks.some((week) => week.statuses.includes(status)));
  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        {t('diary.goal.recentWeeks')}
      </AppText>
      <View style={styles.weeks}>
        <View aria-hidden style={styles.row}>
          <View style={styles.date} />
          {WEEKDAYS.map((weekday) => (
            <View key={weekday} style={styles.cell}>
              <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
                {formatWeekday(weekday, 'narrow')}
              </AppText>
            </View>
          ))}
        </View>
        {weeks.map((week) => (
          <WeekRow key={week.startDate} week={week} />
        ))}
      </View>
      <Legend
        items={shownStatuses.map((status) => ({
          mark: <Icon {...STATUS_ICONS[status]} size={16} />,
          label: t(`diary.goal.status.${status}`),
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  weeks: { gap: spacing.xs },
  row: { minHeight: 27, flexDirection: 'row', alignItems: 'center' },
  date: { width: '30%' },
  cell: { width: '10%', alignItems: 'center' },
});
