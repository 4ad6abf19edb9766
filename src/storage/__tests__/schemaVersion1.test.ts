// Phones hold data in the form of the fixture. Never edit it: a release that fails this test needs a migration.
import { createTestDevice } from '../../../test/createTestDevice';
import { createEmptyJournal } from '../../../test/journalBuilders';
import { createDatabase } from '../database';
import { listJournalValues, loadJournal } from '../journalStorage';
import fixture from './schemaVersion1.json';

const KEY_PREFIX = 'pinkas:data:first:';

async function createFixtureDevice() {
  const device = createTestDevice();
  for (const [key, value] of Object.entries(fixture)) await device.services.storage.setItem(key, JSON.stringify(value));
  return device;
}

describe('storage of schema version 1', () => {
  it('opens without damage', async () => {
    const stores = await (await createFixtureDevice()).launch();

    expect(stores.journal.getState()).toMatchObject({ status: 'ready', unreadableNames: [] });
  });

  it('loads every field of every table', async () => {
    const device = await createFixtureDevice();
    const database = createDatabase(device.services.storage, device.services.crypto.createUuid);
    await database.open();
    const { 'pinkas:manifest': _manifest, ...expectedValues } = fixture;

    const { journal } = await loadJournal(database, createEmptyJournal());

    const values = listJournalValues(journal).map(([name, value]) => [KEY_PREFIX + name, value]);
    expect(Object.fromEntries(values)).toMatchObject(expectedValues);
  });
});
