import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { memoizeByReference } from '../domain/memoize';
import { lightTheme, type Theme } from './colors';

type NamedStyles = Parameters<typeof StyleSheet.create>[0];

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme. They are built once per theme. */
export function createThemedStyles<const Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByReference((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
