import type { ComponentType } from 'react';
import type { Language } from '../domain/language';
import type { TimeOfDay } from '../domain/reminders/timeOfDay';

export interface TimeDialogOptions {
  time: TimeOfDay;
  is24Hour: boolean;
  confirmLabel: string;
  cancelLabel: string;
}

export interface TimeInputProps {
  time: TimeOfDay;
  is24Hour: boolean;
  language: Language;
  isDark: boolean;
  onChange(time: TimeOfDay): void;
}

/** Android's picker is a system dialog. */
export interface DialogTimePicker {
  presentation: 'dialog';
  /** Resolves to undefined when the user dismisses the dialog. */
  open(options: TimeDialogOptions): Promise<TimeOfDay | undefined>;
}

/** The picker of iOS is a view, which the app presents in its own sheet. */
export interface InlineTimePicker {
  presentation: 'inline';
  Input: ComponentType<TimeInputProps>;
}

export type TimePicker = (DialogTimePicker | InlineTimePicker) & {
  /** Returns the phone's clock setting. */
  uses24HourClock(): boolean;
};
