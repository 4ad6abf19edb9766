import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSetting } from '../hooks/useJournal';
import { darkTheme, lightTheme } from '../theme/colors';
import { ThemeContext } from '../theme/ThemeContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme();
  const theme = (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
    </ThemeContext>
  );
}
