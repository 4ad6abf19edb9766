import { act, screen } from '@testing-library/react-native';
import { submitWrongPins, TEST_PIN, WRONG_PIN } from '../../../../test/lockHelpers';
import { advanceTime } from '../../../../test/renderApp';
import { renderLocked } from '../../../../test/renderLock';
import { LOCK_RECORD_KEY } from '../../../storage/lockStorage';

const TODAY_TEXT = 'No goals yet';
const BIOMETRIC_KEY = 'Unlock with your fingerprint';

function renderWithBiometrics(biometricsMode) {
  return renderLocked({
    prepare: async ({ lock }, device) => {
      await lock.setBiometricEnabled(true);
      device.controls.setState({ biometricsMode });
      jest.spyOn(device.services.biometrics, 'authenticate');
    },
  });
}

describe('PIN entry', () => {
  it('opens Today with the correct PIN', async () => {
    const { enterPin } = await renderLocked();

    await enterPin(TEST_PIN);

    expect(screen.getByText(TODAY_TEXT)).toBeOnTheScreen();
  });

  it('says how many tries are left after a wrong PIN', async () => {
    const { enterPin } = await renderLocked();

    await enterPin(WRONG_PIN);

    expect(screen.getByText('Wrong PIN. 4 more tries before a short wait.')).toBeOnTheScreen();
  });

  it('cannot confirm fewer than 4 digits', async () => {
    const { typeDigits, press } = await renderLocked();
    await typeDigits('1234');

    await press('Delete last digit');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('ignores digits after the eighth', async () => {
    const { typeDigits } = await renderLocked();

    await typeDigits('1234567890');

    expect(screen.getByLabelText('Digits entered: 8')).toBeOnTheScreen();
  });

  it('says so when the attempt cannot be stored', async () => {
    const { device, enterPin } = await renderLocked();
    jest.spyOn(device.services.secureStorage, 'setItem').mockRejectedValue(new Error('disk full'));

    await enterPin(TEST_PIN);

    expect(screen.getByText(/The phone may be full/)).toBeOnTheScreen();
  });
});

describe('lockout', () => {
  const prepare = ({ lock }) => submitWrongPins(lock, 5);

  it('counts down, with the digits disabled', async () => {
    await renderLocked({ prepare });

    await advanceTime(10_000);

    expect(screen.getByText('Try again in 20 s')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  it('accepts the PIN when the countdown ends', async () => {
    const { enterPin } = await renderLocked({ prepare });
    await advanceTime(30_000);

    await enterPin(TEST_PIN);

    expect(screen.getByText(TODAY_TEXT)).toBeOnTheScreen();
  });
});

describe('biometrics', () => {
  it('opens Today when the automatic prompt succeeds', async () => {
    await renderWithBiometrics('accept');

    expect(screen.getByText(TODAY_TEXT)).toBeOnTheScreen();
  });

  it('prompts once although the prompt makes the app inactive and then active', async () => {
    const { device, setAppStatus } = await renderWithBiometrics('reject');

    await setAppStatus('inactive');
    await setAppStatus('active');
    await advanceTime();

    expect(device.services.biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  it('prompts again from its key', async () => {
    const { device, press } = await renderWithBiometrics('reject');
    device.controls.setState({ biometricsMode: 'accept' });

    await press(BIOMETRIC_KEY);

    expect(screen.getByText(TODAY_TEXT)).toBeOnTheScreen();
  });

  it('falls back to the PIN', async () => {
    const { enterPin } = await renderWithBiometrics('reject');

    await enterPin(TEST_PIN);

    expect(screen.getByText(TODAY_TEXT)).toBeOnTheScreen();
  });

  it('is not offered when nothing is enrolled', async () => {
    await renderWithBiometrics('device');

    expect(screen.queryByRole('button', { name: BIOMETRIC_KEY })).toBeNull();
  });
});

describe('forgotten PIN', () => {
  it('erases nothing before the word is typed', async () => {
    const { press } = await renderLocked();

    await press('Forgot your PIN?');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('erases the journal and the PIN', async () => {
    const { press, fill, restart } = await renderLocked({ scenario: 'sample' });
    await press('Forgot your PIN?');
    await fill('Type “DELETE” to confirm', 'DELETE');

    await press('Delete everything');
    await restart();

    expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
  });
});

describe('secure storage faults', () => {
  const prepare = (_stores, device) => device.controls.setState({ failsSecureStorageReads: true });

  it('shows the PIN pad after a successful retry', async () => {
    const { device, press } = await renderLocked({ prepare });
    await act(() => device.controls.setState({ failsSecureStorageReads: false }));

    await press('Try again');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it("opens with the phone's own lock after repeated failures", async () => {
    const { press } = await renderLocked({ prepare });
    await press('Try again');
    await press('Try again');

    await press("Use the phone's lock");

    expect(screen.getByText(TODAY_TEXT)).toBeOnTheScreen();
  });

  it('says that the lock is off when the hash is missing, and opens', async () => {
    const { press } = await renderLocked({
      prepare: ({ services }) => services.secureStorage.removeItem(LOCK_RECORD_KEY),
    });
    expect(screen.getByText('The lock is off')).toBeOnTheScreen();

    await press('Continue');

    expect(screen.getByText(TODAY_TEXT)).toBeOnTheScreen();
  });
});
