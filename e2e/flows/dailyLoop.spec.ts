import { expect, test } from '../fixtures';

const GOAL_TITLE = 'Call my parents';
const DEFAULT_ORDER = ['Prayer', 'Torah study', 'Speech'];

async function skipThroughOnboarding(app) {
  await app.open({ scenario: 'first-run' });
  for (const label of ['Begin', 'I understand', 'Skip for now']) await app.tap(label);
}

async function createFirstGoal(app, points = '10') {
  await app.tap('Add goal');
  await app.fill('Title', GOAL_TITLE);
  await app.fill('Points', points);
  await app.tap('Save goal');
  await app.tap('Continue');
}

async function expectFigures(app, ...figures: string[]) {
  for (const figure of figures) await expect(app.find(figure, 'group')).toBeVisible();
}

function findStripDays(app) {
  return app.find('Days you can correct', 'radiogroup').getByRole('radio');
}

/** Lists the default categories from the top of the screen down. The list positions its rows absolutely. */
async function listCategoryOrder(app) {
  const rows = await Promise.all(
    DEFAULT_ORDER.map(async (name) => ({ name, ...(await app.find(name).boundingBox()) })),
  );
  return rows.sort((first, second) => first.y - second.y).map(({ name }) => name);
}

test('acceptance 1: an empty first run shows no goals and 0 points', async ({ app }) => {
  await skipThroughOnboarding(app);

  await expect(app.findText('No goals yet')).toBeVisible();
  await expectFigures(app, '0 today', '0 in total');
});

test('acceptance 2: a ticked goal earns its points and starts a streak', async ({ app }) => {
  await app.open({ scenario: 'no-goals' });
  await createFirstGoal(app, '15');

  await app.tap(GOAL_TITLE, 'checkbox');

  await expectFigures(app, '15 today', '15 in total', '1 day streak');
});

test('acceptance 3: a tick 3 days back is saved and extends the streak', async ({ app }) => {
  await app.open({ scenario: 'no-goals' });
  await createFirstGoal(app);
  await findStripDays(app).nth(0).tap();
  await app.tap('Start from this day');
  await app.tap(GOAL_TITLE, 'checkbox');
  await expectFigures(app, '10 that day', '0 day streak');

  for (const dayIndex of [1, 2]) {
    await findStripDays(app).nth(dayIndex).tap();
    await app.tap(GOAL_TITLE, 'checkbox');
  }
  await app.tap('Continue');
  await app.restart();

  await expectFigures(app, '0 today', '30 in total', '3 day streak');
});

test('acceptance 4: the strip holds four days, also on its oldest day', async ({ app, page }) => {
  const expectedDays = [/^Fri.*29/, /^Shabbat.*1/, /^Sun.*2/, /^Today.*3/];
  await app.open();
  await expect(findStripDays(app)).toHaveText(expectedDays);

  await findStripDays(app).first().tap();

  await expect(app.find('Friday, 29 Tevet', 'heading')).toBeVisible();
  await expect(findStripDays(app)).toHaveText(expectedDays);
  await expect(page.getByLabel(/28 Tevet/)).toHaveCount(0);
});

test('acceptance 5: a category dragged to the top stays there after a restart', async ({ app }) => {
  await app.open({ scenario: 'no-goals' });
  await app.tap('Goals and categories');

  await app.touchAndDrag(app.find('Speech'), -150);
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await app.restart();
  await app.tap('Goals and categories');

  await expect.poll(() => listCategoryOrder(app)).toEqual(['Speech', 'Prayer', 'Torah study']);
});

test('a swipe over the categories scrolls instead of reordering', async ({ app }) => {
  await app.open();
  await app.tap('Goals and categories');
  const heading = app.find('Categories', 'heading');
  const boxBefore = await heading.boundingBox();

  await app.touchAndDrag(app.find('Speech'), -200, 0);

  expect((await heading.boundingBox()).y).toBeLessThan(boxBefore.y - 100);
  expect(await listCategoryOrder(app)).toEqual(DEFAULT_ORDER);
});

test('acceptance 11: Hebrew mirrors the layout and writes the date in Hebrew letters', async ({ app }) => {
  await app.open();
  await app.tap('Settings', 'tab');
  await app.tap('Language');

  await app.tap('עברית', 'radio');

  await expect(app.findText(/^ג׳ בשבט תשפ״ז/).last()).toBeVisible();
  const [firstTab, lastTab] = await Promise.all(['היום', 'הגדרות'].map((name) => app.find(name, 'tab').boundingBox()));
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
});

test('a new user finds the first goal ticked after a restart', async ({ app }) => {
  await skipThroughOnboarding(app);
  await createFirstGoal(app);
  await app.tap(GOAL_TITLE, 'checkbox');

  await app.restart();

  await expect(app.find(GOAL_TITLE, 'checkbox')).toBeChecked();
});

test('four goals can be ticked without scrolling', async ({ app, page }) => {
  // The status bar and the home indicator of a 390×844 phone take 47 and 34 points, which the browser lacks.
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
  await app.open();

  for (const index of [0, 1, 2, 3]) await expect(page.getByRole('checkbox').nth(index)).toBeInViewport({ ratio: 1 });
});

test('a deleted goal keeps its points and shows as removed', async ({ app }) => {
  await app.open();
  await app.longPress(app.find('Learn one mishnah', 'checkbox'));

  await app.tap('Delete goal');
  await app.tap('Delete');

  await expect(app.find('Learn one mishnah (removed)', 'checkbox')).toBeDisabled();
  await expectFigures(app, '35 today');
});

test('deleting a category moves its goals to the chosen one', async ({ app }) => {
  await app.open();
  await app.tap('Goals and categories');
  await app.tap('Torah study');

  await app.tap('Delete category');
  await app.tap('Prayer', 'radio');
  await app.tap('Move and delete');
  await app.restart();
  await app.tap('Goals and categories');

  await expect(app.find('Prayer, 5 goals')).toBeVisible();
  await expect(app.find('Torah study')).toHaveCount(0);
});
