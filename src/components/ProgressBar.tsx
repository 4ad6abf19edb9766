import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

interface ProgressBarProps {
  /** In [0, 1]. */
  ratio: number;
  tint?: string;
  thickness?: number;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ ratio, tint, thickness = 8 }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const barStyle = { height: thickness, minWidth: thickness, borderRadius: radius.pill };
  return (
    <View style={[barStyle, { backgroundColor: colors.divider }]}>
      {ratio > 0 && (
        <View style={[barStyle, { width: `${Math.min(ratio, 1) * 100}%`, backgroundColor: tint ?? colors.accent }]} />
      )}
    </View>
  );
}
