import { shiftClock } from '../../../../dev/controls/devControls';
import { launchLock, launchLocked, submitWrongPins, TEST_PIN, WRONG_PIN } from '../../../../test/lockHelpers';

const MAX_LOCKOUT_MS = 15 * 60_000;
const YEAR_MS = 365 * 24 * 3_600_000;

/** Returns a lock at the start of the longest lockout. */
async function reachLongestLockout() {
  const { device, lock } = await launchLocked();
  for (let attempt = 0; attempt < 10; attempt++) {
    shiftClock(device.controls, MAX_LOCKOUT_MS);
    await lock.checkPin(WRONG_PIN);
  }
  return { device, lock };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('attempt limit', () => {
  it('accepts the correct PIN as the fifth attempt', async () => {
    const { lock } = await launchLocked();
    await submitWrongPins(lock, 4);

    await lock.checkPin(TEST_PIN);

    expect(lock.getState()).toMatchObject({ status: 'unlocked', remainingLockoutSeconds: 0 });
  });

  it('refuses even the correct PIN after five wrong ones', async () => {
    const { lock } = await launchLocked();
    await submitWrongPins(lock, 5);

    expect(await lock.checkPin(TEST_PIN)).toBe('lockedOut');
  });

  it('doubles the lockout with the next wrong PIN', async () => {
    const { device, lock } = await launchLocked();
    await submitWrongPins(lock, 5);
    shiftClock(device.controls, 30_000);

    await lock.checkPin(WRONG_PIN);

    expect(lock.getState().remainingLockoutSeconds).toBe(60);
  });

  it('resets after the correct PIN', async () => {
    const { device, lock } = await launchLocked();
    await submitWrongPins(lock, 4);

    await lock.checkPin(TEST_PIN);

    expect((await launchLock(device)).getState().record.failedAttempts).toBe(0);
  });

  it('continues the lockout after a restart', async () => {
    const { device, lock } = await launchLocked();
    await submitWrongPins(lock, 5);
    shiftClock(device.controls, 10_000);

    expect((await launchLock(device)).getState().remainingLockoutSeconds).toBe(20);
  });

  it('counts concurrent attempts one by one', async () => {
    const { lock } = await launchLocked();

    const results = await Promise.all(Array.from({ length: 7 }, () => lock.checkPin(WRONG_PIN)));

    expect(results.filter((result) => result === 'wrong')).toHaveLength(5);
  });

  it('counts an attempt when the app is killed during the comparison', async () => {
    const { device, lock } = await launchLocked();
    await new Promise<void>((onComparisonStart) => {
      jest.spyOn(device.services.crypto, 'hashSha256').mockImplementation(() => new Promise(() => onComparisonStart()));
      lock.checkPin(WRONG_PIN);
    });

    expect((await launchLock(device)).getState().record.failedAttempts).toBe(1);
  });

  it('compares no PIN when the attempt cannot be stored', async () => {
    const { device, lock } = await launchLocked();
    jest.spyOn(device.services.secureStorage, 'setItem').mockRejectedValue(new Error('disk full'));

    await expect(lock.checkPin(TEST_PIN)).rejects.toThrow('disk full');

    expect(lock.getState().status).toBe('locked');
  });

  it('leaves at most 15 minutes when the clock is set back a year', async () => {
    const { device, lock } = await reachLongestLockout();
    shiftClock(device.controls, -YEAR_MS);

    await lock.refreshLockout();

    expect(lock.getState().remainingLockoutSeconds).toBe(900);
  });

  it('ends 15 minutes after the clock was set back, also across restarts', async () => {
    const { device } = await reachLongestLockout();
    shiftClock(device.controls, -YEAR_MS);
    await launchLock(device);

    shiftClock(device.controls, MAX_LOCKOUT_MS);

    expect(await (await launchLock(device)).checkPin(TEST_PIN)).toBe('correct');
  });
});
