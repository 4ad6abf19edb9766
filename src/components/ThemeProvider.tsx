import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSetting } from '../hooks/useJournal';
import { useServices } from '../hooks/useStores';
import { darkTheme, lightTheme } from '../theme/colors';
import { ThemeContext } from '../theme/ThemeContext';
import { SystemBars } from './SystemBars';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { systemTheme } = useServices();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme();
  const theme = (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
  useEffect(() => systemTheme.setAppearance(appearance), [systemTheme, appearance]);
  return (
    <ThemeContext value={theme}>
      <SystemBars />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
    </ThemeContext>
  );
}
