import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Returns a value that eases to `target`. Under reduced motion, Reanimated sets it at once. */
export function useTimedValue(target: number, durationMs: number, initialValue: number = target): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [value, target, durationMs]);
  return value;
}
