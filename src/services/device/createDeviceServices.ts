import type { Services } from '../services';
import { deviceAppState } from './appState';
import { deviceBiometrics } from './biometrics';
import { deviceClock } from './clock';
import { deviceConnectivity } from './connectivity';
import { deviceCrypto } from './crypto';
import { deviceLocale } from './deviceLocale';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceHttp } from './http';
import { deviceKeyValueStorage } from './keyValueStorage';
import { deviceNotifier } from './notifier';
import { deviceScreenPrivacy } from './screenPrivacy';
import { deviceSecureStorage } from './secureStorage';
import { holdSplashScreen } from './splashScreen';
import { deviceSystemTheme } from './systemTheme';
import { deviceTimePicker } from './timePicker';
import { deviceViewCapture } from './viewCapture';

/** Call once, before the first render: it holds the splash screen until `splashScreen.hide()`. */
export function createDeviceServices(): Services {
  return {
    appState: deviceAppState,
    biometrics: deviceBiometrics,
    clock: deviceClock,
    connectivity: deviceConnectivity,
    crypto: deviceCrypto,
    deviceLocale,
    files: deviceFiles,
    haptics: deviceHaptics,
    http: deviceHttp,
    notifier: deviceNotifier,
    screenPrivacy: deviceScreenPrivacy,
    secureStorage: deviceSecureStorage,
    splashScreen: holdSplashScreen(),
    storage: deviceKeyValueStorage,
    systemTheme: deviceSystemTheme,
    timePicker: deviceTimePicker,
    viewCapture: deviceViewCapture,
    sefariaApiKey: process.env.EXPO_PUBLIC_SEFARIA_API_KEY || null,
  };
}
