import { createTestDevice, launchStores } from '../../../test/createTestDevice';

async function readFirstRunSettings(deviceOptions) {
  return (await createTestDevice(deviceOptions).launch()).journal.getState().journal.settings;
}

describe('first run', () => {
  it.each([
    [['iw-IL'], 'he'],
    [['es-MX'], 'es'],
    [['de-DE'], 'en'],
    [['de-DE', 'fr_CA'], 'fr'],
    [[], 'en'],
  ])('maps the device languages %j to %s', async (languageTags, expectedLanguage) => {
    expect((await readFirstRunSettings({ languageTags })).language).toBe(expectedLanguage);
  });

  it('chooses the calendar of Israel in its time zone', async () => {
    expect((await readFirstRunSettings({ timeZone: 'Asia/Jerusalem' })).region).toBe('israel');
  });
});

describe('setLanguage', () => {
  it('translates the library goals that were not renamed', async () => {
    const { stores, getJournal } = await launchStores({ scenario: 'sample' });
    const [goal] = getJournal().goals;
    stores.goals.saveGoal({ ...goal, category: { id: goal.categoryId }, title: 'My own words' }, goal.id);

    stores.settings.setLanguage('he');

    expect(getJournal().goals.slice(0, 2)).toMatchObject([
      { title: 'My own words' },
      { title: expect.stringMatching(/^[א-ת]/) },
    ]);
  });
});

describe('updateSettings', () => {
  it('rejects a value that the next launch could not read', async () => {
    const { stores } = await launchStores();

    expect(() => stores.settings.updateSettings({ lastExportDate: undefined })).toThrow(
      expect.objectContaining({ code: 'invalidValue' }),
    );
  });
});
