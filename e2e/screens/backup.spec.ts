import { readFileSync } from 'node:fs';
import { chooseFile, openSettingsRow } from '../backupSteps';
import { test } from '../fixtures';

const BACKUP_TEXT = readFileSync('test/fixtures/backupVersion1.json', 'utf8');

test('backup', async ({ app }) => {
  await app.open();
  await openSettingsRow(app, app.t('backup.title'));
  await app.inspect('backup');
  await app.tap(app.t('backup.export.button'));
  await app.inspect('backup-saved-question');
  await app.tap(app.t('backup.saved.no'));
  await chooseFile(app, app.t('backup.import.button'), BACKUP_TEXT);
  await app.inspect('backup-import');
  await app.tap(app.t('common.cancel'));
  await chooseFile(app, app.t('backup.import.button'), BACKUP_TEXT.replace('2026-12-30"', '2027-02-30"'));
  await app.inspect('backup-invalid');
});

test('backup reminder', async ({ app }) => {
  await app.open();
  await app.tapDevControls('+1 week', '+1 week', '+1 week');
  await app.scrollTo(app.findText(app.t('backup.reminder.title')));
  await app.inspect('backup-reminder');
});

test('delete all data', async ({ app }) => {
  await app.open();
  await openSettingsRow(app, app.t('backup.erase.title'));
  await app.inspect('delete-data');
});

test.describe(() => {
  // The language setting is unreadable too, so the screen follows the device's locale.
  test.use({ locale: ({ language }, setLocale) => setLocale(language) });

  test('unreadable journal', async ({ app }) => {
    await app.open();
    await app.tapDevControls('Fail reads', 'Restart');
    await app.inspect('recovery');
  });
});
