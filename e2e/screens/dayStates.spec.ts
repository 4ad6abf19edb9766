import { createFormatters } from '../../src/locales/formatters';
import { test } from '../fixtures';

const SHABBAT = 6;

async function openStripDay(app, dayIndex) {
  await app.find(app.t('today.strip'), 'radiogroup').getByRole('radio').nth(dayIndex).tap();
}

test('a completed day', async ({ app, page }) => {
  await app.open();
  const undoneGoals = page.getByRole('checkbox', { checked: false });
  for (let undoneCount = await undoneGoals.count(); undoneCount > 0; undoneCount--) await undoneGoals.first().tap();
  await app.findText(app.t('today.encouragement.complete')).evaluate((text) => text.scrollIntoView({ block: 'end' }));
  await app.inspect('today-complete');
});

test('a day with nothing planned, and a day before the goals began', async ({ app }) => {
  await app.open({ scenario: 'no-goals' });
  await app.tap(app.t('today.addGoal'));
  await app.fill(app.t('goalEditor.titleLabel'), app.t('goalEditor.titlePlaceholder'));
  await app.tap(createFormatters(app.language).formatWeekday(SHABBAT, 'long'), 'radio');
  await app.tap(app.t('goalEditor.save'));
  await app.tap(app.t('common.continue'));
  await app.findText(app.t('goalEditor.savedForOtherDays')).waitFor({ state: 'hidden' });
  await app.inspect('today-nothing-planned');
  await openStripDay(app, 1);
  await app.inspect('past-day-before-goals');
});

test('a removed goal', async ({ app, page }) => {
  await app.open();
  const goalRow = page.getByRole('checkbox').first();
  const removedTitle = app.t('today.removedGoal', { title: await goalRow.getAttribute('aria-label') });
  await app.longPress(goalRow);
  await app.tap(app.t('goalEditor.delete'));
  await page.getByRole('dialog').getByRole('button').last().tap();
  await openStripDay(app, 2);
  await app.find(removedTitle, 'checkbox').scrollIntoViewIfNeeded();
  await app.inspect('past-day-removed-goal');
  await app.tap(app.t('today.pastDay.backToToday'));
  await app.tap(app.t('progress.title'), 'tab');
  await page.getByRole('button', { expanded: false }).first().tap();
  await app.tap(removedTitle);
  await app.inspect('goal-detail-removed');
});
