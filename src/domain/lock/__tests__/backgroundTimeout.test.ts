import { hasBackgroundTimedOut } from '../backgroundTimeout';

const START = { wallMs: 0, monotonicMs: 0 };

describe('hasBackgroundTimedOut', () => {
  it.each([
    ['is false just under 60 s', 59_999, 59_999, false],
    ['is true at 60 s', 60_000, 60_000, true],
    ['is true when the device slept and only the wall clock advanced', 60_000, 1000, true],
    ['is true when the wall clock moved back', -1, 1000, true],
    ['is true when the wall clock was set back to just after the start', 5000, 600_000, true],
  ])('%s', (_name, wallMs, monotonicMs, expected) => {
    expect(hasBackgroundTimedOut(START, { wallMs, monotonicMs })).toBe(expected);
  });
});
