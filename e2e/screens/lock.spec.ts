import { test } from '../fixtures';
import { enterPin, openLockSettings, TEST_PIN, turnLockOn, typeDigits, WRONG_PIN } from '../lockActions';

test('lock settings and the lock screen', async ({ app }) => {
  await app.open({ scenario: 'no-goals' });
  await app.tapDevControls('Biometrics: accept');
  await openLockSettings(app);
  await app.inspect('lock-settings-off');
  await app.tap(app.t('lock.settings.setPin'));
  await typeDigits(app, TEST_PIN);
  await app.inspect('lock-choose-pin');
  await app.tap(app.t('lock.confirm'));
  await enterPin(app, TEST_PIN);
  await app.tap(app.t('lock.unlockWith.fingerprint'), 'switch');
  await app.inspect('lock-settings-on');

  await app.tapDevControls('Biometrics: reject', 'Background for 61 s');
  await app.inspect('lock');
  await enterPin(app, WRONG_PIN);
  await app.inspect('lock-wrong-pin');
  for (let attempt = 1; attempt < 5; attempt++) await enterPin(app, WRONG_PIN);
  await app.inspect('lock-countdown');
  await app.tap(app.t('lock.forgot.title'));
  await app.inspect('lock-forgot-pin');
});

test('unreadable secure storage', async ({ app }) => {
  await app.open({ scenario: 'no-goals' });
  await turnLockOn(app);
  await app.tapDevControls('Fail secure reads');
  await app.restart();
  await app.inspect('lock-unreadable');
  await app.tap(app.t('common.tryAgain'));
  await app.tap(app.t('common.tryAgain'));
  await app.inspect('lock-unreadable-fallback');
});

test('missing PIN', async ({ app, page }) => {
  await app.open({ scenario: 'no-goals' });
  await turnLockOn(app);
  await page.evaluate(() => void indexedDB.deleteDatabase('pinkas-secure'));
  await app.restart();
  await app.inspect('lock-pin-missing');
});
