import { Appearance } from 'react-native';

import { deviceSystemTheme } from '../systemTheme';

describe('deviceSystemTheme.setAppearance', () => {
  it.each([
    ['dark', 'dark'],
    ['system', 'auto'],
  ])('maps %s to the color scheme %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    deviceSystemTheme.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });
});
