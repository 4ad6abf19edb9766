import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { radius } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { Icon } from './Icon';

const SIZE = 30;
const FILL_SPRING = { damping: 13, stiffness: 280, mass: 0.7 };

/** The drawing of a checkbox. The row around it is the control. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(isChecked ? 1 : 0);
  useEffect(() => {
    scale.set(withSpring(isChecked ? 1 : 0, { ...FILL_SPRING, overshootClamping: !isChecked }));
  }, [scale, isChecked]);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View style={styles.frame}>
      {!isChecked && <View style={[styles.circle, styles.outline]} />}
      <Animated.View style={[styles.circle, styles.fill, fillStyle]}>
        <Icon name="checkmark" size={19} color="onAccent" />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { width: SIZE, height: SIZE },
  circle: { position: 'absolute', width: SIZE, height: SIZE, borderRadius: radius.pill },
  outline: { borderWidth: 2, borderColor: colors.outline },
  fill: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.success },
}));
