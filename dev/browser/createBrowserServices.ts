import { deviceAppState } from '../../src/services/device/appState';
import { deviceClock } from '../../src/services/device/clock';
import { deviceConnectivity } from '../../src/services/device/connectivity';
import { deviceCrypto } from '../../src/services/device/crypto';
import { deviceLocale } from '../../src/services/device/deviceLocale';
import { deviceHttp } from '../../src/services/device/http';
import type { Services } from '../../src/services/services';
import { createFakeServices } from '../fakes/createFakeServices';
import { enforceAndroidValueLimit, toSecureStorage } from '../fakes/fakeStorage';
import { browserFiles } from './browserFiles';
import { browserTimePicker } from './browserTimePicker';
import { browserViewCapture } from './browserViewCapture';
import { createIndexedDbStorage } from './indexedDbStorage';

/** Uses the device adapters that also work in a browser, and stand-ins for the rest. */
export function createBrowserServices(): Services {
  return {
    ...createFakeServices(deviceCrypto),
    appState: deviceAppState,
    clock: deviceClock,
    connectivity: deviceConnectivity,
    deviceLocale,
    files: browserFiles,
    http: deviceHttp,
    secureStorage: toSecureStorage(createIndexedDbStorage('pinkas-secure')),
    storage: enforceAndroidValueLimit(createIndexedDbStorage('pinkas')),
    timePicker: browserTimePicker,
    viewCapture: browserViewCapture,
  };
}
