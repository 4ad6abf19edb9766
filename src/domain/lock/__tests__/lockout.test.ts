import { addFailedAttempt, clampLockout, getLockoutDurationMs, getRemainingLockoutSeconds } from '../lockout';

const NOW = new Date('2027-01-11T17:30:00Z');

function createRecord(failedAttempts) {
  const record = { pinHash: 'hash', pinSalt: 'salt', biometricEnabled: false, lockedUntilMs: null };
  return addFailedAttempt({ ...record, failedAttempts: failedAttempts - 1 }, NOW);
}

function shiftNow(durationMs) {
  return new Date(NOW.getTime() + durationMs);
}

describe('getLockoutDurationMs', () => {
  it.each([
    [4, 0],
    [5, 30],
    [6, 60],
    [7, 120],
    [8, 240],
    [9, 480],
    [10, 900],
    [5000, 900],
  ])('after %i failed attempts is %i s', (failedAttempts, expectedSeconds) => {
    expect(getLockoutDurationMs(failedAttempts)).toBe(expectedSeconds * 1000);
  });
});

describe('getRemainingLockoutSeconds', () => {
  it('rounds up, so 0 means that the lockout has ended', () => {
    expect(getRemainingLockoutSeconds(createRecord(5), shiftNow(29_999))).toBe(1);
  });

  it('is 0 after the lockout', () => {
    expect(getRemainingLockoutSeconds(createRecord(5), shiftNow(45_000))).toBe(0);
  });
});

describe('clampLockout', () => {
  it('returns the same record while the clock moves forward', () => {
    const record = createRecord(5);

    expect(clampLockout(record, shiftNow(10_000))).toBe(record);
  });

  it('limits the lockout to its own duration when the clock moves back', () => {
    const earlierTime = shiftNow(-3_600_000);

    expect(getRemainingLockoutSeconds(clampLockout(createRecord(6), earlierTime), earlierTime)).toBe(60);
  });
});
