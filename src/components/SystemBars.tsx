import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTheme } from '../theme/ThemeContext';

/** Gives the status bar and Android's navigation bar icons that contrast with the current theme. */
export function SystemBars(): ReactNode {
  const style = useTheme().isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={style} />
      <NavigationBar style={style} />
    </>
  );
}
