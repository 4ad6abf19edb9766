import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { MIN_PIN_LENGTH } from '../../domain/lock/lockRecord';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

const SHAKE_OFFSETS = [-12, 10, -6, 3, 0];
const SHAKE_STEP_MS = 60;

interface PinDotsProps {
  digitCount: number;
  /** The dots shake when this becomes true. */
  hasError: boolean;
}

/** The number of dots follows the typed digits, so it does not reveal the length of the PIN. */
export function PinDots({ digitCount, hasError }: PinDotsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (hasError) offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: SHAKE_STEP_MS }))));
  }, [hasError, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('lock.digitCount', { digitCount })}
      style={[styles.row, { direction: 'ltr' }, shakeStyle]}
    >
      {Array.from({ length: Math.max(digitCount, MIN_PIN_LENGTH) }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filled, hasError && styles.error]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.xs },
  dot: { width: 14, height: 14, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.textPrimary },
  filled: { backgroundColor: colors.textPrimary },
  error: { borderColor: colors.error },
}));
