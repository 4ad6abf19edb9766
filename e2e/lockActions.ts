import type { AppDriver } from './AppDriver';

export const TEST_PIN = '1234';
export const WRONG_PIN = '9999';

export async function typeDigits(app: AppDriver, digits: string) {
  for (const digit of digits) await app.tap(digit);
}

export async function enterPin(app: AppDriver, pin: string) {
  await typeDigits(app, pin);
  await app.tap(app.t('lock.confirm'));
  await app.find(app.t('lock.digitCount', { digitCount: pin.length }), 'img').waitFor({ state: 'hidden' });
}

export async function openLockSettings(app: AppDriver) {
  await app.tap(app.t('settings.title'), 'tab');
  await app.tap(app.t('lock.title'));
}

/** Starts on a tab and ends on the lock settings. */
export async function turnLockOn(app: AppDriver) {
  await openLockSettings(app);
  await app.tap(app.t('lock.settings.setPin'));
  await enterPin(app, TEST_PIN);
  await enterPin(app, TEST_PIN);
  await app.findText(app.t('lock.settings.onTitle')).waitFor();
}
