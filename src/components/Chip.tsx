import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip a radio button. Without it, the chip is a plain button. */
  isSelected?: boolean;
  icon?: IconName;
  /** Colors the icon alone. Without it, a chip with an icon is an action, in the accent color. */
  iconTint?: string;
  /** Use on a card, where the default fill would not show. */
  isMuted?: boolean;
  showsCheckmark?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  iconTint,
  isMuted,
  showsCheckmark = true,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : icon && !iconTint ? 'accent' : 'textPrimary';
  const leadingIcon = isSelected && showsCheckmark ? 'checkmark' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isMuted && styles.muted, isSelected && styles.selected]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={16} color={color} tint={isSelected ? undefined : iconTint} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChipGroupProps extends PropsWithChildren {
  /** The accessible name of a group of radio chips. */
  label?: string;
  isCentered?: boolean;
}

export function ChipGroup({ label, isCentered, children }: ChipGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role={label ? 'radiogroup' : undefined}
      aria-label={label}
      style={[styles.group, isCentered && styles.centered]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: isDark ? colors.cardMuted : colors.card,
  },
  muted: { backgroundColor: colors.cardMuted },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  centered: { justifyContent: 'center' },
}));
