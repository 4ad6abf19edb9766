import { exportText, importText } from '../../../../test/backupFiles';
import { launchStores } from '../../../../test/createTestDevice';
// Users hold files in the form of the fixture. Never edit it: a release that fails this test needs a migration.
import fixture from '../../../../test/fixtures/backupVersion1Complete.json';

describe('a version 1 backup with every optional field', () => {
  it('is exported with the same data after an import and a restart', async () => {
    const { device, stores } = await launchStores({ scenario: 'sample' });

    await importText(device, stores, JSON.stringify(fixture));
    const { data } = JSON.parse(await exportText(device, await device.launch()));

    expect(data).toMatchObject(fixture.data);
  });
});
