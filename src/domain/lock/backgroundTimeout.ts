const BACKGROUND_TIMEOUT_MS = 60_000;

/** The user can set the wall clock, and the monotonic clock may pause while the device sleeps, so both are read. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/** A wall clock that moved back counts as a timeout, because the elapsed time is then unknown. */
export function hasBackgroundTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_TIMEOUT_MS;
}
