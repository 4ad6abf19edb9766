import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import type { TimeOfDay } from '../../domain/reminders/timeOfDay';
import { useLocale } from '../../hooks/useLocale';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useStores';
import type { TimeInputProps } from '../../services/timePicker';
import { useTheme } from '../../theme/ThemeContext';
import { useTimeFormat } from './useTimeFormat';

interface TimeSheetProps {
  title: string;
  initialTime: TimeOfDay;
  Input: ComponentType<TimeInputProps>;
  onSave(time: TimeOfDay): void;
}

function TimeSheet({ title, initialTime, Input, onSave }: TimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { isDark } = useTheme();
  const { is24Hour } = useTimeFormat();
  const [time, setTime] = useState(initialTime);
  return (
    <Sheet title={title} footer={<Button label={t('common.save')} onPress={() => onSave(time)} />}>
      <View style={styles.input}>
        <Input time={time} is24Hour={is24Hour} language={language} isDark={isDark} onChange={setTime} />
      </View>
    </Sheet>
  );
}

/** Returns a function that shows the platform's time picker. It resolves to undefined when no time is chosen. */
export function usePickTime(): (title: string, time: TimeOfDay) => Promise<TimeOfDay | undefined> {
  const { t } = useTranslation();
  const { timePicker } = useServices();
  const { openOverlay, showSnackbar } = useOverlays();
  const { is24Hour } = useTimeFormat();
  return (title, time) => {
    if (timePicker.presentation === 'inline') {
      return openOverlay<TimeOfDay>((close) => (
        <TimeSheet title={title} initialTime={time} Input={timePicker.Input} onSave={close} />
      ));
    }
    return timePicker
      .open({ time, is24Hour, confirmLabel: t('common.save'), cancelLabel: t('common.cancel') })
      .catch(() => {
        showSnackbar({ text: t('reminders.pickerFailed') });
        return undefined;
      });
  };
}

const styles = StyleSheet.create({
  input: { alignItems: 'center' },
});
