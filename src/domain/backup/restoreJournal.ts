import { getTimestampDate, type DateKey } from '../calendar/dates';
import { createDayTable } from '../journal/dayTable';
import { listReminders } from '../reminders/reminderSettings';
import type { DayEntry, Journal, Settings } from '../journal/schema';
import type { Backup, BackupData } from './backupFormat';

function groupEntriesByDate(rows: BackupData['dayEntries']): Map<DateKey, DayEntry[]> {
  const entriesByDate = new Map<DateKey, DayEntry[]>();
  for (const { date, goalId, done, pointsAwarded, updatedAt } of rows) {
    const entries = entriesByDate.get(date) ?? [];
    entries.push({ goalId, done, pointsAwarded, updatedAt });
    entriesByDate.set(date, entries);
  }
  return entriesByDate;
}

/** Returns the journal that `backup` holds. A setting that the file omits keeps its value in `currentSettings`. */
export function restoreJournal({ data, exportedAt }: Backup, currentSettings: Settings): Journal {
  const reminderSettings = data.reminderSettings.map((reminder) => ({ ...reminder, notificationId: null }));
  return {
    categories: data.categories,
    goals: data.goals,
    dayEntries: createDayTable(groupEntriesByDate(data.dayEntries)),
    dayNotes: createDayTable(data.dayNotes.map(({ date, ...note }) => [date, note] as const)),
    monthlyFocuses: data.monthlyFocuses,
    achievements: data.achievements,
    reminderSettings: listReminders({ reminderSettings }),
    // The file itself is the latest export of this journal.
    settings: { ...currentSettings, ...data.settings, lastExportDate: getTimestampDate(exportedAt) },
  };
}
