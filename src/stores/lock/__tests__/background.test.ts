import { shiftClock } from '../../../../dev/controls/devControls';
import { createTestDevice } from '../../../../test/createTestDevice';
import { createDeviceWithPin, launchLock } from '../../../../test/lockHelpers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('resume', () => {
  it.each([
    [59_000, 'unlocked'],
    [60_000, 'locked'],
  ])('after %i ms in the background is %s', async (durationMs, expectedStatus) => {
    const { device, lock } = await createDeviceWithPin();

    device.simulateBackground(durationMs);

    expect(lock.getState().status).toBe(expectedStatus);
  });

  it('locks when the app left at 17:30 and the clock reads 17:25', async () => {
    const { device, lock } = await createDeviceWithPin();
    device.setTime('2027-01-11T17:30:00');
    device.controls.setState({ appStatus: 'background' });

    device.setTime('2027-01-11T17:25:00');
    device.controls.setState({ appStatus: 'active' });

    expect(lock.getState().status).toBe('locked');
  });

  it('locks when the clock was set back to hide ten minutes in the background', async () => {
    const { device, lock } = await createDeviceWithPin();
    device.controls.setState({ appStatus: 'background' });
    jest.advanceTimersByTime(600_000);

    shiftClock(device.controls, -590_000);
    device.controls.setState({ appStatus: 'active' });

    expect(lock.getState().status).toBe('locked');
  });

  it('revokes the file of an open share sheet when it locks', async () => {
    const { device } = await createDeviceWithPin();
    await device.services.files.shareJsonFile('backup.json', '{}');

    device.simulateBackground(60_000);

    expect(device.fakes.files.cachedFileNames).toEqual([]);
  });

  it('does not add up separate periods in the background', async () => {
    const { device, lock } = await createDeviceWithPin();

    device.simulateBackground(40_000);
    device.simulateBackground(40_000);

    expect(lock.getState().status).toBe('unlocked');
  });

  it('does not lock after a system prompt', async () => {
    const { device, lock } = await createDeviceWithPin();
    device.controls.setState({ appStatus: 'inactive' });
    jest.advanceTimersByTime(120_000);

    device.controls.setState({ appStatus: 'active' });

    expect(lock.getState().status).toBe('unlocked');
  });

  it('never publishes an active, unlocked state after the timeout', async () => {
    const { device, lock } = await createDeviceWithPin();
    const activeStatuses = [];
    lock.subscribe(({ isAppActive, status }) => isAppActive && activeStatuses.push(status));

    device.simulateBackground(61_000);

    expect(activeStatuses).toEqual(['locked']);
  });

  it('does not lock without a PIN', async () => {
    const device = createTestDevice();
    const lock = await launchLock(device);

    device.simulateBackground(61_000);

    expect(lock.getState().status).toBe('unlocked');
  });
});
