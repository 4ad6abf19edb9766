import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { damping: 22, stiffness: 380, mass: 0.6 };

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> &
  Pick<ViewProps, 'style' | 'children'>;

/** The base of every control: a button that springs down and dims while pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  const pressDepth = useSharedValue(0);
  const restingOpacity = pressableProps.disabled && pressableProps.role !== 'checkbox' ? 0.45 : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressDepth.get() * 0.2,
    transform: [{ scale: 1 - pressDepth.get() * 0.03 }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressDepth.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressDepth.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
    />
  );
}
