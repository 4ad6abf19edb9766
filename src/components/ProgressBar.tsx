import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

interface ProgressBarProps {
  /** In [0, 1]. */
  ratio: number;
  tint?: string;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ ratio, tint }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.divider }]}>
      {ratio > 0 && (
        <View style={[styles.bar, { width: `${Math.min(ratio, 1) * 100}%`, backgroundColor: tint ?? colors.accent }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, minWidth: 8, borderRadius: radius.pill },
});
