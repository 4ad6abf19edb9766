import { createTestDevice } from '../../../../test/createTestDevice';
import {
  corruptSettings,
  createDeviceWithPin,
  launchLock,
  launchLocked,
  PROMPT,
  TEST_PIN,
} from '../../../../test/lockHelpers';
import { LOCK_MARKER_KEY, LOCK_RECORD_KEY } from '../../../storage/lockStorage';

async function getLaunchStatus(device) {
  return (await launchLock(device)).getState().status;
}

/** An uninstall on iOS removes the app's storage and keeps its keychain items. */
async function reinstall({ services: { storage } }) {
  await storage.removeItems(await storage.getAllKeys());
}

async function launchWithUnreadableRecord() {
  const { device } = await createDeviceWithPin();
  device.controls.setState({ failsSecureStorageReads: true });
  return { device, lock: await launchLock(device) };
}

describe('launch', () => {
  it('is locked when a PIN is set', async () => {
    const { lock } = await launchLocked();

    expect(lock.getState().status).toBe('locked');
  });

  it('asks for no PIN when the hash was left by an earlier install', async () => {
    const { device } = await createDeviceWithPin();
    await reinstall(device);

    expect(await getLaunchStatus(device)).toBe('unlocked');
  });

  it('removes the hash of an earlier install', async () => {
    const { device } = await createDeviceWithPin();
    await reinstall(device);

    await launchLock(device);

    expect(await device.services.secureStorage.getItem(LOCK_RECORD_KEY)).toBeNull();
  });

  it('reports a missing hash in place of a prompt, until the user acknowledges it', async () => {
    const { device } = await createDeviceWithPin();
    await device.services.secureStorage.removeItem(LOCK_RECORD_KEY);
    const lock = await launchLock(device);
    const firstStatus = lock.getState().status;

    lock.acknowledgeMissingPin();
    await lock.refreshLockout();

    expect([firstStatus, await getLaunchStatus(device)]).toEqual(['pinMissing', 'unlocked']);
  });

  it('is locked when the marker is unreadable and a hash exists', async () => {
    const { device } = await createDeviceWithPin();
    await device.services.storage.setItem(LOCK_MARKER_KEY, 'tr');

    expect(await getLaunchStatus(device)).toBe('locked');
  });

  it('is locked when the settings are corrupt, the marker is lost and a hash exists', async () => {
    const { device } = await createDeviceWithPin();
    await corruptSettings(device);
    await device.services.storage.removeItems([LOCK_MARKER_KEY]);

    expect(await getLaunchStatus(device)).toBe('locked');
  });

  it('restores a lost marker on unlock, so the lock outlasts the recovery', async () => {
    const { device } = await createDeviceWithPin();
    await corruptSettings(device);
    await device.services.storage.removeItems([LOCK_MARKER_KEY]);

    await (await launchLock(device)).checkPin(TEST_PIN);

    expect(await device.services.storage.getItem(LOCK_MARKER_KEY)).toBe('true');
  });

  it('stays locked after the journal is replaced', async () => {
    const { device } = await createDeviceWithPin();
    const { journal } = await device.launch();

    await journal.replace(journal.createInitialJournal());

    expect(await getLaunchStatus(device)).toBe('locked');
  });

  it.each(['failsSecureStorageReads', 'failsStorageReads'])('is unlocked without a PIN when %s', async (fault) => {
    const device = createTestDevice();
    device.controls.setState({ [fault]: true });

    expect(await getLaunchStatus(device)).toBe('unlocked');
  });
});

describe('launch with unreadable secure storage', () => {
  it('stays locked', async () => {
    const { lock } = await launchWithUnreadableRecord();

    expect(lock.getState()).toMatchObject({ status: 'locked', record: null });
  });

  it('stays locked when the record is malformed', async () => {
    const { device } = await createDeviceWithPin();
    await device.services.secureStorage.setItem(LOCK_RECORD_KEY, '{}');

    expect(await getLaunchStatus(device)).toBe('locked');
  });

  it('accepts the PIN after a successful retry', async () => {
    const { device, lock } = await launchWithUnreadableRecord();
    device.controls.setState({ failsSecureStorageReads: false });

    await lock.load();

    expect(await lock.checkPin(TEST_PIN)).toBe('correct');
  });

  it.each([
    [1, 'accept', 'locked'],
    [2, 'reject', 'locked'],
    [2, 'accept', 'unlocked'],
  ])("after %i retries, the phone's answer %s leaves it %s", async (retryCount, biometricsMode, expectedStatus) => {
    const { device, lock } = await launchWithUnreadableRecord();
    device.controls.setState({ biometricsMode });
    for (let retry = 0; retry < retryCount; retry++) await lock.load();

    await lock.unlockAsDeviceOwner(PROMPT);

    expect(lock.getState().status).toBe(expectedStatus);
  });
});
