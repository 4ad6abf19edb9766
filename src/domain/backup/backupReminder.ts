import { countDaysBetween, type DateKey } from '../calendar/dates';
import { listDayValues } from '../journal/dayTable';
import { listDoneDays } from '../progress/points';
import type { Journal } from '../journal/schema';

const REMINDER_DAY_COUNT = 30;

/** True with 30 days of ticks or notes, and neither an export nor a dismissal in the last 30 days. */
export function isBackupDue(journal: Journal, today: DateKey): boolean {
  const { lastExportDate, backupReminderDismissedDate } = journal.settings;
  // The distance is absolute, so a date that a wrong clock has recorded cannot suppress the reminder for years.
  const isRecent = (date: DateKey | null): boolean =>
    date !== null && Math.abs(countDaysBetween(date, today)) < REMINDER_DAY_COUNT;
  if (isRecent(lastExportDate) || isRecent(backupReminderDismissedDate)) return false;
  return (
    listDoneDays(journal).length >= REMINDER_DAY_COUNT || listDayValues(journal.dayNotes).length >= REMINDER_DAY_COUNT
  );
}
