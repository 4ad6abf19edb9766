import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { durationMs, radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { Card } from './Card';

/** A card of pulsing rows, shown while content loads. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: durationMs.fill }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[styles.rows, pulseStyle]}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.line, { width: index % 2 === 0 ? '85%' : '70%' }]} />
            <View style={[styles.line, { width: '45%' }]} />
          </View>
        ))}
      </Animated.View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rows: { gap: spacing.xxl, paddingVertical: spacing.xs },
  row: { gap: spacing.sm },
  line: { height: 14, borderRadius: radius.pill, backgroundColor: colors.cardMuted },
}));
