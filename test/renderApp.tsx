import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../src/App';
import { createTestDevice } from './createTestDevice';

/** Lets pending promises, timers and animations run. */
export async function advanceTime(durationMs = 500) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app on a test device. `prepare(stores, device)` changes the stored data before the launch.
 * `restart` unmounts the app and renders it again from storage.
 */
export async function renderApp({
  scenario = 'no-goals',
  language = undefined,
  prepare = undefined,
  ...deviceOptions
} = {}) {
  const device = createTestDevice(deviceOptions);
  await device.seed(scenario, language);
  if (prepare) {
    const stores = await device.launch();
    await prepare(stores, device);
    await stores.journal.save();
    device.stop();
  }
  const user = userEvent.setup();

  async function launch() {
    await render(<App services={device.services} />);
    await advanceTime();
  }

  async function restart() {
    await advanceTime();
    await screen.unmount();
    await launch();
  }

  /** Presses the control with this accessible name, and waits for transitions. */
  async function press(name: string | RegExp, role = 'button') {
    await user.press(screen.getByRole(role, { name }));
    await advanceTime();
  }

  /** Replaces the text of the input with this label. */
  async function fill(label: string, text: string) {
    await user.paste(screen.getByLabelText(label), text);
  }

  await launch();
  return { device, user, press, fill, restart };
}
