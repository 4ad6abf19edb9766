import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { toLocalInstant, toTimeOfDay } from '../../domain/reminders/timeOfDay';
import type { DialogTimePicker, InlineTimePicker, TimeInputProps, TimePicker } from '../timePicker';

const androidPicker: DialogTimePicker = {
  presentation: 'dialog',
  open: ({ time, is24Hour, confirmLabel, cancelLabel }) =>
    new Promise((resolve, reject) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: toLocalInstant(time),
        is24Hour,
        positiveButton: { label: confirmLabel },
        negativeButton: { label: cancelLabel },
        onValueChange: (_event, instant) => resolve(toTimeOfDay(instant)),
        onDismiss: () => resolve(undefined),
        onError: reject,
      }),
    ),
};

function SpinnerInput({ time, is24Hour, language, isDark, onChange }: TimeInputProps): ReactNode {
  // UIDatePicker has no hour cycle option: it follows the locale.
  const englishLocale = is24Hour ? 'en_GB' : 'en_US';
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={toLocalInstant(time)}
      locale={language === 'en' ? englishLocale : language}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, instant) => onChange(toTimeOfDay(instant))}
    />
  );
}

const iosPicker: InlineTimePicker = { presentation: 'inline', Input: SpinnerInput };

export const deviceTimePicker: TimePicker = {
  ...(Platform.OS === 'android' ? androidPicker : iosPicker),
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
