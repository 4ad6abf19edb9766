import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import type { SplashScreen } from '../splashScreen';

/** Keeps the splash screen visible until `hide`. Must be called before the first render. */
export function holdSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hide };
}
