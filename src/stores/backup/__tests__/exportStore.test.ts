import { corruptValue, createBackupText, exportText, importText } from '../../../../test/backupFiles';
import { launchStores, TODAY } from '../../../../test/createTestDevice';
import { parseBackup } from '../../../domain/backup/parseBackup';
import { restoreJournal } from '../../../domain/backup/restoreJournal';
import { getDayPoints, getTotalPoints } from '../../../domain/progress/points';
import { serializeSavedLibrary } from '../../../storage/library/savedLibrary';

async function launchWithBook(megabytes) {
  const launched = await launchStores({ scenario: 'sample' });
  const book = {
    title: 'Large',
    heTitle: 'גדול',
    sections: megabytes,
    downloadedAt: '2027-01-01T00:00:00Z',
    sizeBytes: megabytes * 2 ** 20,
  };
  const savedSections = Array.from({ length: megabytes }, (_, index) => ({
    bookTitle: 'Large',
    ref: `Large ${index + 1}`,
    heText: [],
    enText: ['a'.repeat(2 ** 20)],
  }));
  await launched.stores.journal.replace(
    launched.getJournal(),
    serializeSavedLibrary({ savedBooks: [book], savedSections }),
  );
  return launched;
}

describe('exportBackup', () => {
  it('shares a dated file in the version 1 format', async () => {
    const { device, stores } = await launchStores({ scenario: 'sample' });

    await exportText(device, stores);

    const [{ fileName, text }] = device.fakes.files.sharedFiles;
    expect(fileName).toBe('pinkas-backup-2027-01-11.json');
    expect(JSON.parse(text)).toMatchObject({ format: 'journal-backup', version: 1 });
  });

  it('includes saved books', async () => {
    const { device, stores } = await launchStores();
    await importText(device, stores, createBackupText());

    const { data } = JSON.parse(await exportText(device, stores));

    expect(data.savedSections).toEqual(JSON.parse(createBackupText()).data.savedSections);
  });

  it('writes no notification id', async () => {
    const { device, stores } = await launchStores();

    expect(await exportText(device, stores)).not.toContain('notificationId');
  });

  it('writes a file that imports after goals and the category of a past focus are deleted', async () => {
    const { device, stores, getJournal } = await launchStores({ scenario: 'sample' });
    const { categoryId } = getJournal().monthlyFocuses[0];
    for (const goal of getJournal().goals.filter((row) => row.categoryId === categoryId))
      stores.goals.deleteGoal(goal.id);
    await stores.categories.deleteCategory(categoryId);

    expect(parseBackup(await exportText(device, stores))).toHaveProperty('backup');
  });

  it('keeps the cached file until the next launch', async () => {
    const { device, stores } = await launchStores();
    await exportText(device, stores);
    expect(device.fakes.files.cachedFileNames).toHaveLength(1);

    await device.launch();

    expect(device.fakes.files.cachedFileNames).toEqual([]);
  });

  it.each([
    [true, TODAY],
    [false, null],
  ])('with isSaved %s records the export date %s', async (isSaved, expectedDate) => {
    const { device, stores, getJournal } = await launchStores();
    await exportText(device, stores);

    stores.backupExport.resolveExport(isSaved);

    expect(getJournal().settings.lastExportDate).toBe(expectedDate);
  });
});

describe('exportBackup with large books', () => {
  it.each([
    [24, []],
    [25, [[{ megabytes: 26, canInclude: true }]]],
    [64, [[{ megabytes: 65, canInclude: false }]]],
    [70, [[{ megabytes: 70, canInclude: false }]]],
  ])('with %i MB of books asks %j', async (megabytes, expectedCalls) => {
    const { stores } = await launchWithBook(megabytes);
    const askAboutBooks = jest.fn(async () => 'omit');

    await stores.backupExport.exportBackup(askAboutBooks);

    expect(askAboutBooks.mock.calls).toEqual(expectedCalls);
  });

  it.each([
    ['include', 1],
    ['omit', 0],
  ])('with the answer %s writes %i books', async (answer, expectedCount) => {
    const { device, stores } = await launchWithBook(25);

    const { backup } = parseBackup(await exportText(device, stores, answer));

    expect(backup.data.savedBooks).toHaveLength(expectedCount);
  });

  it('shares nothing when the question is dismissed', async () => {
    const { device, stores } = await launchWithBook(25);

    await stores.backupExport.exportBackup(async () => undefined);

    expect(device.fakes.files.sharedFiles).toEqual([]);
  });
});

describe('exportBackup of a damaged journal', () => {
  async function exportDamaged(name) {
    const { device, getJournal } = await launchStores({ scenario: 'sample' });
    const intactJournal = getJournal();
    await corruptValue(device.fakes.storage, name);
    const text = await exportText(device, await device.launch());
    return { text, intactJournal, exportedJournal: restoreJournal(parseBackup(text).backup, intactJournal.settings) };
  }

  it.each(['manifest', 'categories', 'goals', 'monthlyFocuses', 'settings'])(
    'keeps every point when %s is corrupt',
    async (name) => {
      const { intactJournal, exportedJournal } = await exportDamaged(name);

      expect(getTotalPoints(exportedJournal)).toBe(getTotalPoints(intactJournal));
    },
  );

  it('keeps the other months when one is corrupt', async () => {
    const { exportedJournal } = await exportDamaged('dayEntries:2026-12');

    expect(getDayPoints(exportedJournal, TODAY)).toBe(35);
  });

  it('includes the raw text of the corrupt value', async () => {
    const { text } = await exportDamaged('dayEntries:2026-12');

    expect(JSON.parse(text).unreadableValues).toEqual({ 'dayEntries:2026-12': '{"truncated' });
  });
});
