import type { LockRecord } from './lockRecord';

const ATTEMPTS_BEFORE_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 15 * 60_000;

export function getLockoutDurationMs(failedAttempts: number): number {
  if (failedAttempts < ATTEMPTS_BEFORE_LOCKOUT) return 0;
  return Math.min(FIRST_LOCKOUT_MS * 2 ** (failedAttempts - ATTEMPTS_BEFORE_LOCKOUT), MAX_LOCKOUT_MS);
}

export function countAttemptsBeforeLockout({ failedAttempts }: LockRecord): number {
  return Math.max(ATTEMPTS_BEFORE_LOCKOUT - failedAttempts, 0);
}

export function addFailedAttempt(record: LockRecord, now: Date): LockRecord {
  const failedAttempts = record.failedAttempts + 1;
  const durationMs = getLockoutDurationMs(failedAttempts);
  return { ...record, failedAttempts, lockedUntilMs: durationMs > 0 ? now.getTime() + durationMs : null };
}

export function clearFailedAttempts(record: LockRecord): LockRecord {
  return { ...record, failedAttempts: 0, lockedUntilMs: null };
}

/** Restarts the lockout at `now` when the clock has moved back before its start. Otherwise returns `record` itself. */
export function clampLockout(record: LockRecord, now: Date): LockRecord {
  const latestEndMs = now.getTime() + getLockoutDurationMs(record.failedAttempts);
  if (record.lockedUntilMs === null || record.lockedUntilMs <= latestEndMs) return record;
  return { ...record, lockedUntilMs: latestEndMs };
}

export function getRemainingLockoutSeconds({ lockedUntilMs }: LockRecord, now: Date): number {
  return lockedUntilMs === null ? 0 : Math.max(Math.ceil((lockedUntilMs - now.getTime()) / 1000), 0);
}
