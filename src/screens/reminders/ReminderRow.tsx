import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import type { Prayer, ReminderSetting } from '../../domain/journal/schema';
import { useStores } from '../../hooks/useStores';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { usePickTime } from './usePickTime';
import { useTimeFormat } from './useTimeFormat';

const PRAYER_TILES: Record<Prayer, ComponentProps<typeof IconTile>> = {
  shacharit: { icon: 'partly-sunny', color: 'orange' },
  mincha: { icon: 'sunny', color: 'gold' },
  maariv: { icon: 'moon', color: 'purple' },
};

/** The time and the switch are sibling controls, because a screen reader cannot reach a button inside a switch. */
export function ReminderRow({ reminder: { prayer, enabled, time } }: { reminder: ReminderSetting }): ReactNode {
  const { t } = useTranslation();
  const { reminders, services } = useStores();
  const { formatTime } = useTimeFormat();
  const pickTime = usePickTime();
  const prayerName = t(`reminders.prayers.${prayer}`);
  const timeTitle = t('reminders.timeTitle', { prayer: prayerName });

  async function changeTime(): Promise<void> {
    const pickedTime = await pickTime(timeTitle, time);
    if (pickedTime) reminders.setTime(prayer, pickedTime);
  }

  function toggleReminder(): void {
    services.haptics.play('selection');
    reminders.setEnabled(prayer, !enabled);
  }

  return (
    <View style={styles.row}>
      <IconTile {...PRAYER_TILES[prayer]} />
      <View style={styles.nameAndTime}>
        <AppText variant="bodyStrong">{prayerName}</AppText>
        {enabled && (
          <Button
            variant="neutral"
            isCompact
            label={formatTime(time)}
            accessibilityHint={timeTitle}
            onPress={() => void changeTime()}
          />
        )}
      </View>
      <Touchable
        role="switch"
        aria-label={prayerName}
        aria-checked={enabled}
        onPress={toggleReminder}
        style={styles.switch}
      >
        <Toggle isOn={enabled} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  nameAndTime: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  switch: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
