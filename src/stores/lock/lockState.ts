import type { LaunchStatus } from '../../domain/lock/launchStatus';
import type { LockRecord } from '../../domain/lock/lockRecord';

export interface LockState {
  status: 'loading' | LaunchStatus;
  isEnabled: boolean;
  /** Null while the lock is off, and while it is on but secure storage is unreadable. */
  record: LockRecord | null;
  remainingLockoutSeconds: number;
  /** Consecutive failures to read `record`. */
  readFailureCount: number;
  isAppActive: boolean;
}

export const LOCK_OFF_STATE = {
  status: 'unlocked',
  isEnabled: false,
  record: null,
  remainingLockoutSeconds: 0,
  readFailureCount: 0,
} as const satisfies Partial<LockState>;

const READ_FAILURES_BEFORE_FALLBACK = 3;

export function canUnlockAsDeviceOwner({ readFailureCount }: LockState): boolean {
  return readFailureCount >= READ_FAILURES_BEFORE_FALLBACK;
}
