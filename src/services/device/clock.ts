import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';

const MINUTE_MS = 60_000;

export const deviceClock: Clock = {
  now: () => new Date(),

  getMonotonicMs: () => performance.now(),

  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',

  subscribe(listener) {
    let timeoutId: ReturnType<typeof setTimeout>;

    // Each delay is computed from the system time, so a late timeout does not delay the following ones.
    function scheduleNextMinute(): void {
      const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
      timeoutId = setTimeout(() => {
        scheduleNextMinute();
        listener();
      }, delayMs);
    }

    scheduleNextMinute();
    return () => clearTimeout(timeoutId);
  },
};
