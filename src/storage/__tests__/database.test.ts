import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../../dev/fakes/fakeStorage';
import { createDatabase, MANIFEST_KEY } from '../database';

const OLD_VALUES = { first: 'old', second: 'old' };
const NEW_VALUES = { first: 'new', third: 'new' };

async function openDatabase(storage) {
  const database = createDatabase(storage, randomUUID);
  return { database, status: await database.open() };
}

async function createStorage(values) {
  const storage = createMemoryStorage();
  const { database } = await openDatabase(storage);
  for (const [name, text] of Object.entries(values)) await database.write(name, text);
  return storage;
}

async function readAfterRestart(storage) {
  const { database, status } = await openDatabase(storage);
  const names = await database.listNames();
  const values = await Promise.all(names.map(async (name) => [name, await database.read(name)]));
  return { status, values: Object.fromEntries(values) };
}

/** Returns `storage` with one write that rejects, after taking effect when `isApplied`. */
function failWrite(storage, failingIndex, isApplied = false) {
  let writeIndex = 0;
  async function setItem(key, text) {
    const isFailing = writeIndex++ === failingIndex;
    if (!isFailing || isApplied) await storage.setItem(key, text);
    if (isFailing) throw new Error('disk is full');
  }
  return { ...storage, setItem };
}

describe('write', () => {
  it('keeps the later value when the earlier write is slower', async () => {
    const storage = await createStorage(OLD_VALUES);
    async function setItem(key, text) {
      if (text === 'slow') await new Promise(setImmediate);
      await storage.setItem(key, text);
    }
    const { database } = await openDatabase({ ...storage, setItem });

    await Promise.all([database.write('first', 'slow'), database.write('first', 'fast')]);

    expect(await database.read('first')).toBe('fast');
  });

  it('continues after a failed write', async () => {
    const { database } = await openDatabase(failWrite(await createStorage(OLD_VALUES), 0));

    await Promise.allSettled([database.write('first', 'new'), database.write('second', 'new')]);

    expect(await database.read('second')).toBe('new');
  });

  it('is rejected before the database is open', async () => {
    await expect(createDatabase(createMemoryStorage(), randomUUID).write('first', 'new')).rejects.toThrow(
      'not writable',
    );
  });
});

describe('replaceAll', () => {
  it('leaves only the manifest and the new values once stale generations are removed', async () => {
    const storage = await createStorage(OLD_VALUES);
    const { database } = await openDatabase(storage);

    await database.replaceAll(Object.entries(NEW_VALUES));
    await database.removeStaleGenerations();

    expect(await readAfterRestart(storage)).toEqual({ status: 'ready', values: NEW_VALUES });
    expect(await storage.getAllKeys()).toHaveLength(3);
  });

  describe.each([
    ['existing values', OLD_VALUES, [0, 1, 2]],
    ['a new installation', {}, [0, 1, 2, 3]],
  ])('on %s', (_name, oldValues, writeIndexes) => {
    it.each(writeIndexes)('keeps the old values when write %i fails and the app restarts', async (writeIndex) => {
      const storage = await createStorage(oldValues);
      const { database } = await openDatabase(failWrite(storage, writeIndex));

      await expect(database.replaceAll(Object.entries(NEW_VALUES))).rejects.toThrow('disk is full');

      expect(await readAfterRestart(storage)).toEqual({ status: 'ready', values: oldValues });
    });

    it.each(writeIndexes)('keeps the old values when write %i takes effect but rejects', async (writeIndex) => {
      const storage = await createStorage(oldValues);
      const { database } = await openDatabase(failWrite(storage, writeIndex, true));

      await expect(database.replaceAll(Object.entries(NEW_VALUES))).rejects.toThrow('disk is full');
      await database.removeStaleGenerations();

      expect(await readAfterRestart(storage)).toEqual({ status: 'ready', values: oldValues });
    });
  });

  it('leaves no partial generation beside the values of a corrupt manifest', async () => {
    const storage = await createStorage(OLD_VALUES);
    await storage.setItem(MANIFEST_KEY, '{');
    const expectedKeys = await storage.getAllKeys();
    const { database } = await openDatabase(failWrite(storage, 1));

    await expect(database.replaceAll(Object.entries(NEW_VALUES))).rejects.toThrow('disk is full');

    expect(await storage.getAllKeys()).toEqual(expectedKeys);
  });

  it('replaces a corrupt manifest', async () => {
    const storage = await createStorage(OLD_VALUES);
    await storage.setItem(MANIFEST_KEY, '{');
    const { database } = await openDatabase(storage);

    await database.replaceAll(Object.entries(NEW_VALUES));

    expect(await readAfterRestart(storage)).toEqual({ status: 'ready', values: NEW_VALUES });
  });
});

describe('open', () => {
  it('reports values without a manifest as unreadable, and still lists them', async () => {
    const storage = await createStorage(OLD_VALUES);
    await storage.removeItems([MANIFEST_KEY]);

    expect(await readAfterRestart(storage)).toEqual({ status: 'unreadable', values: OLD_VALUES });
  });

  it.each(['{"schemaVersion":2,"generation":"other"}', '{'])(
    'protects the data under the manifest %s',
    async (text) => {
      const storage = await createStorage(OLD_VALUES);
      await storage.setItem(MANIFEST_KEY, text);
      const { database } = await openDatabase(storage);

      await database.removeStaleGenerations();

      await expect(database.write('first', 'new')).rejects.toThrow('not writable');
      expect(await storage.getAllKeys()).toHaveLength(3);
    },
  );
});
