import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { Icon, type IconName } from '../../components/Icon';
import { BRAND_GRADIENT, type Gradient } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

/** A medal is the same metal in both appearances. */
export const MEDAL_GOLD = '#FFD978';
const RIM_GRADIENT: Gradient = ['#FFE09A', '#E8951E'];
const ICON_SIZE_RATIO = 0.46;
const LOCK_SIZE_RATIO = 0.2;

interface MedalProps {
  icon: IconName;
  size: number;
  isLocked?: boolean;
}

function MedalFace({ size }: { size: number }): ReactNode {
  const id = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={`${id}rim`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={RIM_GRADIENT[0]} />
            <Stop offset="1" stopColor={RIM_GRADIENT[1]} />
          </LinearGradient>
          <LinearGradient id={`${id}face`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={BRAND_GRADIENT[0]} />
            <Stop offset="1" stopColor={BRAND_GRADIENT[1]} />
          </LinearGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${id}rim)`} />
        <Circle cx={50} cy={50} r={44} fill={`url(#${id}face)`} />
        <Circle cx={50} cy={50} r={39} fill="none" stroke={MEDAL_GOLD} strokeOpacity={0.3} strokeWidth={0.8} />
      </Svg>
    </View>
  );
}

/** Decorative: the text beside it names the achievement and its state. */
export function Medal({ icon, size, isLocked = false }: MedalProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.medal, isLocked && styles.locked, { width: size, height: size }]}>
      {!isLocked && <MedalFace size={size} />}
      <Icon name={icon} size={size * ICON_SIZE_RATIO} color="outline" tint={isLocked ? undefined : MEDAL_GOLD} />
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={size * LOCK_SIZE_RATIO} color="textSecondary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  medal: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  locked: { backgroundColor: colors.cardMuted },
  lock: {
    position: 'absolute',
    end: -2,
    bottom: -2,
    width: '38%',
    height: '38%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
