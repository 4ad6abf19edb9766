import { test } from '../fixtures';

test('share a day', async ({ app }) => {
  await app.open();
  await app.tap(app.t('today.shareDay'));
  await app.inspect('share-day');
  await app.tap(app.t('share.showTitles'), 'switch');
  await app.inspect('share-day-titles');
});

test('share a day with many goals', async ({ app, page }) => {
  await app.open({ scenario: 'ten-years' });
  const undoneGoals = page.getByRole('checkbox', { checked: false });
  for (let tickCount = 0; tickCount < 4; tickCount++) await undoneGoals.first().tap();
  await app.tap(app.t('today.shareDay'));
  await app.tap(app.t('share.showTitles'), 'switch');
  await app.scrollTo(app.findText(app.t('share.previewNote')));
  await app.inspect('share-day-many-goals');
});

test('share a long quote, and a failure', async ({ app, page }) => {
  await app.open({ now: '2027-11-05T12:00:00-04:00' });
  await app.tap(app.t('inspiration.share'));
  await app.inspect('share-quote');
  await page.evaluate(() => {
    HTMLImageElement.prototype.decode = () => Promise.reject(new Error('simulated capture failure'));
  });
  await app.tap(app.t('share.action'));
  await app.inspect('share-failed');
});
