import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { advanceTime, renderApp } from '../../../../test/renderApp';
import { SOS_QUOTES } from '../../../content/quoteLibrary';
import { shiftClock } from '../../../../dev/controls/devControls';

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

/** Returns during the first second of the inhale. */
async function openSos() {
  const app = await renderApp();
  await app.press('SOS');
  return app;
}

function expectBreathingStep(phaseLabel: string, remainingSeconds: number) {
  expect(screen.getByRole('button', { name: phaseLabel })).toBeOnTheScreen();
  expect(screen.getByTestId('breathing-count', { includeHiddenElements: true })).toHaveTextContent(
    `${remainingSeconds}`,
  );
}

describe('breathing timer', () => {
  it.each([
    [0, 'Breathe in', 4],
    [4000, 'Hold', 4],
    [8000, 'Breathe out', 6],
    [14_000, 'Breathe in', 4],
  ])('after %i ms shows %s and %i', async (durationMs, phaseLabel, remainingSeconds) => {
    await openSos();

    await advanceTime(durationMs);

    expectBreathingStep(phaseLabel, remainingSeconds);
  });

  it('follows the clock when its timers run late', async () => {
    const { device } = await openSos();

    await act(() => shiftClock(device.controls, 7000));
    await advanceTime(1000);

    expectBreathingStep('Breathe out', 6);
  });

  it('resumes from the second at which a tap paused it', async () => {
    const { press } = await openSos();
    await advanceTime(5000);
    await press('Hold');
    await advanceTime(5000);

    await press('Paused');

    expectBreathingStep('Hold', 3);
  });

  it('pauses in the background', async () => {
    const { device } = await openSos();

    await act(() => device.simulateBackground(5000));

    expect(screen.getByRole('button', { name: 'Paused' })).toBeOnTheScreen();
  });

  it('announces a new phase', async () => {
    await openSos();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    await advanceTime(4000);

    expect(announce).toHaveBeenLastCalledWith('Hold');
  });

  it('plays one haptic for a new phase', async () => {
    const { device } = await openSos();
    const play = jest.spyOn(device.services.haptics, 'play');

    await advanceTime(4000);

    expect(play).toHaveBeenCalledTimes(1);
  });

  it('stops when the screen closes', async () => {
    const { device, press } = await openSos();
    await press('Back');
    const play = jest.spyOn(device.services.haptics, 'play');

    await advanceTime(4000);

    expect(play).not.toHaveBeenCalled();
  });

  it('shows a ring in place of the moving halos under reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await openSos();

    expect(screen.getByTestId('breathing-ring')).toBeOnTheScreen();
  });
});

describe('SosScreen', () => {
  it('shows the note on professional help and emergencies', async () => {
    await openSos();

    expect(screen.getByText(/not a substitute for professional help.*emergency services/)).toBeOnTheScreen();
  });

  it('shows another quote on request', async () => {
    const { press } = await openSos();

    await press('Another quote');

    expect(screen.getByText(SOS_QUOTES[1].original)).toBeOnTheScreen();
  });

  it('returns to the first encouragement of a feeling after the third', async () => {
    const { press } = await openSos();
    await press('Anxious', 'radio');

    for (let pressCount = 0; pressCount < 3; pressCount++) await press('Another thought');

    expect(screen.getByText('One moment at a time is enough.')).toBeOnTheScreen();
  });

  it('writes nothing and sends nothing', async () => {
    const { device, press } = await renderApp({ scenario: 'sample' });
    const { storage, secureStorage, http } = device.services;
    const spies = [jest.spyOn(storage, 'setItem'), jest.spyOn(secureStorage, 'setItem'), jest.spyOn(http, 'get')];

    await press('SOS');
    await press('Breathe in');
    await press('Another quote');
    await press('Ashamed', 'radio');
    await press('Another thought');
    await press('Back');

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });
});
