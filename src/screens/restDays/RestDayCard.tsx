import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/overlays/Sheet';
import { getWeekday, type DateKey } from '../../domain/calendar/dates';
import {
  findClosedRestDate,
  findStreakEndingRestDate,
  getEditDeadline,
  listEmptyRestDates,
} from '../../domain/days/emptyRestDays';
import { isYomTov } from '../../domain/calendar/hebrewCalendar';
import { useJournal, useSetting } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { useOverlays } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/metrics';
import { SkipRestDaysRow } from '../settings/SkipRestDaysRow';

function DeadlineMessage({ oldestDate }: { oldestDate: DateKey }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useLocale();
  const today = useToday();
  const closedDate = useJournal((journal) => findClosedRestDate(journal, today));
  const formatDay = (date: DateKey): string => formatWeekday(getWeekday(date), 'long');
  const deadline = t(`diary.restDays.deadline.${getEditDeadline(oldestDate, today)}`, { day: formatDay(oldestDate) });
  return (
    <AppText variant="caption" color="textSecondary">
      {closedDate ? `${t('diary.restDays.closed', { day: formatDay(closedDate) })} ${deadline}` : deadline}
    </AppText>
  );
}

function StreakSettingButton(): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useOverlays();
  if (useSetting('skipRestDaysInStreak')) return null;

  function openSheet(): void {
    void openOverlay((close) => (
      <Sheet title={t('settings.restDays')} footer={<Button label={t('common.done')} onPress={() => close()} />}>
        <AppText color="textSecondary">{t('diary.restDays.streakMessage')}</AppText>
        <SkipRestDaysRow leading={<IconTile icon="flame" color="orange" />} />
      </Sheet>
    ));
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label={t('diary.restDays.keepStreak')}
      onPress={openSheet}
      style={styles.button}
    />
  );
}

/**
 * Offers to fill in the empty days of a Shabbat or Yom Tov while they are in the edit window. When it had no goals
 * to fill in and ended a streak, offers only the streak setting.
 */
export function RestDayCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { updateSettings } = useStores().settings;
  const today = useToday();
  const region = useSetting('region');
  const dates = useJournal((journal) => listEmptyRestDates(journal, today));
  const [oldestDate, ...nextDates] = dates;
  const streakEndingDate = useJournal((journal) => findStreakEndingRestDate(journal, today));
  const latestDate = dates.at(-1) ?? streakEndingDate;
  if (latestDate === undefined) return null;
  const hasYomTov = [...dates, latestDate].some((date) => isYomTov(date, region));

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name="wine" size={18} color="pointsText" />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t(`diary.restDays.title.${hasYomTov ? 'yomTov' : 'shabbat'}`)}
        </AppText>
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.notNow')}
            onPress={() => updateSettings({ dismissedRestDate: latestDate })}
          />
        </View>
      </View>
      {oldestDate ? (
        <DeadlineMessage oldestDate={oldestDate} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('diary.restDayBrokeStreak')}
        </AppText>
      )}
      <View style={styles.buttons}>
        {oldestDate && (
          <Button
            isCompact
            label={t('diary.restDays.fillIn', { count: dates.length })}
            onPress={() => navigation.navigate('PastDay', { date: oldestDate, nextDates })}
            style={styles.button}
          />
        )}
        <StreakSettingButton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // The 44-point button takes no more room than its 22-point icon.
  dismiss: { marginVertical: -11, marginEnd: -11 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 6, marginHorizontal: -spacing.xs },
  button: { flexGrow: 1, maxWidth: '100%' },
});
