import { test } from '../fixtures';

test('SOS', async ({ app, page }) => {
  await app.open();
  await app.inspect('sos-button');
  await app.tap(app.t('sos.button'));
  await app.find(app.t('sos.breathing.hold')).waitFor();
  await app.inspect('sos');
  await page.getByRole('radio').last().tap();
  await app.inspect('sos-encouragement');
});

test('SOS paused, with reduced motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open();
  await app.tap(app.t('sos.button'));
  await page.clock.fastForward(9000);
  await app.tapDevControls('Background for 61 s');
  await app.inspect('sos-paused-reduced-motion');
});
