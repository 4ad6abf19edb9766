import { createBackupText } from '../../../../test/backupFiles';
import { parseBackup } from '../parseBackup';

const VALID_TEXT = createBackupText();

describe('parseBackup', () => {
  it.each([
    ['a byte order mark', `\uFEFF${VALID_TEXT}`],
    ['CRLF line ends', VALID_TEXT.replaceAll('\n', '\r\n')],
    ['trailing blank lines', `${VALID_TEXT}\n\n`],
  ])('reads a file with %s like the clean file', (_description, text) => {
    expect(parseBackup(text)).toEqual({ backup: parseBackup(VALID_TEXT).backup });
  });

  it.each([
    ['an empty file', ' \n', 'empty'],
    ['a truncated file', VALID_TEXT.slice(0, 500), 'notJson'],
    ['an array', '[]', 'notBackup'],
    ['null', 'null', 'notBackup'],
    ['JSON of another app', '{"name":"recipes"}', 'notBackup'],
    ['UTF-16 text', Buffer.from(VALID_TEXT, 'utf16le').toString(), 'notUtf8'],
    ['Latin-1 text', Buffer.from(VALID_TEXT, 'latin1').toString(), 'notUtf8'],
    ['version 2', createBackupText((backup) => (backup.version = 2)), 'newerVersion'],
  ])('names the cause for %s', (_description, text, cause) => {
    expect(parseBackup(text)).toEqual({ problem: { cause } });
  });

  it.each([
    ['data.goals.0.points', ({ data }) => (data.goals[0].points = 0)],
    ['data.goals.0.title', ({ data }) => (data.goals[0].title = '  ')],
    ['data.goals.1.weekdays.0', ({ data }) => (data.goals[1].weekdays = [7])],
    ['data.goals.0.createdAt', ({ data }) => (data.goals[0].createdAt = '0001-01-01T00:00:00Z')],
    ['data.dayEntries.1.date', ({ data }) => (data.dayEntries[1].date = '2027-02-30')],
    ['data.dayEntries.2.pointsAwarded', ({ data }) => (data.dayEntries[2].pointsAwarded = 101)],
    ['data.dayEntries.3.updatedAt', ({ data }) => (data.dayEntries[3].updatedAt = 'yesterday')],
    ['data.dayEntries.1', ({ data }) => (data.dayEntries[1] = null)],
    ['data.dayEntries.0.done', ({ data }) => (data.dayEntries[0].done = 'true')],
    [
      'data.monthlyFocuses.0.hebrewMonth',
      ({ data }) => Object.assign(data.monthlyFocuses[0], { hebrewYear: 5788, hebrewMonth: 13 }),
    ],
    ['data.reminderSettings.0.time', ({ data }) => (data.reminderSettings[0].time = '25:00')],
    ['data.settings.language', ({ data }) => delete data.settings.language],
    ['data.dayEntries', ({ data }) => delete data.dayEntries],
    ['version', (backup) => (backup.version = '1')],
  ])('names the invalid field %s', (path, edit) => {
    expect(parseBackup(createBackupText(edit))).toEqual({
      problem: { cause: 'invalidValue', detail: expect.stringContaining(`${path}: `) },
    });
  });

  it.each(['categories', 'goals', 'dayEntries', 'monthlyFocuses', 'reminderSettings', 'savedBooks', 'savedSections'])(
    'rejects a duplicate key in %s',
    (tableName) => {
      const text = createBackupText(({ data }) => data[tableName].push(data[tableName][0]));

      expect(parseBackup(text)).toEqual({
        problem: { cause: 'duplicate', detail: expect.stringContaining(tableName) },
      });
    },
  );

  it.each([
    ['a goal without its category', ({ data }) => (data.goals[1].categoryId = 'absent')],
    ['a live goal in a deleted category', ({ data }) => (data.categories[0].deletedAt = '2027-01-01T00:00:00Z')],
    ['an entry without its goal', ({ data }) => (data.dayEntries[0].goalId = 'absent')],
    ['a focus without its category', ({ data }) => (data.monthlyFocuses[0].categoryId = 'absent')],
    ['a section without its book', ({ data }) => (data.savedBooks = [])],
    ['a book without all its sections', ({ data }) => (data.savedBooks[0].sections = 6)],
  ])('rejects %s', (_description, edit) => {
    expect(parseBackup(createBackupText(edit)).problem.cause).toBe('missingReference');
  });

  function createTextWithGoalCopies(goalIndex) {
    return createBackupText(({ data }) => {
      data.goals.push(
        ...Array.from({ length: 300 }, (_, index) => ({ ...data.goals[goalIndex], id: `copy-${index}` })),
      );
    });
  }

  it('rejects more than 300 live goals', () => {
    expect(parseBackup(createTextWithGoalCopies(0)).problem.cause).toBe('overLimit');
  });

  it('does not count deleted goals against the limit', () => {
    expect(parseBackup(createTextWithGoalCopies(1)).backup.data.goals).toHaveLength(302);
  });

  it('drops lock fields and notification ids', () => {
    const text = createBackupText(({ data }) => {
      Object.assign(data.settings, { lockEnabled: true, pinHash: 'foreign' });
      data.reminderSettings[0].notificationId = 'foreign';
    });

    expect(JSON.stringify(parseBackup(text).backup)).not.toMatch(/foreign|lockEnabled/);
  });
});
