import type { Crypto } from '../../src/services/crypto';
import type { Services } from '../../src/services/services';
import type { Unsubscribe } from '../../src/services/subscriptions';
import { createFakeBiometrics } from './fakeBiometrics';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createMemoryStorage, enforceAndroidValueLimit, toSecureStorage } from './fakeStorage';
import { createFakeTimePicker } from './fakeTimePicker';

export interface FakeServices extends Services {
  files: FakeFiles;
  notifier: FakeNotifier;
}

function doNothing(): void {}

function subscribeToNothing(): Unsubscribe {
  return doNothing;
}

/** In-memory services that run anywhere. Their events come from `applyDevControls`. */
export function createFakeServices(crypto: Crypto): FakeServices {
  return {
    appState: { subscribe: subscribeToNothing },
    biometrics: createFakeBiometrics(null, true),
    clock: {
      now: () => new Date(),
      getMonotonicMs: () => performance.now(),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      subscribe: subscribeToNothing,
    },
    connectivity: { isOnline: async () => true, subscribe: subscribeToNothing },
    crypto,
    deviceLocale: { getLanguageTags: () => ['en-US'] },
    files: createFakeFiles(),
    haptics: { play: doNothing },
    http: { get: ({ url }) => Promise.reject(new Error(`fake services have no network, requested ${url}`)) },
    notifier: createFakeNotifier(),
    screenPrivacy: { setProtected: async () => doNothing() },
    secureStorage: toSecureStorage(createMemoryStorage()),
    splashScreen: { hide: doNothing },
    storage: enforceAndroidValueLimit(createMemoryStorage()),
    timePicker: createFakeTimePicker(),
    systemTheme: { setAppearance: doNothing },
    viewCapture: { capturePng: async () => 'file:///cache/capture.png' },
    sefariaApiKey: null,
  };
}
