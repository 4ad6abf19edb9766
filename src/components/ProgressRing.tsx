import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../theme/ThemeContext';

interface ProgressRingProps extends PropsWithChildren {
  /** In [0, 1]. A full ring is green. */
  ratio: number;
  size: number;
  strokeWidth?: number;
}

export function ProgressRing({ ratio, size, strokeWidth = 3.5, children }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const { directionSign } = useLocale();
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, { transform: [{ scaleX: directionSign }, { rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.divider} />
          {ratio > 0 && (
            <Circle
              {...circle}
              stroke={ratio >= 1 ? colors.success : colors.accent}
              strokeDasharray={[circumference * ratio, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
