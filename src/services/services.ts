import type { AppState } from './appState';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { Crypto } from './crypto';
import type { DeviceLocale } from './deviceLocale';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Http } from './http';
import type { KeyValueStorage } from './keyValueStorage';
import type { Notifier } from './notifier';
import type { ScreenPrivacy } from './screenPrivacy';
import type { SecureStorage } from './secureStorage';
import type { SplashScreen } from './splashScreen';
import type { SystemTheme } from './systemTheme';
import type { TimePicker } from './timePicker';
import type { ViewCapture } from './viewCapture';

/** Every device and network capability that the app uses. The entry point supplies them. */
export interface Services {
  appState: AppState;
  biometrics: Biometrics;
  clock: Clock;
  connectivity: Connectivity;
  crypto: Crypto;
  deviceLocale: DeviceLocale;
  files: Files;
  haptics: Haptics;
  http: Http;
  notifier: Notifier;
  screenPrivacy: ScreenPrivacy;
  secureStorage: SecureStorage;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
  systemTheme: SystemTheme;
  timePicker: TimePicker;
  viewCapture: ViewCapture;
  /** Sent to Sefaria as `x-api-key`. Null when the build provides none. */
  sefariaApiKey: string | null;
}
