import { DEFAULT_REMINDER_SETTINGS } from '../initialJournal';
import { parseValue } from '../parseValue';
import { reminderSettingSchema, type Journal, type Prayer, type ReminderSetting } from '../schema';

export type ReminderChanges = Partial<Omit<ReminderSetting, 'prayer'>>;

/** Returns one row per prayer, in the order of the day. An imported table may omit or reorder rows. */
export function listReminders({ reminderSettings }: Journal): ReminderSetting[] {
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
