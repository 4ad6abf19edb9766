import fc from 'fast-check';
import { createLongHistory } from '../../../../dev/scenarios/histories';
import { createBackupText, exportText, importText, pickText, readAllValues } from '../../../../test/backupFiles';
import { launchStores, saveGoal, TODAY } from '../../../../test/createTestDevice';
import { setDayValue } from '../../../domain/journal/dayTable';
import { LANGUAGES } from '../../../domain/language';

const SEED = 5787;

const createTextArbitrary = (maxLength) =>
  fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom('\uFFFD', '\0', '"', '\\', 'א'),
    ),
    maxLength,
  });

function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [[...path, key], ...listPaths(value[key], [...path, key])]);
}

const VALID_TEXT = createBackupText();

const textMutation = fc
  .tuple(fc.nat(VALID_TEXT.length), fc.nat(40), fc.string({ maxLength: 3 }))
  .map(
    ([offset, removedLength, insertedText]) =>
      VALID_TEXT.slice(0, offset) + insertedText + VALID_TEXT.slice(offset + removedLength),
  );

const valueMutation = fc
  .tuple(
    fc.constantFrom(...listPaths(JSON.parse(VALID_TEXT))),
    fc.option(fc.jsonValue({ maxDepth: 1 }), { nil: undefined }),
  )
  .map(([path, value]) =>
    createBackupText((backup) => {
      path.slice(0, -1).reduce((parent, key) => parent[key], backup)[path.at(-1)] = value;
    }),
  );

describe('backup', () => {
  it('restores the exported journal on another phone without loss', async () => {
    const journalShape = fc.record({
      size: fc.record({
        goalCount: fc.integer({ min: 1, max: 12 }),
        dayCount: fc.integer({ min: 1, max: 90 }),
        entryRatio: fc.constantFrom(0.1, 0.6, 1),
      }),
      seed: fc.integer({ min: 1, max: 1e6 }),
      language: fc.constantFrom(...LANGUAGES),
      title: createTextArbitrary(79),
      note: createTextArbitrary(300),
    });

    await fc.assert(
      fc.asyncProperty(journalShape, async ({ size, seed, language, title, note }) => {
        const source = await launchStores({ scenario: createLongHistory(size, seed), language });
        const [firstGoal] = source.getJournal().goals;
        source.stores.goals.saveGoal(
          { title: 'Edited', category: { newName: 'New' }, points: 1, weekdays: [2], active: false },
          firstGoal.id,
        );
        const addedGoal = saveGoal(source.stores, { title: `x${title}` });
        source.stores.goals.toggleGoal(TODAY, addedGoal.id);
        source.stores.goals.deleteGoal(addedGoal.id);
        source.stores.journal.update((journal) => ({
          ...journal,
          dayNotes: setDayValue(journal.dayNotes, TODAY, { text: note, updatedAt: '2027-01-11T12:00:00Z' }),
        }));
        const text = await exportText(source.device, source.stores);
        source.stores.backupExport.resolveExport(true);

        const target = await launchStores({ scenario: 'first-run' });
        await importText(target.device, target.stores, Buffer.from(text).toString());

        expect((await target.device.launch()).journal.getState().journal).toEqual(source.getJournal());
      }),
      { seed: SEED, numRuns: 40 },
    );
  });

  it('never changes data when a mutated file is picked', async () => {
    const { device, stores, getJournal } = await launchStores({ scenario: 'sample' });
    const expectedJournal = getJournal();
    const expectedValues = await readAllValues(device.fakes.storage);

    await fc.assert(
      fc.asyncProperty(fc.oneof(textMutation, valueMutation), async (text) => {
        await pickText(device, stores, text);
        expect(getJournal()).toBe(expectedJournal);
      }),
      { seed: SEED, numRuns: 1000 },
    );

    expect(await readAllValues(device.fakes.storage)).toEqual(expectedValues);
  });

  it('opens after a restart whenever a mutated file is accepted', async () => {
    const { device, stores } = await launchStores();

    await fc.assert(
      fc.asyncProperty(fc.oneof(textMutation, valueMutation), async (text) => {
        const { candidate } = await pickText(device, stores, text);
        fc.pre(candidate !== undefined);
        await stores.backupImport.restoreBackup(candidate);
        expect((await device.launch()).journal.getState().status).toBe('ready');
      }),
      { seed: SEED, numRuns: 100 },
    );
  });
});
