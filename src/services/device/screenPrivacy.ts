import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

/** Blurs the window while the app is inactive. Screenshots and `ViewCapture` are unaffected. */
async function setAppSwitcherBlur(isProtected: boolean): Promise<void> {
  if (isProtected) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  else await disableAppSwitcherProtectionAsync();
}

/** Sets FLAG_SECURE, which also blocks screenshots. `ViewCapture` draws to its own canvas and is unaffected. */
async function setSecureWindowFlag(isProtected: boolean): Promise<void> {
  // expo-screen-capture ignores a repeated `prevent` call, but a recreated activity has lost the flag.
  if (isProtected) await Promise.all([allowScreenCaptureAsync(), preventScreenCaptureAsync()]);
  else await allowScreenCaptureAsync();
}

export const deviceScreenPrivacy: ScreenPrivacy = {
  setProtected: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureWindowFlag,
};
