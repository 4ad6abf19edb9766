import { act, screen } from '@testing-library/react-native';
import { TEST_PIN } from './lockHelpers';
import { advanceTime, renderApp } from './renderApp';

/** Renders the app, and adds the actions that lock tests share. */
export async function renderWithPinPad(options = {}) {
  const app = await renderApp(options);

  async function typeDigits(digits: string) {
    for (const digit of digits) await app.user.press(screen.getByRole('button', { name: digit }));
  }

  async function enterPin(pin: string) {
    await typeDigits(pin);
    await app.press('Confirm');
  }

  async function setAppStatus(appStatus) {
    await act(() => app.device.controls.setState({ appStatus }));
  }

  async function simulateBackground(durationMs: number) {
    await act(() => app.device.simulateBackground(durationMs));
    await advanceTime();
  }

  return { ...app, typeDigits, enterPin, setAppStatus, simulateBackground };
}

/** Launches to the lock screen. `prepare(stores, device)` runs after the PIN is set. */
export function renderLocked({ prepare = undefined, ...options } = {}) {
  return renderWithPinPad({
    ...options,
    prepare: async (stores, device) => {
      await stores.lock.setPin(TEST_PIN);
      await prepare?.(stores, device);
    },
  });
}

export async function renderUnlocked(options = {}) {
  const app = await renderLocked(options);
  await app.enterPin(TEST_PIN);
  return app;
}
