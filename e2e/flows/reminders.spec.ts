import { expect, test } from '../fixtures';

const DENIAL_MESSAGE = 'Allow notifications in system settings';

test.beforeEach(async ({ app }) => {
  await app.open({ scenario: 'no-goals' });
  await app.tap('Settings', 'tab');
});

test('acceptance 12: a denied permission turns the reminder off and shows the help message', async ({ app }) => {
  await app.tapDevControls('Deny notifications');

  await app.tap('Shacharit', 'switch');

  await expect(app.findText(DENIAL_MESSAGE)).toBeVisible();
  await expect(app.find('Shacharit', 'switch')).not.toBeChecked();
});

test('a reminder keeps its time across a restart', async ({ app }) => {
  await app.tap('Shacharit', 'switch');
  await app.tap('7:00');
  await app.find('Hour', 'combobox').selectOption('06');
  await app.find('Minute', 'combobox').selectOption('45');
  await app.tap('Save');

  await app.restart();
  await app.tap('Settings', 'tab');

  await expect(app.find('Shacharit', 'switch')).toBeChecked();
  await expect(app.find('6:45')).toBeVisible();
});

test('a revoked permission is noticed on resume', async ({ app }) => {
  await app.tap('Mincha', 'switch');

  await app.tapDevControls('Deny notifications', 'Background for 61 s');

  await expect(app.findText(DENIAL_MESSAGE)).toBeVisible();
  await expect(app.find('Mincha', 'switch')).not.toBeChecked();
});
