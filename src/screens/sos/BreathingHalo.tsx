import { useEffect, useEffectEvent, type ReactNode } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { MS_PER_SECOND, type BreathingTimer } from './useBreathingTimer';

interface BreathingHaloProps {
  timer: BreathingTimer;
  /** The diameters at the end of an exhale and of an inhale. */
  minSize: number;
  maxSize: number;
}

/** A translucent disc that grows during the inhale and shrinks during the exhale. */
export function BreathingHalo({ timer, minSize, maxSize }: BreathingHaloProps): ReactNode {
  const { colors } = useTheme();
  const { phase, isPaused, remainingSeconds } = timer;
  const expansion = useSharedValue(0);
  const getRemainingMs = useEffectEvent(() => remainingSeconds * MS_PER_SECOND);

  useEffect(() => {
    if (isPaused) return;
    const timing = { duration: getRemainingMs(), easing: Easing.inOut(Easing.sin) };
    expansion.set(withTiming(phase === 'exhale' ? 0 : 1, timing));
    return () => cancelAnimation(expansion);
  }, [expansion, phase, isPaused]);

  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(expansion.get(), [0, 1], [minSize / maxSize, 1]) }],
  }));
  const discStyle = { width: maxSize, height: maxSize, borderRadius: radius.pill, backgroundColor: colors.accent };
  return <Animated.View style={[{ position: 'absolute', opacity: 0.13 }, discStyle, scaleStyle]} />;
}
