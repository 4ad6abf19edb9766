import { expect, test } from '../fixtures';

test('acceptance 6: adding a package twice adds its goals once', async ({ app, page }) => {
  await app.open();
  const initialGoalCount = await page.getByRole('checkbox').count();
  await app.tap('Browse library');
  await app.tap('More');
  await app.tap('Gratitude', 'radio');
  const goalPackage = app.find('Noticing the good', 'group');

  await goalPackage.getByRole('button', { name: 'Add all' }).tap();
  await expect(app.findText('5 goals added')).toBeVisible();
  await goalPackage.getByRole('button', { name: 'Add all' }).tap();

  await expect(app.findText('You already have all of these goals')).toBeVisible();
  await expect(goalPackage.getByText('Added', { exact: true })).toHaveCount(5);
  await app.restart();
  await expect(page.getByRole('checkbox')).toHaveCount(initialGoalCount + 5);
});

test('a single goal from the end of the library appears on Today in its category', async ({ app, page }) => {
  await app.open();
  await app.tap('Browse library');
  const goalRow = app.find('Forgive one small hurt', 'group');
  await expect(async () => {
    await page.getByRole('group').last().scrollIntoViewIfNeeded();
    await expect(goalRow).toBeAttached({ timeout: 500 });
  }).toPass();

  await goalRow.getByRole('button', { name: 'Add' }).tap();
  await app.tap('Back');

  await expect(app.find('Elul and teshuvah', 'heading')).toBeVisible();
  await expect(app.find('Forgive one small hurt', 'checkbox')).toBeVisible();
});

test('a package added during onboarding appears on Today', async ({ app }) => {
  await app.open({ scenario: 'first-run' });
  await app.tap('Begin');
  await app.tap('I understand');

  await app.find('A mindful morning', 'group').getByRole('button', { name: 'Add' }).tap();
  await app.tap('Continue');

  await expect(app.findText('Say Modeh Ani on waking')).toBeVisible();
});
