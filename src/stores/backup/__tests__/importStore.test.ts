import { corruptValue, createBackupText, importText, pickText, readAllValues } from '../../../../test/backupFiles';
import { launchStores } from '../../../../test/createTestDevice';
import { getTotalPoints } from '../../../domain/progress/points';

describe('pickBackup', () => {
  it('summarizes the file beside the phone', async () => {
    const { device, stores } = await launchStores({ scenario: 'sample' });

    const { candidate } = await pickText(device, stores, createBackupText());

    expect(candidate).toMatchObject({
      exportDate: '2027-01-09',
      fileSummary: { goalCount: 1, dayCount: 2, totalPoints: 85, noteCount: 0, bookCount: 1 },
      phoneSummary: { goalCount: 7, dayCount: 60, bookCount: 0 },
    });
  });

  it('changes nothing before confirmation', async () => {
    const { device, stores } = await launchStores({ scenario: 'sample' });
    const expectedValues = await readAllValues(device.fakes.storage);

    await pickText(device, stores, createBackupText());

    expect(await readAllValues(device.fakes.storage)).toEqual(expectedValues);
  });

  it('accepts a file with a .txt name', async () => {
    const { device, stores } = await launchStores();

    expect(await pickText(device, stores, createBackupText(), 'backup.txt')).toHaveProperty('candidate');
  });

  it('refuses a file above 64 MB without reading it', async () => {
    const { device, stores } = await launchStores();
    const readText = jest.fn();
    device.fakes.files.fileToPick = { name: 'video.mp4', sizeBytes: 64 * 1024 * 1024 + 1, readText };

    await stores.backupImport.pickBackup();

    expect(stores.backupImport.getState().pickedFile).toEqual({ problem: { cause: 'tooLarge' } });
    expect(readText).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    const { device, stores } = await launchStores();
    device.fakes.files.fileToPick = {
      name: 'photo.jpg',
      sizeBytes: 10,
      readText: () => Promise.reject(new Error('not text')),
    };

    await stores.backupImport.pickBackup();

    expect(stores.backupImport.getState().pickedFile).toEqual({ problem: { cause: 'unreadable' } });
  });

  it('reports nothing when the picker is cancelled', async () => {
    const { stores } = await launchStores();

    await stores.backupImport.pickBackup();

    expect(stores.backupImport.getState().pickedFile).toBeNull();
  });
});

describe('restoreBackup', () => {
  it('replaces the stored journal', async () => {
    const { device, stores } = await launchStores({ scenario: 'sample' });

    await importText(device, stores, createBackupText());

    expect(getTotalPoints((await device.launch()).journal.getState().journal)).toBe(85);
  });

  it('leaves no value of the previous journal in storage', async () => {
    const { device, stores } = await launchStores({ scenario: 'sample' });

    await importText(device, stores, createBackupText());

    expect(JSON.stringify(await readAllValues(device.fakes.storage))).not.toContain('Modeh Ani');
  });

  it('stores no unknown field of an entry', async () => {
    const { device, stores } = await launchStores();

    await importText(
      device,
      stores,
      createBackupText(({ data }) => (data.dayEntries[0].unknownField = true)),
    );

    expect(JSON.stringify(await readAllValues(device.fakes.storage))).not.toContain('unknownField');
  });

  it('keeps the settings that the file omits', async () => {
    const { device, stores, getJournal } = await launchStores();
    stores.settings.updateSettings({ appearance: 'dark' });

    await importText(device, stores, createBackupText());

    expect(getJournal().settings.appearance).toBe('dark');
  });

  it('opens a journal that was unreadable', async () => {
    const { device } = await launchStores({ scenario: 'sample' });
    await corruptValue(device.fakes.storage, 'goals');
    const stores = await device.launch();

    await importText(device, stores, createBackupText());

    expect((await device.launch()).journal.getState().status).toBe('ready');
  });

  it('keeps all the previous data when any one write fails', async () => {
    const { device, stores: seededStores, getJournal } = await launchStores({ scenario: 'sample' });
    await seededStores.journal.save();
    const expectedJournal = getJournal();
    const { setItem } = device.fakes.storage;
    let failureCount = 0;

    for (let isImported = false; !isImported;) {
      const stores = await device.launch();
      expect(stores.journal.getState().journal).toEqual(expectedJournal);
      let writeIndex = 0;
      device.fakes.storage.setItem = (key, value) =>
        writeIndex++ === failureCount ? Promise.reject(new Error('disk full')) : setItem(key, value);
      isImported = await importText(device, stores, createBackupText()).then(
        () => true,
        () => false,
      );
      if (!isImported) failureCount++;
    }

    expect(failureCount).toBeGreaterThan(8);
  });
});
