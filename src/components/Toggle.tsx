import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLocale } from '../hooks/useLocale';
import { useTimedValue } from '../hooks/useTimedValue';
import { durationMs, radius } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';

const THUMB_TRAVEL = 20;

/** The drawing of a switch. The system Switch follows the device's direction, not the app's. */
export function Toggle({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const { directionSign } = useLocale();
  const position = useTimedValue(isOn ? 1 : 0, durationMs.fast);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * THUMB_TRAVEL * directionSign }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: {
    width: 50,
    height: 30,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    // On a dark card, a track filled with the outline color is nearly as bright as one that is on.
    backgroundColor: isDark ? colors.cardMuted : colors.outline,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: isDark ? colors.outline : colors.card },
  thumbOn: { backgroundColor: colors.onAccent },
}));
