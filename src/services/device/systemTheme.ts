import { Appearance } from 'react-native';

import type { SystemTheme } from '../systemTheme';

export const deviceSystemTheme: SystemTheme = {
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
};
