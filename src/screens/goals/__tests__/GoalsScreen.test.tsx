import { screen } from '@testing-library/react-native';
import { saveGoal } from '../../../../test/createTestDevice';
import { renderApp } from '../../../../test/renderApp';

async function renderGoalsScreen(options = {}) {
  const app = await renderApp(options);
  await app.press('Goals and categories');
  return app;
}

function listCategoryRows() {
  return screen.getAllByRole('button', { name: /, \d+ goals?$/ }).map(({ props }) => props.accessibilityLabel);
}

describe('GoalsScreen', () => {
  it('lists the categories in order with their goal counts', async () => {
    await renderGoalsScreen({ scenario: 'sample' });

    expect(listCategoryRows()).toEqual(['Prayer, 3 goals', 'Torah study, 2 goals', 'Speech, 2 goals']);
  });

  it('opens an inactive goal in the editor', async () => {
    const prepare = (stores) => saveGoal(stores, { title: 'Call home', active: false });
    const { press } = await renderGoalsScreen({ scenario: 'sample', prepare });

    await press('Call home, Every day · 10 points');

    expect(screen.getByRole('switch', { name: 'Active' })).not.toBeChecked();
  });

  it('adds a category at the end', async () => {
    const { press, fill } = await renderGoalsScreen();
    await press('New category');
    await fill('Category name', 'Parents');

    await press('Save');

    expect(listCategoryRows().at(-1)).toBe('Parents, 0 goals');
  });

  it.each([
    [' ', 'Give the category a name'],
    ['speech', 'Another category has this name'],
    ['a'.repeat(41), 'Use at most 40 characters'],
  ])('rejects the category name %j', async (name, expectedError) => {
    const { press, fill } = await renderGoalsScreen();
    await press('New category');
    await fill('Category name', name);

    await press('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('saves a new name, color and icon', async () => {
    const { device, press, fill } = await renderGoalsScreen();
    await press(/^Prayer,/);
    await fill('Category name', 'Davening');
    await press('Purple', 'radio');
    await press('Moon', 'radio');

    await press('Save');

    const { categories } = (await device.launch()).journal.getState().journal;
    expect(categories[0]).toMatchObject({ name: 'Davening', color: 'purple', icon: 'moon' });
  });

  it('keeps what was typed when the sheet is closed and opened again', async () => {
    const { press, fill } = await renderGoalsScreen();
    await press('New category');
    await fill('Category name', 'Parents');

    await press('Close');
    await press('New category');

    expect(screen.getByLabelText('Category name')).toHaveDisplayValue('Parents');
  });

  it('reorders without dragging', async () => {
    const { press } = await renderGoalsScreen();
    await press(/^Speech,/);

    await press('Move up');
    await press('Close');

    expect(listCategoryRows()).toEqual(['Prayer, 0 goals', 'Speech, 0 goals', 'Torah study, 0 goals']);
  });
});

describe('deleting a category', () => {
  async function startDeletion(options = {}) {
    const app = await renderGoalsScreen(options);
    await app.press(/^Prayer,/);
    await app.press('Delete category');
    return app;
  }

  it('needs only a confirmation when it is empty', async () => {
    const { press } = await startDeletion();

    await press('Delete');

    expect(listCategoryRows()).toEqual(['Torah study, 0 goals', 'Speech, 0 goals']);
  });

  it('moves its goals to the chosen category', async () => {
    const { press } = await startDeletion({ scenario: 'sample' });
    await press('Speech', 'radio');

    await press('Move and delete');

    expect(listCategoryRows()).toEqual(['Torah study, 2 goals', 'Speech, 5 goals']);
  });

  it('moves nothing when the confirmation is cancelled', async () => {
    const { press } = await startDeletion({ scenario: 'sample' });
    await press('Speech', 'radio');

    await press('Cancel');

    expect(listCategoryRows()).toEqual(['Prayer, 3 goals', 'Torah study, 2 goals', 'Speech, 2 goals']);
  });

  it('asks for another category when it is the only one', async () => {
    async function prepare(stores) {
      const [prayer, ...otherCategories] = stores.journal.getState().journal.categories;
      for (const { id } of otherCategories) await stores.categories.deleteCategory(id, prayer.id);
    }

    await startDeletion({ scenario: 'sample', prepare });

    expect(screen.getByText('Add another category for its goals first.')).toBeOnTheScreen();
  });
});
