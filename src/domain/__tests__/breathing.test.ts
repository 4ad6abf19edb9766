import { getBreathingStep } from '../breathing';

describe('getBreathingStep', () => {
  it.each([
    [0, 'inhale', 4],
    [3, 'inhale', 1],
    [4, 'hold', 4],
    [7, 'hold', 1],
    [8, 'exhale', 6],
    [13, 'exhale', 1],
    [14, 'inhale', 4],
  ])('at %i s is in %s with %i s remaining', (elapsedSeconds, phase, remainingSeconds) => {
    expect(getBreathingStep(elapsedSeconds)).toEqual({ phase, remainingSeconds });
  });

  it('stays in the cycle when the clock is set back', () => {
    expect(getBreathingStep(-1)).toEqual({ phase: 'exhale', remainingSeconds: 1 });
  });
});
