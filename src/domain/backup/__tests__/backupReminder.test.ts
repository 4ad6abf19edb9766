import { createEmptyJournal, withGoal, withTicks } from '../../../../test/journalBuilders';
import { addDays, listDates } from '../../calendar/dates';
import { isBackupDue } from '../backupReminder';

const TODAY = '2027-01-11';

function createJournal(dayCount, settings = {}) {
  return withTicks(withGoal(createEmptyJournal(settings)), listDates(addDays(TODAY, 1 - dayCount), TODAY));
}

describe('isBackupDue', () => {
  it.each([
    [29, false],
    [30, true],
  ])('with %i days of data and no export returns %s', (dayCount, expected) => {
    expect(isBackupDue(createJournal(dayCount), TODAY)).toBe(expected);
  });

  it.each([
    ['lastExportDate', 29, false],
    ['lastExportDate', 30, true],
    ['backupReminderDismissedDate', 29, false],
    ['backupReminderDismissedDate', 30, true],
  ])('with %s %i days ago returns %s', (key, daysAgo, expected) => {
    expect(isBackupDue(createJournal(40, { [key]: addDays(TODAY, -daysAgo) }), TODAY)).toBe(expected);
  });

  it('ignores an export date that lies a year ahead', () => {
    expect(isBackupDue(createJournal(40, { lastExportDate: addDays(TODAY, 365) }), TODAY)).toBe(true);
  });
});
