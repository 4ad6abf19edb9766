import { screen } from '@testing-library/react-native';
import { TEST_PIN, WRONG_PIN } from '../../../../test/lockHelpers';
import { renderLocked, renderUnlocked, renderWithPinPad } from '../../../../test/renderLock';

const NEW_PIN = '86420';
const BIOMETRIC_SWITCH = 'Unlock with your fingerprint';

async function openLockSettings(app) {
  await app.press('Settings', 'tab');
  await app.press(/^App lock/);
  return app;
}

async function openWithBiometrics(biometricsMode) {
  const prepare = (_stores, device) => device.controls.setState({ biometricsMode });
  return openLockSettings(await renderUnlocked({ prepare }));
}

describe('LockSettingsScreen', () => {
  it('turns the lock on when the PIN is entered twice', async () => {
    const { press, enterPin, restart } = await openLockSettings(await renderWithPinPad());
    await press('Set a PIN');

    await enterPin(NEW_PIN);
    await enterPin(NEW_PIN);
    await restart();

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  it('starts again when the entries differ', async () => {
    const { press, enterPin } = await openLockSettings(await renderWithPinPad());
    await press('Set a PIN');

    await enterPin(NEW_PIN);
    await enterPin(WRONG_PIN);

    expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
    expect(screen.getByText("The PINs didn't match. Start again.")).toBeOnTheScreen();
  });

  it('changes the PIN after the current one', async () => {
    const { press, enterPin, restart } = await openLockSettings(await renderUnlocked());
    await press('Change PIN');

    for (const pin of [TEST_PIN, NEW_PIN, NEW_PIN]) await enterPin(pin);
    await restart();
    await enterPin(NEW_PIN);

    expect(screen.getByText('No goals yet')).toBeOnTheScreen();
  });

  it('turns the lock off after the current PIN', async () => {
    const { press, enterPin, restart } = await openLockSettings(await renderUnlocked());
    await press('Turn off the lock');

    await enterPin(TEST_PIN);
    await restart();

    expect(screen.getByText('No goals yet')).toBeOnTheScreen();
  });

  it.each(['Change PIN', 'Turn off the lock'])('counts wrong PINs under "%s" toward the lockout', async (action) => {
    const { press, enterPin, restart } = await openLockSettings(await renderUnlocked());
    await press(action);

    for (let attempt = 0; attempt < 5; attempt++) await enterPin(WRONG_PIN);
    await restart();

    expect(screen.getByText('Too many tries')).toBeOnTheScreen();
  });

  it("replaces an unreadable PIN after the phone's own lock opened the app", async () => {
    const app = await renderLocked({
      prepare: (_stores, device) => device.controls.setState({ failsSecureStorageReads: true }),
    });
    for (const label of ['Try again', 'Try again', "Use the phone's lock"]) await app.press(label);
    await openLockSettings(app);

    await app.press('Change PIN');

    expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
  });

  it('offers no biometrics when nothing is enrolled', async () => {
    await openWithBiometrics('device');

    expect(screen.queryByRole('switch', { name: BIOMETRIC_SWITCH })).toBeNull();
  });

  it('turns biometrics on after a successful prompt', async () => {
    const { press } = await openWithBiometrics('accept');

    await press(BIOMETRIC_SWITCH, 'switch');

    expect(screen.getByRole('switch', { name: BIOMETRIC_SWITCH })).toBeChecked();
  });

  it('leaves biometrics off after a failed prompt', async () => {
    const { press } = await openWithBiometrics('reject');

    await press(BIOMETRIC_SWITCH, 'switch');

    expect(screen.getByRole('switch', { name: BIOMETRIC_SWITCH })).not.toBeChecked();
  });
});
