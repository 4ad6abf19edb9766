import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useLocale } from '../../hooks/useLocale';
import { useTimedValue } from '../../hooks/useTimedValue';
import { durationMs } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

const RADIUS = 56;
const STROKE_WIDTH = 11;
const HALO_RADIUS = 16;
const CENTER = RADIUS + HALO_RADIUS;
const SIZE = CENTER * 2;
const START_X = CENTER - RADIUS;
const END_X = CENTER + RADIUS;
const UPPER_HALF = `M ${START_X} ${CENTER} A ${RADIUS} ${RADIUS} 0 0 1 ${END_X} ${CENTER}`;
const LOWER_HALF = `M ${START_X} ${CENTER} A ${RADIUS} ${RADIUS} 0 0 0 ${END_X} ${CENTER}`;

/** The sun travels the arc as `ratio` goes from 0 to 1, and flares once when it arrives. */
export function SunArc({ ratio, children }: PropsWithChildren<{ ratio: number }>): ReactNode {
  const { colors } = useTheme();
  const { directionSign } = useLocale();
  const progress = useTimedValue(ratio, durationMs.fill, 0);
  const flare = useSharedValue(1);
  const previousRatio = useRef(ratio);

  useEffect(() => {
    if (ratio === 1 && previousRatio.current < 1) {
      flare.set(0);
      flare.set(withDelay(durationMs.slow, withTiming(1, { duration: durationMs.fill })));
    }
    previousRatio.current = ratio;
  }, [ratio, flare]);

  // The fill is the lower half of a ring, rotated into a frame that shows only the upper half.
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${progress.get() * 180}deg` }] }));
  const flareStyle = useAnimatedStyle(() => ({
    opacity: Math.sin(flare.get() * Math.PI) * 0.6,
    transform: [{ translateX: RADIUS }, { scale: 0.2 + flare.get() * 0.8 }],
  }));

  return (
    <View style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, { transform: [{ scaleX: directionSign }] }]}>
        <Svg width={SIZE} height={CENTER + HALO_RADIUS}>
          <Path d={UPPER_HALF} stroke={colors.divider} strokeWidth={STROKE_WIDTH} strokeLinecap="round" fill="none" />
          <Circle cx={START_X} cy={CENTER} r={STROKE_WIDTH / 2} fill={colors.accent} />
        </Svg>
        <View style={styles.upperHalf}>
          <Animated.View style={[styles.dial, rotationStyle]}>
            <Svg width={SIZE} height={SIZE}>
              <Path d={LOWER_HALF} stroke={colors.accent} strokeWidth={STROKE_WIDTH} fill="none" />
            </Svg>
          </Animated.View>
        </View>
        <Animated.View style={[styles.dial, styles.flare, { backgroundColor: colors.pointsFill }, flareStyle]} />
        <Animated.View style={[styles.dial, rotationStyle]}>
          <Svg width={SIZE} height={SIZE}>
            <Circle cx={START_X} cy={CENTER} r={HALO_RADIUS} fill={colors.pointsFill} opacity={0.28} />
            <Circle cx={START_X} cy={CENTER} r={9.5} fill={colors.pointsFill} stroke={colors.card} strokeWidth={2.5} />
          </Svg>
        </Animated.View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: CENTER + HALO_RADIUS, alignItems: 'center', justifyContent: 'flex-end' },
  upperHalf: { position: 'absolute', top: 0, width: SIZE, height: CENTER, overflow: 'hidden' },
  dial: { position: 'absolute', top: 0, width: SIZE, height: SIZE },
  flare: { borderRadius: CENTER },
});
