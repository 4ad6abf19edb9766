import { Platform } from 'react-native';

import { deviceScreenPrivacy } from '../screenPrivacy';

const mockWindow = { isSecure: false, blurIntensity: 0 };

// The package's JavaScript runs unmocked, because it decides which calls reach the native module.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    preventScreenCapture: async () => (mockWindow.isSecure = true),
    allowScreenCapture: async () => (mockWindow.isSecure = false),
    enableAppSwitcherProtection: async (intensity: number) => (mockWindow.blurIntensity = intensity),
    disableAppSwitcherProtection: async () => (mockWindow.blurIntensity = 0),
  }),
}));

const UNPROTECTED_WINDOW = { isSecure: false, blurIntensity: 0 };
const PROTECTED_WINDOW =
  Platform.OS === 'ios' ? { isSecure: false, blurIntensity: 1 } : { isSecure: true, blurIntensity: 0 };

afterEach(() => deviceScreenPrivacy.setProtected(false));

describe('deviceScreenPrivacy', () => {
  it('protects the window with the mechanism of the platform', async () => {
    await deviceScreenPrivacy.setProtected(true);

    expect(mockWindow).toEqual(PROTECTED_WINDOW);
  });

  it('applies the last of two concurrent calls', async () => {
    await Promise.all([deviceScreenPrivacy.setProtected(true), deviceScreenPrivacy.setProtected(false)]);

    expect(mockWindow).toEqual(UNPROTECTED_WINDOW);
  });

  it('protects a recreated window again', async () => {
    await deviceScreenPrivacy.setProtected(true);
    Object.assign(mockWindow, UNPROTECTED_WINDOW);

    await deviceScreenPrivacy.setProtected(true);

    expect(mockWindow).toEqual(PROTECTED_WINDOW);
  });
});
