import type { Unsubscribe } from './types';

export interface Clock {
  now(): Date;
  /** Returns an IANA name, such as `Asia/Jerusalem`. */
  getTimeZone(): string;
  /** Calls `listener` at the start of every minute. */
  subscribe(listener: () => void): Unsubscribe;
}
