import { useEffect, useEffectEvent, type ReactNode } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { radius } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { MS_PER_SECOND, type BreathingTimer } from './useBreathingTimer';

/** The scale of each halo at the end of an exhale and at the end of an inhale. */
const HALO_SCALE_RANGES = [
  [0.76, 1],
  [0.71, 0.83],
];

function Halo({ expansion, scaleRange }: { expansion: SharedValue<number>; scaleRange: number[] }): ReactNode {
  const styles = useStyles();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(expansion.get(), [0, 1], scaleRange) }],
  }));
  return <Animated.View style={[styles.halo, scaleStyle]} />;
}

/** Translucent discs that grow to fill their parent during the inhale, and shrink during the exhale. */
export function BreathingHalos({ timer }: { timer: BreathingTimer }): ReactNode {
  const { phase, isPaused, remainingSeconds } = timer;
  const expansion = useSharedValue(0);
  const getRemainingMs = useEffectEvent(() => remainingSeconds * MS_PER_SECOND);

  useEffect(() => {
    if (isPaused) return;
    const timing = { duration: getRemainingMs(), easing: Easing.inOut(Easing.sin) };
    expansion.set(withTiming(phase === 'exhale' ? 0 : 1, timing));
    return () => cancelAnimation(expansion);
  }, [expansion, phase, isPaused]);

  return HALO_SCALE_RANGES.map((scaleRange, index) => (
    <Halo key={index} expansion={expansion} scaleRange={scaleRange} />
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  halo: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    opacity: 0.13,
  },
}));
