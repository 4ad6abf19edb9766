import { readFileSync } from 'node:fs';
import { listDates } from '../../src/domain/calendar/dates';
import { chooseFile, openSettingsRow } from '../backupSteps';
import { test } from '../fixtures';

test('progress with a history', async ({ app, page }) => {
  await app.open();
  await app.tap(app.t('progress.title'), 'tab');
  await app.tap(app.t('progress.chart.previousDay'));
  await app.inspect('progress');
  await page.getByRole('button', { expanded: false }).first().tap();
  await app.scrollTo(app.find(app.t('progress.achievements'), 'heading'));
  await app.inspect('progress-scrolled');
  await app.tap(new RegExp(`^${app.t('progress.achievement.streak-7.label')},`));
  await app.inspect('achievement-unlocked');
  await app.tap(app.t('common.close'));
  await app.tap(new RegExp(`^${app.t('progress.achievement.streak-100.label')},`));
  await app.inspect('achievement-locked');
});

test('progress with large numbers', async ({ app }) => {
  await app.open({ scenario: 'ten-years' });
  await app.tap(app.t('progress.title'), 'tab');
  await app.inspect('progress-ten-years');
});

test('progress after a long break', async ({ app, page }) => {
  await app.open();
  await page.clock.setSystemTime('2027-03-01T19:30:00-05:00');
  await app.restart();
  await app.tap(app.t('progress.title'), 'tab');
  await app.inspect('progress-after-break');
});

test('progress of a new user, and the first celebration', async ({ app }) => {
  await app.open({ scenario: 'no-goals' });
  await app.tap(app.t('progress.title'), 'tab');
  await app.inspect('progress-empty');
  await app.tap(app.t('today.addGoal'));
  await app.fill(app.t('goalEditor.titleLabel'), 'Tehillim');
  await app.tap(app.t('goalEditor.save'));
  await app.inspect('celebration');
  await app.tap(app.t('common.continue'));
  await app.inspect('progress-without-ticks');
});

test('a celebration that several achievements share', async ({ app }) => {
  const backup = JSON.parse(readFileSync('test/fixtures/backupVersion1.json', 'utf8'));
  const [entry] = backup.data.dayEntries;
  backup.data.dayEntries = listDates('2027-01-01', '2027-01-10').map((date) => ({
    ...entry,
    date,
    done: true,
    pointsAwarded: 100,
  }));
  backup.data.achievements = [];
  backup.data.settings.language = app.language;
  await app.open();
  await openSettingsRow(app, app.t('backup.title'));
  await chooseFile(app, app.t('backup.import.button'), JSON.stringify(backup));
  await app.page.getByRole('dialog').getByRole('button').last().tap();
  await app.find(app.t('progress.celebration.several'), 'dialog').waitFor();
  await app.inspect('celebration-shared');
});
