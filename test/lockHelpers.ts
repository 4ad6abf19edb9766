import { corruptValue } from './backupFiles';
import { createTestDevice } from './createTestDevice';

export const TEST_PIN = '1234';
export const WRONG_PIN = '9999';
export const PROMPT = { message: 'Unlock your diary', cancelLabel: 'Cancel' };

/** Starts the stores, and returns the lock store once it has loaded. */
export async function launchLock(device) {
  const { lock } = await device.launch();
  // The lock runs its tasks in order, so this one ends after the load.
  await lock.refreshLockout();
  return lock;
}

/** Returns a device whose lock was just turned on. The app is still unlocked. */
export async function createDeviceWithPin() {
  const device = createTestDevice();
  await device.seed('no-goals');
  const lock = await launchLock(device);
  await lock.setPin(TEST_PIN);
  return { device, lock };
}

/** Returns a device that has just launched to the lock screen. */
export async function launchLocked() {
  const { device } = await createDeviceWithPin();
  return { device, lock: await launchLock(device) };
}

export async function submitWrongPins(lock, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await lock.checkPin(WRONG_PIN);
}

export function corruptSettings(device) {
  return corruptValue(device.services.storage, 'settings');
}
