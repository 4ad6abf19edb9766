import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppStatus } from '../../src/services/appState';

export const SEFARIA_MODES = ['fake', 'hang', 'error', 'live'] as const;
/** `device` leaves the base service in place. */
export const BIOMETRICS_MODES = ['device', 'accept', 'reject'] as const;

export interface DevControlState {
  clockOffsetMs: number;
  appStatus: AppStatus;
  isOffline: boolean;
  isNotificationPermissionDenied: boolean;
  failsStorageReads: boolean;
  failsStorageWrites: boolean;
  failsSecureStorageReads: boolean;
  sefariaMode: (typeof SEFARIA_MODES)[number];
  biometricsMode: (typeof BIOMETRICS_MODES)[number];
}

/** The switches that the dev panel and the tests set, and that the fakes read. */
export type DevControls = StoreApi<DevControlState>;

export function createDevControls(): DevControls {
  return createStore<DevControlState>(() => ({
    clockOffsetMs: 0,
    appStatus: 'active',
    isOffline: false,
    isNotificationPermissionDenied: false,
    failsStorageReads: false,
    failsStorageWrites: false,
    failsSecureStorageReads: false,
    sefariaMode: 'fake',
    biometricsMode: 'device',
  }));
}

export function shiftClock(controls: DevControls, durationMs: number): void {
  controls.setState((state) => ({ clockOffsetMs: state.clockOffsetMs + durationMs }));
}

export function simulateBackground(controls: DevControls, durationMs: number): void {
  controls.setState({ appStatus: 'background' });
  shiftClock(controls, durationMs);
  controls.setState({ appStatus: 'active' });
}
