import { readAllValues } from '../../../test/backupFiles';
import { createTestDevice, launchStores, saveGoal, TODAY } from '../../../test/createTestDevice';
import { getDayPoints } from '../../domain/progress/points';
import { MANIFEST_KEY } from '../../storage/database';
import { createStores } from '../createStores';

/** Launches on the sample journal after replacing the stored value whose key ends with `name`. */
async function launchWithValue(name, text) {
  const device = createTestDevice();
  await device.seed('sample');
  const key = (await device.fakes.storage.getAllKeys()).find((candidate) => candidate.endsWith(name));
  await device.fakes.storage.setItem(key, text);
  const storageBefore = await readAllValues(device.fakes.storage);
  const stores = await device.launch();
  return { device, stores, key, storageBefore, getState: stores.journal.getState };
}

function tickFirstGoal(stores) {
  stores.goals.toggleGoal(TODAY, stores.journal.getState().journal.goals[0].id);
  return stores.journal.save();
}

describe('load', () => {
  it('leaves the journal intact when the user acts during a slow first read', async () => {
    const device = createTestDevice();
    await device.seed('sample');
    const storageBefore = await readAllValues(device.fakes.storage);
    const stores = createStores(device.services);

    const loading = stores.journal.load();
    expect(() => saveGoal(stores)).toThrow('journal status must be "ready"');
    await Promise.all([stores.journal.save(), loading]);

    expect(await readAllValues(device.fakes.storage)).toEqual(storageBefore);
    expect(stores.journal.getState().journal.goals).toHaveLength(7);
  });

  it('succeeds on a retry after a read error', async () => {
    const { device, getJournal } = await launchStores({ scenario: 'sample' });
    device.controls.setState({ failsStorageReads: true });
    const { journal } = await device.launch();
    expect(journal.getState().status).toBe('unreadable');
    device.controls.setState({ failsStorageReads: false });

    await journal.load();

    expect(journal.getState()).toMatchObject({ status: 'ready', journal: getJournal(), unreadableNames: [] });
  });

  it.each([
    ['newerSchema', MANIFEST_KEY, '{"schemaVersion":2}'],
    ['unreadable', MANIFEST_KEY, '{"schemaVer'],
    ['unreadable', ':settings', '{"language":"de"}'],
    ['unreadable', ':goals', 'null'],
  ])('reports %s and changes nothing when %s is %s', async (expectedStatus, name, text) => {
    const { device, stores, storageBefore, getState } = await launchWithValue(name, text);

    await stores.journal.save();

    expect(getState().status).toBe(expectedStatus);
    expect(await readAllValues(device.fakes.storage)).toEqual(storageBefore);
  });

  it('reads the journal for export when the manifest is corrupt', async () => {
    const { getState } = await launchWithValue(MANIFEST_KEY, '{');

    expect(getState().journal.goals).toHaveLength(7);
  });
});

describe('a corrupt month', () => {
  const entry = { goalId: 'goal', done: true, pointsAwarded: 10, updatedAt: '2026-12-01T12:00:00.000Z' };

  it.each([
    '{"2026-12-01":[',
    'null',
    JSON.stringify({ '2026-12-32': [entry] }),
    JSON.stringify({ '2026-12-01': entry }),
    JSON.stringify({ '2026-12-01': [entry, null] }),
    JSON.stringify({ '2026-12-01': [entry, { ...entry, pointsAwarded: 0 }] }),
    JSON.stringify({ '2026-12-01': [entry, { ...entry, done: undefined }] }),
    JSON.stringify({ '2026-12-01': [entry, { ...entry, updatedAt: 'yesterday' }] }),
  ])('is reported when it holds %s', async (text) => {
    const { getState } = await launchWithValue('dayEntries:2026-12', text);

    expect(getState()).toMatchObject({ status: 'unreadable', unreadableNames: ['dayEntries:2026-12'] });
  });

  it('leaves the other months readable', async () => {
    const { getState } = await launchWithValue('dayEntries:2026-12', '{');

    expect(getDayPoints(getState().journal, TODAY)).toBe(35);
  });

  it.each(['dayEntries:2026-12', 'dayEntries:2027-01'])('is not overwritten by a tick when it is %s', async (name) => {
    const { device, stores, key } = await launchWithValue(name, '{');
    stores.journal.acceptUnreadableValues();

    await tickFirstGoal(stores);

    expect(await device.fakes.storage.getItem(key)).toBe('{');
  });
});

describe('save', () => {
  it("writes only one month's key for a tick", async () => {
    const { device, stores } = await launchStores({ scenario: 'sample' });
    const setItem = jest.spyOn(device.fakes.storage, 'setItem');

    await tickFirstGoal(stores);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([expect.stringMatching(/:dayEntries:2027-01$/)]);
  });

  it('reports a failed write', async () => {
    const { device, stores } = await launchStores({ scenario: 'sample' });
    device.controls.setState({ failsStorageWrites: true });

    await tickFirstGoal(stores);

    expect(stores.journal.getState().hasSaveFailed).toBe(true);
  });

  it('writes a change that failed to save together with the next one', async () => {
    const { device, stores, getJournal } = await launchStores({ scenario: 'sample' });
    device.controls.setState({ failsStorageWrites: true });
    await tickFirstGoal(stores);
    device.controls.setState({ failsStorageWrites: false });

    stores.settings.updateSettings({ appearance: 'dark' });
    await stores.journal.save();

    expect(stores.journal.getState().hasSaveFailed).toBe(false);
    expect((await device.launch()).journal.getState().journal).toEqual(getJournal());
  });
});
