import { toLocalTimestamp } from '../calendar/dates';
import { listDayValues } from '../journal/dayTable';
import type { Journal } from '../journal/schema';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup, type BackupBooks } from './backupFormat';

export const NO_BOOKS: BackupBooks = { savedBooks: [], savedSections: [] };

export function createBackup(journal: Journal, { savedBooks, savedSections }: BackupBooks, now: Date): Backup {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: toLocalTimestamp(now),
    data: {
      categories: journal.categories,
      goals: journal.goals,
      // The fields are listed because object spread is slow in Hermes, and this runs once per entry.
      dayEntries: listDayValues(journal.dayEntries).flatMap(([date, entries]) =>
        entries.map(({ goalId, done, pointsAwarded, updatedAt }) => ({ date, goalId, done, pointsAwarded, updatedAt })),
      ),
      dayNotes: listDayValues(journal.dayNotes).map(([date, note]) => ({ date, ...note })),
      achievements: journal.achievements,
      monthlyFocuses: journal.monthlyFocuses,
      savedBooks,
      savedSections,
      reminderSettings: journal.reminderSettings.map(({ prayer, enabled, time }) => ({ prayer, enabled, time })),
      settings: journal.settings,
    },
  };
}

/** `unreadableValues` holds the raw text of damaged stored values, for repair by hand. Import ignores it. */
export function serializeBackup(backup: Backup, unreadableValues?: Record<string, string | null>): string {
  // Import takes a literal U+FFFD as a sign of a wrong encoding, so one that the user typed is escaped.
  return JSON.stringify({ ...backup, unreadableValues }).replaceAll('\uFFFD', '\\ufffd');
}
