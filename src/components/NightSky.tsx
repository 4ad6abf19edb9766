import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { NIGHT_SKY, nightTheme } from '../theme/colors';

// Multiples of two irrational numbers scatter the stars evenly and identically on every render.
const STARS = Array.from({ length: 30 }, (_, index) => ({
  cx: `${((index * 0.618034 + 0.07) % 1) * 100}%`,
  cy: `${((index * index * 0.414214 + 0.02) % 1) * 52}%`,
  r: 0.6 + (index % 3) * 0.3,
  opacity: 0.2 + (index % 4) * 0.12,
}));

/** A starry sky with dawn at the bottom. `dawnOpacity` is in [0, 1]. */
export function NightSky({ dawnOpacity }: { dawnOpacity: number }): ReactNode {
  const { pointsFill, textPrimary } = nightTheme.colors;
  return (
    <LinearGradient colors={NIGHT_SKY} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="dawn" cx="50%" cy="100%" r="100%" gradientUnits="objectBoundingBox">
            <Stop offset="0" stopColor={pointsFill} stopOpacity={dawnOpacity} />
            <Stop offset="1" stopColor={pointsFill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {STARS.map((star, index) => (
          <Circle key={index} {...star} fill={textPrimary} />
        ))}
        <Rect y="72%" width="100%" height="28%" fill="url(#dawn)" />
      </Svg>
    </LinearGradient>
  );
}
