import { readFileSync } from 'node:fs';
import { chooseFile, openSettingsRow } from '../backupSteps';
import { expect, test } from '../fixtures';

test('acceptance 8: a backup restores goals, entries and points after deleting all data', async ({ app, page }) => {
  await app.open();
  const readToday = async () => ({
    totalPoints: await app.find(/ in total$/, 'group').getAttribute('aria-label'),
    streak: await app.find(/ day streak$/, 'group').getAttribute('aria-label'),
    goals: await page.getByRole('checkbox').allInnerTexts(),
    doneGoals: await page.getByRole('checkbox', { checked: true }).allInnerTexts(),
  });
  const expectedToday = await readToday();
  await openSettingsRow(app, 'Backup');
  const download = page.waitForEvent('download');
  await app.tap('Export backup');
  const content = readFileSync(await (await download).path());
  await app.tap("Yes, it's saved");
  await app.tap('Back');
  await app.tap('Delete all data');
  await app.fill('Type “DELETE” to confirm', 'DELETE');
  await app.tap('Delete everything');
  await expect(app.find('Begin')).toBeVisible();
  await app.restart();

  await chooseFile(app, 'Restore from a backup', content);
  await app.tap('Replace');

  await expect(page.getByRole('checkbox')).toHaveCount(7);
  expect(await readToday()).toEqual(expectedToday);
});

test('acceptance 9: a random JSON file is refused and changes nothing', async ({ app }) => {
  await app.open();
  await openSettingsRow(app, 'Backup');

  await chooseFile(app, 'Import backup', '{"shopping":["challah","candles"]}');

  await expect(app.findText('Invalid backup file')).toBeVisible();
  await app.restart();
  await expect(app.find('35 today', 'group')).toBeVisible();
});

test('the backup reminder appears 30 days after the last export and can be dismissed', async ({ app }) => {
  await app.open();
  await app.tapDevControls('+1 week', '+1 week', '+1 week');
  await expect(app.findText('Time for a backup?')).toBeVisible();

  await app.find('Not now').last().tap();

  await expect(app.findText('Time for a backup?')).toBeHidden();
});
