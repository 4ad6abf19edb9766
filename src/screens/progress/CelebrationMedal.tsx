import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import type { IconName } from '../../components/Icon';
import { useTimedValue } from '../../hooks/useTimedValue';
import { Medal, MEDAL_GOLD } from './Medal';

export const CELEBRATION_MEDAL_SIZE = 132;
const RAY_LENGTH = 160;
const RAY_COUNT = 18;
const RAY_HALF_ANGLE = 0.06;
const RAYS_DURATION_MS = 2000;
const MEDAL_SPRING = { damping: 11, stiffness: 140, mass: 0.9 };

function formatRayTip(angle: number): string {
  return `${RAY_LENGTH * (1 + Math.cos(angle))} ${RAY_LENGTH * (1 + Math.sin(angle))}`;
}

const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / RAY_COUNT;
  const tips = [angle - RAY_HALF_ANGLE, angle + RAY_HALF_ANGLE].map(formatRayTip);
  return `M ${RAY_LENGTH} ${RAY_LENGTH} L ${tips.join(' L ')} Z`;
}).join(' ');

/** Rays that spread and turn once, centered on the top edge of the parent. */
export function MedalRays(): ReactNode {
  const gradientId = useId();
  const progress = useTimedValue(1, RAYS_DURATION_MS, 0);
  const raysStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() * 3, 1),
    transform: [{ rotate: `${progress.get() * 50}deg` }, { scale: 0.4 + progress.get() * 0.6 }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.rays, raysStyle]}>
      <Svg width={RAY_LENGTH * 2} height={RAY_LENGTH * 2}>
        <Defs>
          <RadialGradient id={gradientId} cx={RAY_LENGTH} cy={RAY_LENGTH} r={RAY_LENGTH} gradientUnits="userSpaceOnUse">
            <Stop offset="0.35" stopColor={MEDAL_GOLD} stopOpacity={0.75} />
            <Stop offset="1" stopColor={MEDAL_GOLD} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

/** A medal that springs in, centered on the top edge of the parent. */
export function CelebrationMedal({ icon }: { icon: IconName }): ReactNode {
  const scale = useSharedValue(0);
  useEffect(() => scale.set(withSpring(1, MEDAL_SPRING)), [scale]);
  const medalStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View style={styles.medal}>
      <Animated.View style={medalStyle}>
        <Medal icon={icon} size={CELEBRATION_MEDAL_SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  rays: { position: 'absolute', top: -RAY_LENGTH, alignSelf: 'center', pointerEvents: 'none' },
  medal: { position: 'absolute', top: -CELEBRATION_MEDAL_SIZE / 2, alignSelf: 'center', pointerEvents: 'none' },
});
