import { launchStores, saveGoal } from '../../../test/createTestDevice';
import { listCategories } from '../../domain/goals/categories';
import { MAX_CATEGORY_COUNT } from '../../domain/journal/limits';

async function launchWithCategories() {
  const { device, stores, getJournal } = await launchStores();
  return {
    device,
    stores,
    getJournal,
    ids: getJournal().categories.map(({ id }) => id),
    listNames: () => listCategories(getJournal().categories).map(({ name }) => name),
    saveCategory: (name, id?) => stores.categories.saveCategory({ name, icon: 'star', color: 'blue' }, id),
  };
}

describe('moveCategory', () => {
  it.each([
    [2, 0, ['Speech', 'Prayer', 'Torah study']],
    [0, 1, ['Torah study', 'Prayer', 'Speech']],
    [0, 2, ['Torah study', 'Speech', 'Prayer']],
  ])('moves index %i to %i', async (fromIndex, toIndex, expectedNames) => {
    const { stores, ids, listNames } = await launchWithCategories();

    stores.categories.moveCategory(ids[fromIndex], toIndex);

    expect(listNames()).toEqual(expectedNames);
  });

  it('does not count a deleted category in the index', async () => {
    const { stores, ids, listNames } = await launchWithCategories();
    await stores.categories.deleteCategory(ids[0]);

    stores.categories.moveCategory(ids[1], 1);

    expect(listNames()).toEqual(['Speech', 'Torah study']);
  });
});

describe('deleteCategory', () => {
  it('rejects a category that has goals', async () => {
    const { stores, ids } = await launchWithCategories();
    saveGoal(stores, { active: false });

    await expect(stores.categories.deleteCategory(ids[0])).rejects.toMatchObject({ code: 'categoryNotEmpty' });
  });

  it('moves the goals to the target category', async () => {
    const { stores, ids, getJournal } = await launchWithCategories();
    saveGoal(stores);

    await stores.categories.deleteCategory(ids[0], ids[2]);

    expect(getJournal().goals[0].categoryId).toBe(ids[2]);
  });

  it('is undone at the next launch when the moved goals could not be saved', async () => {
    const { device, stores, ids } = await launchWithCategories();
    saveGoal(stores);
    await stores.journal.save();
    const { setItem } = device.fakes.storage;
    device.fakes.storage.setItem = (key, text) =>
      key.endsWith(':goals') ? Promise.reject(new Error('disk full')) : setItem(key, text);

    await stores.categories.deleteCategory(ids[0], ids[2]);
    await stores.journal.save();

    const { journal } = (await device.launch()).journal.getState();
    expect(listCategories(journal.categories).map(({ id }) => id)).toEqual(ids);
  });

  it('keeps the row that a deleted goal refers to', async () => {
    const { stores, ids, getJournal } = await launchWithCategories();
    stores.goals.deleteGoal(saveGoal(stores).id);

    await stores.categories.deleteCategory(ids[0]);

    expect(getJournal().categories[0]).toMatchObject({ id: ids[0], deletedAt: expect.any(String) });
  });
});

describe('saveCategory', () => {
  it('rejects a category beyond the limit', async () => {
    const { ids, saveCategory } = await launchWithCategories();
    for (let count = ids.length; count < MAX_CATEGORY_COUNT; count++) saveCategory(`Category ${count}`);

    expect(() => saveCategory('One more')).toThrow(expect.objectContaining({ code: 'categoryLimit' }));
  });

  it('stops a built-in category from following the language only when its name changes', async () => {
    const { stores, ids, listNames, saveCategory } = await launchWithCategories();
    saveCategory('Davening', ids[0]);
    saveCategory('Torah study', ids[1]);

    stores.settings.setLanguage('he');

    expect(listNames()).toEqual(['Davening', 'לימוד תורה', 'דיבור']);
  });
});
