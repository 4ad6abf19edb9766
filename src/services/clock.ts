import type { Unsubscribe } from './subscriptions';

export interface Clock {
  now(): Date;
  /** Returns milliseconds from an arbitrary origin. Setting the device's time does not affect it. */
  getMonotonicMs(): number;
  /** Returns an IANA name, such as `Asia/Jerusalem`. */
  getTimeZone(): string;
  /** Calls `listener` at the start of every minute. */
  subscribe(listener: () => void): Unsubscribe;
}
