import type { StoreApi } from 'zustand/vanilla';
import { hasBackgroundTimedOut, type ClockReading } from '../../domain/lock/backgroundTimeout';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/subscriptions';
import type { LockState } from './lockState';

/** Tracks `isAppActive`, and locks on a resume after the background timeout. */
export function watchBackground({ appState, clock, files }: Services, store: StoreApi<LockState>): Unsubscribe {
  let backgroundStart: ClockReading | null = null;

  function readClocks(): ClockReading {
    return { wallMs: clock.now().getTime(), monotonicMs: clock.getMonotonicMs() };
  }

  return appState.subscribe((appStatus) => {
    // `inactive` starts no timeout: a biometric prompt causes it.
    if (appStatus === 'background') backgroundStart ??= readClocks();
    if (appStatus !== 'active') return store.setState({ isAppActive: false });

    const hasTimedOut = backgroundStart !== null && hasBackgroundTimedOut(backgroundStart, readClocks());
    backgroundStart = null;
    if (!hasTimedOut || !store.getState().isEnabled) return store.setState({ isAppActive: true });
    // One update, so that no render sees the app active and not yet locked.
    store.setState({ isAppActive: true, status: 'locked' });
    // A file that could not be removed is removed at the next launch.
    files.revokeSharedFiles().catch(() => undefined);
  });
}
