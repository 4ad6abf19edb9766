import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { NIGHT_SKY, nightTheme } from '../../theme/colors';

const GLOW_RADIUS = 230;
const RING_RADII = [84, 132, 180, 228];

/** A night sky with the sun about to rise. It has no stars, which would read as vowel points behind Hebrew text. */
export function SunriseBackground(): ReactNode {
  const glowId = useId();
  const sunColor = nightTheme.colors.pointsFill;
  return (
    <LinearGradient colors={NIGHT_SKY} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={sunColor} stopOpacity={0.42} />
            <Stop offset={0.4} stopColor={sunColor} stopOpacity={0.12} />
            <Stop offset={1} stopColor={sunColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx="50%" cy="100%" r={GLOW_RADIUS} fill={`url(#${glowId})`} />
        {RING_RADII.map((ringRadius) => (
          <Circle key={ringRadius} cx="50%" cy="100%" r={ringRadius} fill={sunColor} opacity={0.022} />
        ))}
      </Svg>
    </LinearGradient>
  );
}
