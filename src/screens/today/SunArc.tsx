import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useLocale } from '../../hooks/useLocale';
import { useTimedValue } from '../../hooks/useTimedValue';
import { durationMs } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

const STROKE_WIDTH = 11;
const HALO_RADIUS = 16;

interface SunArcProps extends PropsWithChildren {
  ratio: number;
  radius: number;
}

/** The sun travels the arc as `ratio` goes from 0 to 1, and flares once when it arrives. */
export function SunArc({ ratio, radius, children }: SunArcProps): ReactNode {
  const center = radius + HALO_RADIUS;
  const size = center * 2;
  const square = { width: size, height: size };
  const upperHalfPath = `M ${HALO_RADIUS} ${center} a ${radius} ${radius} 0 0 1 ${radius * 2} 0`;
  const lowerHalfPath = `M ${HALO_RADIUS} ${center} a ${radius} ${radius} 0 0 0 ${radius * 2} 0`;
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
    transform: [{ translateX: radius }, { scale: 0.2 + flare.get() * 0.8 }],
  }));

  return (
    <View style={[styles.frame, { width: size, height: center + HALO_RADIUS }]}>
      <View style={[StyleSheet.absoluteFill, { transform: [{ scaleX: directionSign }] }]}>
        <Svg width={size} height={center + HALO_RADIUS}>
          <Path
            d={upperHalfPath}
            stroke={colors.divider}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            fill="none"
          />
          <Circle cx={HALO_RADIUS} cy={center} r={STROKE_WIDTH / 2} fill={colors.accent} />
        </Svg>
        <View style={[styles.layer, styles.clipped, { width: size, height: center }]}>
          <Animated.View style={[styles.layer, square, rotationStyle]}>
            <Svg {...square}>
              <Path d={lowerHalfPath} stroke={colors.accent} strokeWidth={STROKE_WIDTH} fill="none" />
            </Svg>
          </Animated.View>
        </View>
        <Animated.View
          style={[styles.layer, square, { borderRadius: center, backgroundColor: colors.pointsFill }, flareStyle]}
        />
        <Animated.View style={[styles.layer, square, rotationStyle]}>
          <Svg {...square}>
            <Circle cx={HALO_RADIUS} cy={center} r={HALO_RADIUS} fill={colors.pointsFill} opacity={0.28} />
            <Circle
              cx={HALO_RADIUS}
              cy={center}
              r={9.5}
              fill={colors.pointsFill}
              stroke={colors.card}
              strokeWidth={2.5}
            />
          </Svg>
        </Animated.View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'flex-end' },
  layer: { position: 'absolute', top: 0 },
  clipped: { overflow: 'hidden' },
});
