import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';

const MAX_LARGE_TITLE_LENGTH = 28;

/** The leading card of a screen, which fades into `tint`. */
export function FocalCard({ tint = 'accentContainer', children }: PropsWithChildren<{ tint?: ColorName }>): ReactNode {
  const { colors } = useTheme();
  return (
    <Card>
      <LinearGradient colors={[colors.card, colors[tint]]} style={[StyleSheet.absoluteFill, styles.background]} />
      {children}
    </Card>
  );
}

/** A long title is smaller, so that it does not fill the screen or break inside a word. */
export function FocalCardTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant={children.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'title'}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radius.card - 1 },
});
