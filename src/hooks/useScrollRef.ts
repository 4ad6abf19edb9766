import type { ComponentRef } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';

export type ScrollRef = AnimatedRef<ComponentRef<typeof ScrollView>>;

/** Returns a ref for the `scrollRef` of Screen. */
export function useScrollRef(): ScrollRef {
  return useAnimatedRef<ComponentRef<typeof ScrollView>>();
}
