import { test } from '../fixtures';

test.beforeEach(async ({ app }) => {
  await app.open({ scenario: 'no-goals' });
  await app.tap(app.t('settings.title'), 'tab');
});

test('reminders and the time sheet', async ({ app }) => {
  await app.tap(app.t('reminders.prayers.shacharit'), 'switch');
  await app.tap(app.t('reminders.prayers.mincha'), 'switch');
  await app.inspect('reminders');
  await app.tap('7:00');
  await app.inspect('reminders-time');
});

test('reminders with the permission denied', async ({ app }) => {
  await app.tapDevControls('Deny notifications');
  await app.tap(app.t('reminders.prayers.shacharit'), 'switch');
  await app.find(app.t('reminders.problems.permissionDenied.action')).scrollIntoViewIfNeeded();
  await app.inspect('reminders-denied');
});
