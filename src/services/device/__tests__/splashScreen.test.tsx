import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { holdSplashScreen } from '../splashScreen';

jest.mock('expo-splash-screen');

afterEach(() => jest.clearAllMocks());

describe('holdSplashScreen', () => {
  it('keeps the splash screen visible', () => {
    holdSplashScreen();

    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
    expect(hide).not.toHaveBeenCalled();
  });

  it('hides the splash screen on request', () => {
    holdSplashScreen().hide();

    expect(hide).toHaveBeenCalledTimes(1);
  });
});
