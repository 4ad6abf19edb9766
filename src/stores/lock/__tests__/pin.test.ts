import { createHash } from 'node:crypto';
import { createTestDevice } from '../../../../test/createTestDevice';
import {
  createDeviceWithPin,
  launchLock,
  launchLocked,
  PROMPT,
  TEST_PIN,
  WRONG_PIN,
} from '../../../../test/lockHelpers';
import { LOCK_MARKER_KEY, LOCK_RECORD_KEY } from '../../../storage/lockStorage';

async function readRecord(device) {
  return JSON.parse(await device.services.secureStorage.getItem(LOCK_RECORD_KEY));
}

describe('setPin', () => {
  it('stores a salted SHA-256 hash in secure storage', async () => {
    const { device } = await createDeviceWithPin();

    const { pinHash, pinSalt } = await readRecord(device);

    expect(pinHash).toBe(
      createHash('sha256')
        .update(pinSalt + TEST_PIN)
        .digest('hex'),
    );
  });

  it('uses a new salt each time', async () => {
    const { device, lock } = await createDeviceWithPin();
    const { pinSalt } = await readRecord(device);

    await lock.setPin(TEST_PIN);

    expect((await readRecord(device)).pinSalt).not.toBe(pinSalt);
  });

  it.each(['', '123', '123456789', '12a4', '١٢٣٤'])('rejects %j', async (pin) => {
    const { lock } = await createDeviceWithPin();

    await expect(lock.setPin(pin)).rejects.toMatchObject({ code: 'invalidValue' });
  });

  it('keeps leading zeros', async () => {
    const { lock } = await createDeviceWithPin();

    await lock.setPin('00001234');

    expect([await lock.checkPin('1234'), await lock.checkPin('00001234')]).toEqual(['wrong', 'correct']);
  });

  it.each(['storage', 'secureStorage'])('leaves the lock off when the write to %s fails', async (serviceName) => {
    const device = createTestDevice();
    const lock = await launchLock(device);
    jest.spyOn(device.services[serviceName], 'setItem').mockRejectedValueOnce(new Error('disk full'));

    await expect(lock.setPin(TEST_PIN)).rejects.toThrow('disk full');

    expect((await launchLock(device)).getState()).toMatchObject({ status: 'unlocked', isEnabled: false });
  });

  it('keeps the previous PIN when a change cannot be stored', async () => {
    const { device, lock } = await createDeviceWithPin();
    jest.spyOn(device.services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

    await expect(lock.setPin('5678')).rejects.toThrow('disk full');

    expect(await lock.checkPin(TEST_PIN)).toBe('correct');
  });

  it('keeps the biometric setting when the PIN changes', async () => {
    const { device, lock } = await createDeviceWithPin();
    await lock.setBiometricEnabled(true);

    await lock.setPin('5678');

    expect((await readRecord(device)).biometricEnabled).toBe(true);
  });
});

describe('checkPin', () => {
  it('unlocks with the correct PIN', async () => {
    const { lock } = await launchLocked();

    await lock.checkPin(TEST_PIN);

    expect(lock.getState().status).toBe('unlocked');
  });

  it('stays locked with a wrong PIN', async () => {
    const { lock } = await launchLocked();

    await lock.checkPin(WRONG_PIN);

    expect(lock.getState().status).toBe('locked');
  });

  it('unlocks when the journal storage is full', async () => {
    const { device, lock } = await launchLocked();
    device.controls.setState({ failsStorageWrites: true });

    expect(await lock.checkPin(TEST_PIN)).toBe('correct');
  });
});

describe('unlockWithBiometrics', () => {
  it.each([
    [true, 'accept', 'unlocked'],
    [true, 'reject', 'locked'],
    [false, 'accept', 'locked'],
  ])('with biometricEnabled %s and the answer %s is %s', async (biometricEnabled, biometricsMode, expectedStatus) => {
    const { device, lock } = await launchLocked();
    await lock.setBiometricEnabled(biometricEnabled);
    device.controls.setState({ biometricsMode });

    await lock.unlockWithBiometrics(PROMPT);

    expect(lock.getState().status).toBe(expectedStatus);
  });
});

describe('erase', () => {
  it('removes the record and the marker', async () => {
    const { device, lock } = await createDeviceWithPin();

    await lock.erase();

    expect([await readRecord(device), await device.services.storage.getItem(LOCK_MARKER_KEY)]).toEqual([null, null]);
  });

  it('keeps the lock on when the marker cannot be removed', async () => {
    const { device, lock } = await createDeviceWithPin();
    jest.spyOn(device.services.storage, 'removeItems').mockRejectedValueOnce(new Error('I/O error'));

    await expect(lock.erase()).rejects.toThrow('I/O error');

    expect((await launchLock(device)).getState().status).toBe('locked');
  });

  it('turns the lock off when secure storage cannot remove the record', async () => {
    const { device, lock } = await createDeviceWithPin();
    jest.spyOn(device.services.secureStorage, 'removeItem').mockRejectedValue(new Error('keychain error'));

    await lock.erase();

    expect((await launchLock(device)).getState().status).toBe('unlocked');
  });

  it('is not reached when erasing all data cannot replace the journal', async () => {
    const { device } = await createDeviceWithPin();
    const stores = await device.launch();
    device.controls.setState({ failsStorageWrites: true });

    await expect(stores.eraseAllData()).rejects.toThrow();

    expect((await launchLock(device)).getState().status).toBe('locked');
  });
});
