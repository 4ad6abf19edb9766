import { screen } from '@testing-library/react-native';
import { corruptSettings, TEST_PIN } from '../../../../test/lockHelpers';
import { renderLocked, renderUnlocked, renderWithPinPad } from '../../../../test/renderLock';

const GOAL_TITLE = 'Say the bedtime Shema';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

describe('LockGate', () => {
  it('renders no journal content at a locked launch', async () => {
    await renderLocked({ scenario: 'sample' });

    expect(screen.queryByText(GOAL_TITLE, INCLUDE_HIDDEN)).toBeNull();
  });

  it('renders no journal content while secure storage has not answered', async () => {
    await renderLocked({
      scenario: 'sample',
      prepare: ({ services }) => jest.spyOn(services.secureStorage, 'getItem').mockReturnValue(new Promise(() => {})),
    });

    expect(screen.queryByText(GOAL_TITLE, INCLUDE_HIDDEN)).toBeNull();
  });

  it.each(['inactive', 'background'])('covers the journal as soon as the app is %s', async (appStatus) => {
    const { setAppStatus } = await renderUnlocked({ scenario: 'sample' });

    await setAppStatus(appStatus);

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
    expect(screen.queryByText(GOAL_TITLE)).toBeNull();
  });

  it('does not cover the journal while the lock is off', async () => {
    const { setAppStatus } = await renderWithPinPad();

    await setAppStatus('background');

    expect(screen.queryByTestId('privacy-cover')).toBeNull();
  });

  it('protects the app switcher preview while the lock is on', async () => {
    const { device } = await renderLocked({
      prepare: ({ services }) => jest.spyOn(services.screenPrivacy, 'setProtected'),
    });

    expect(device.services.screenPrivacy.setProtected).toHaveBeenLastCalledWith(true);
  });

  it('keeps the open screen after a short time in the background', async () => {
    const { press, simulateBackground } = await renderUnlocked();
    await press('Add goal');

    await simulateBackground(30_000);

    expect(screen.getByRole('button', { name: 'Save goal' })).toBeOnTheScreen();
  });

  it('unmounts an open sheet when it locks', async () => {
    const { press, simulateBackground } = await renderUnlocked();
    await press('Settings', 'tab');
    await press(/^Language/);

    await simulateBackground(61_000);

    expect(screen.queryByText('Français', INCLUDE_HIDDEN)).toBeNull();
  });

  it('opens Today after unlocking, whichever screen was open', async () => {
    const { press, simulateBackground, enterPin } = await renderUnlocked();
    await press('Settings', 'tab');
    await simulateBackground(61_000);

    await enterPin(TEST_PIN);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('keeps an unsaved goal', async () => {
    const { press, fill, simulateBackground, enterPin } = await renderUnlocked();
    await press('Add goal');
    await fill('Title', 'Call my grandmother');
    await simulateBackground(61_000);

    await enterPin(TEST_PIN);
    await press('Continue editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call my grandmother');
  });

  it('requires the PIN before the recovery of corrupt settings', async () => {
    const { device, restart, enterPin } = await renderLocked();
    await corruptSettings(device);
    await restart();
    expect(screen.queryByText("Part of your diary couldn't be read", INCLUDE_HIDDEN)).toBeNull();

    await enterPin(TEST_PIN);

    expect(screen.getByText("Part of your diary couldn't be read")).toBeOnTheScreen();
  });
});
