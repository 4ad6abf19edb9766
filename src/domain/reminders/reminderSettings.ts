import { parseValue } from '../journal/parseValue';
import { reminderSettingSchema, type Journal, type Prayer, type ReminderSetting } from '../journal/schema';

export type ReminderChanges = Partial<Omit<ReminderSetting, 'prayer'>>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSetting[] = [
  { prayer: 'shacharit', enabled: false, time: '07:00', notificationId: null },
  { prayer: 'mincha', enabled: false, time: '13:30', notificationId: null },
  { prayer: 'maariv', enabled: false, time: '20:30', notificationId: null },
];

/** Returns one row per prayer, in the order of the day. An imported table may omit or reorder rows. */
export function listReminders({ reminderSettings }: Pick<Journal, 'reminderSettings'>): ReminderSetting[] {
  return DEFAULT_REMINDER_SETTINGS.map(
    (defaultReminder) => reminderSettings.find(({ prayer }) => prayer === defaultReminder.prayer) ?? defaultReminder,
  );
}

export function updateReminder(journal: Journal, prayer: Prayer, changes: ReminderChanges): Journal {
  const reminderSettings = listReminders(journal).map((reminder) =>
    reminder.prayer === prayer ? parseValue(reminderSettingSchema, { ...reminder, ...changes }) : reminder,
  );
  return { ...journal, reminderSettings };
}
