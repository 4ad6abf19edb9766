import { shiftClock } from '../../../../dev/controls/devControls';
import { launchLibrary } from './launchLibrary';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('catalog store', () => {
  it('makes no request at launch', async () => {
    expect((await launchLibrary()).get).not.toHaveBeenCalled();
  });

  it('shares one request between concurrent loads', async () => {
    const { session, get } = await launchLibrary();

    await Promise.all([session.catalog.load(), session.catalog.load()]);

    expect(get).toHaveBeenCalledTimes(1);
  });

  it.each([
    [6, 1],
    [7, 2],
  ])('after %i days and a restart, has made %i requests', async (dayCount, expectedRequestCount) => {
    const { session, device, get, restart } = await launchLibrary();
    await session.catalog.load();
    shiftClock(device.controls, dayCount * DAY_MS);

    await (await restart()).catalog.load();

    expect(get).toHaveBeenCalledTimes(expectedRequestCount);
  });

  it('keeps a stale catalog when the refresh fails', async () => {
    const { session, device, get, restart } = await launchLibrary();
    await session.catalog.load();
    shiftClock(device.controls, 8 * DAY_MS);
    get.mockRejectedValue(new Error('network error'));
    const { catalog } = await restart();

    await catalog.load();

    expect(catalog.getState().catalog).toEqual(session.catalog.getState().catalog);
  });

  it('shows a catalog that cannot be cached', async () => {
    const { session, device } = await launchLibrary();
    device.controls.setState({ failsStorageWrites: true });

    await session.catalog.load();

    expect(session.catalog.getState().catalog).not.toBeNull();
  });
});
