import { test } from '../fixtures';

test('onboarding', async ({ app }) => {
  await app.open({ scenario: 'first-run' });
  await app.inspect('onboarding-welcome');
  await app.tap(app.t('onboarding.begin'));
  await app.inspect('onboarding-disclaimer');
  await app.tap(app.t('onboarding.acknowledge'));
  await app.inspect('onboarding-first-goal');
});

test('today without goals', async ({ app }) => {
  await app.open({ scenario: 'no-goals' });
  await app.inspect('today-empty');
});

test('today and a past day', async ({ app }) => {
  await app.open();
  await app.inspect('today');
  const strip = app.find(app.t('today.strip'), 'radiogroup');
  await app.scrollTo(strip);
  await app.inspect('today-scrolled');
  await strip.getByRole('radio').nth(1).tap();
  await app.inspect('past-day');
});

test('today with large numbers and a failed save', async ({ app, page }) => {
  await app.open({ scenario: 'ten-years' });
  await app.tapDevControls('Fail writes');
  await page.getByRole('checkbox').first().tap();
  await app.inspect('today-ten-years-save-failed');
});

test('goal editor', async ({ app, page }) => {
  await app.open();
  await app.longPress(page.getByRole('checkbox').first());
  await app.inspect('goal-editor');
  await app.tap(app.t('goalEditor.delete'));
  await app.inspect('goal-editor-delete');
  await app.tap(app.t('common.cancel'));
  await app.fill(app.t('goalEditor.titleLabel'), '');
  await app.tap(app.t('categories.new'), 'radio');
  await app.tap(app.t('goalEditor.save'));
  await app.inspect('goal-editor-errors');
});

test('goals and categories', async ({ app, page }) => {
  await app.open();
  await app.tap(app.t('categories.title'));
  await app.inspect('goals');
  await page.getByRole('button').nth(1).tap();
  await app.inspect('category-sheet');
  await app.tap(app.t('categories.delete'));
  await app.inspect('category-move-goals');
});

test('settings', async ({ app }) => {
  await app.open();
  await app.tap(app.t('settings.title'), 'tab');
  await app.inspect('settings');
  await app.tap(app.t('settings.language'));
  await app.inspect('settings-language');
  await app.tap(app.t('common.close'));
  await app.scrollTo(app.find(app.t('settings.region')));
  await app.inspect('settings-scrolled');
  await app.tap(app.t('settings.showDisclaimer'));
  await app.inspect('disclaimer');
});
