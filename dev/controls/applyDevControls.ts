import type { Biometrics } from '../../src/services/biometrics';
import type { Services } from '../../src/services/services';
import { combineSubscriptions, type Unsubscribe } from '../../src/services/subscriptions';
import { createFakeBiometrics } from '../fakes/fakeBiometrics';
import { createSefariaHttp } from '../sefaria/createSefariaHttp';
import type { DevControls, DevControlState } from './devControls';

/** Returns `base` with the clock shift, faults and fakes that `controls` select. */
export function applyDevControls(base: Services, controls: DevControls): Services {
  function watchControl<Key extends keyof DevControlState>(
    key: Key,
    listener: (value: DevControlState[Key]) => void,
  ): Unsubscribe {
    return controls.subscribe((state, previousState) => state[key] !== previousState[key] && listener(state[key]));
  }

  function injectFault<Result>(key: keyof DevControlState, operation: () => Promise<Result>): Promise<Result> {
    return controls.getState()[key] ? Promise.reject(new Error(`simulated fault: ${key} is true`)) : operation();
  }

  function selectBiometrics(): Biometrics {
    const { biometricsMode } = controls.getState();
    return biometricsMode === 'device'
      ? base.biometrics
      : createFakeBiometrics('fingerprint', biometricsMode === 'accept');
  }

  return {
    ...base,
    appState: {
      subscribe: (listener) =>
        combineSubscriptions(base.appState.subscribe(listener), watchControl('appStatus', listener)),
    },
    biometrics: {
      getEnrolledKind: () => selectBiometrics().getEnrolledKind(),
      authenticate: (prompt) => selectBiometrics().authenticate(prompt),
      authenticateDeviceOwner: (prompt) => selectBiometrics().authenticateDeviceOwner(prompt),
    },
    clock: {
      now: () => new Date(base.clock.now().getTime() + controls.getState().clockOffsetMs),
      getMonotonicMs: () => base.clock.getMonotonicMs(),
      getTimeZone: () => base.clock.getTimeZone(),
      subscribe: (listener) =>
        combineSubscriptions(base.clock.subscribe(listener), watchControl('clockOffsetMs', listener)),
    },
    connectivity: {
      isOnline: async () => !controls.getState().isOffline && base.connectivity.isOnline(),
      subscribe: (listener) =>
        combineSubscriptions(
          base.connectivity.subscribe((isOnline) => listener(isOnline && !controls.getState().isOffline)),
          watchControl('isOffline', (isOffline) => listener(!isOffline)),
        ),
    },
    http: createSefariaHttp(base.http, controls),
    notifier: {
      ...base.notifier,
      getPermission: async () =>
        controls.getState().isNotificationPermissionDenied ? 'denied' : base.notifier.getPermission(),
      requestPermission: async (channelName) =>
        controls.getState().isNotificationPermissionDenied ? 'denied' : base.notifier.requestPermission(channelName),
    },
    secureStorage: {
      ...base.secureStorage,
      getItem: (key) => injectFault('failsSecureStorageReads', () => base.secureStorage.getItem(key)),
    },
    storage: {
      ...base.storage,
      getItem: (key) => injectFault('failsStorageReads', () => base.storage.getItem(key)),
      setItem: (key, value) => injectFault('failsStorageWrites', () => base.storage.setItem(key, value)),
    },
  };
}
