import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';

const FAILURE_TITLE = "Couldn't share the picture";
const TITLE_PATTERN = /Prayer.*Say Modeh Ani on waking/;

async function openDayShare() {
  const app = await renderApp({ scenario: 'sample' });
  await app.press('Share the day');
  return app;
}

function getPicture() {
  return screen.getByTestId('share-picture');
}

describe('ShareScreen', () => {
  it('shows the Hebrew date, the figures and the app name, and no titles', async () => {
    await openDayShare();

    expect(getPicture()).toHaveTextContent(
      /^Monday3 Shevat 57873\/7One step at a time\W*35points\W*\d+day streakPinkas$/,
    );
  });

  it('adds goal and category titles when the user turns them on', async () => {
    const { press } = await openDayShare();

    await press('Show my goals', 'switch');

    expect(getPicture()).toHaveTextContent(TITLE_PATTERN);
  });

  it('leaves the titles out again on the next visit', async () => {
    const { press } = await openDayShare();
    await press('Show my goals', 'switch');
    await press('Back');

    await press('Share the day');

    expect(getPicture()).not.toHaveTextContent(TITLE_PATTERN);
  });

  it('does not open the system sheet by itself', async () => {
    const { device } = await openDayShare();

    expect(device.fakes.files.sharedImageUris).toEqual([]);
  });

  it('passes the capture to the system sheet on "Share"', async () => {
    const { device, press } = await openDayShare();
    jest.spyOn(device.services.viewCapture, 'capturePng').mockResolvedValue('file:///day.png');

    await press('Share');

    expect(device.fakes.files.sharedImageUris).toEqual(['file:///day.png']);
  });

  it('ignores a second press while it captures', async () => {
    const { device, press } = await openDayShare();
    const capturePng = jest.spyOn(device.services.viewCapture, 'capturePng').mockReturnValue(new Promise(() => {}));

    await press('Share');
    await press('Share');

    expect(capturePng).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['viewCapture', 'capturePng'],
    ['files', 'shareImage'],
  ])('shows a failure of %s.%s', async (serviceName, methodName) => {
    const { device, press } = await openDayShare();
    jest.spyOn(device.services[serviceName], methodName).mockRejectedValue(new Error('simulated failure'));

    await press('Share');

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('removes the failure after a successful retry', async () => {
    const { device, press } = await openDayShare();
    jest.spyOn(device.services.files, 'shareImage').mockRejectedValueOnce(new Error('simulated failure'));
    await press('Share');

    await press('Share');

    expect(screen.queryByText(FAILURE_TITLE)).not.toBeOnTheScreen();
  });
});
