import { createBackupText, exportText, importText, readAllValues } from '../../../test/backupFiles';
import { launchStores } from '../../../test/createTestDevice';

describe('eraseAllData', () => {
  it('leaves nothing of the journal or the saved books in storage', async () => {
    const { device, stores } = await launchStores();
    await importText(device, stores, createBackupText());

    await stores.eraseAllData();

    expect(JSON.stringify(await readAllValues(device.fakes.storage))).not.toMatch(/Mincha on time|Avot|2027-01-07/);
  });

  it('returns to onboarding in the same language', async () => {
    const { stores, getJournal } = await launchStores({ scenario: 'sample', language: 'ru' });

    await stores.eraseAllData();

    expect(getJournal().settings).toMatchObject({ onboardingDone: false, language: 'ru' });
  });

  it('removes cached files', async () => {
    const { device, stores } = await launchStores({ scenario: 'sample' });
    await exportText(device, stores);

    await stores.eraseAllData();

    expect(device.fakes.files.cachedFileNames).toEqual([]);
  });

  it('rejects when the previous values cannot be removed', async () => {
    const { device, stores } = await launchStores({ scenario: 'sample' });
    jest.spyOn(device.services.storage, 'removeItems').mockRejectedValue(new Error('database is locked'));

    await expect(stores.eraseAllData()).rejects.toThrow('database is locked');
  });
});
