import type { StoreApi } from 'zustand/vanilla';
import { hasBackgroundTimedOut, type ClockReading } from '../../domain/lock/backgroundTimeout';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/types';
import type { LockState } from './lockState';

/** Tracks `isAppActive`, and locks on a resume after the background timeout. */
export function watchBackground({ appState, clock }: Services, store: StoreApi<LockState>): Unsubscribe {
  let backgroundStart: ClockReading | null = null;

  function readClocks(): ClockReading {
    return { wallMs: clock.now().getTime(), monotonicMs: performance.now() };
  }

  return appState.subscribe((appStatus) => {
    // `inactive` starts no timeout: a biometric prompt causes it.
    if (appStatus === 'background') backgroundStart ??= readClocks();
    if (appStatus !== 'active') return store.setState({ isAppActive: false });

    const hasTimedOut = backgroundStart !== null && hasBackgroundTimedOut(backgroundStart, readClocks());
    backgroundStart = null;
    // One update, so that no render sees the app active and not yet locked.
    store.setState(({ isEnabled, status }) => ({
      isAppActive: true,
      status: isEnabled && hasTimedOut ? 'locked' : status,
    }));
  });
}
