import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'accentContainer', content: 'accent' },
  neutral: { background: 'cardMuted', content: 'textPrimary' },
  plain: { background: null, content: 'accent' },
  danger: { background: 'error', content: 'onAccent' },
  dangerSecondary: { background: 'errorContainer', content: 'error' },
} as const satisfies Record<string, { background: ColorName | null; content: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  endIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityHint?: string;
  style?: ViewProps['style'];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  endIcon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityHint,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <AppText variant={isCompact ? 'label' : 'bodyStrong'} color={content} align="center" style={styles.label}>
        {label}
      </AppText>
      {endIcon && <Icon name={endIcon} size={18} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
