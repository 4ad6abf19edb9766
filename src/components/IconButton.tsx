import type { ReactNode } from 'react';
import { MIN_TOUCH_SIZE, radius } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: 'card' | 'muted' | 'plain' | 'primary';
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'card', isDisabled }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={22} color={variant === 'primary' ? 'onAccent' : 'textPrimary'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, cardBorderColor }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: cardBorderColor },
  muted: { backgroundColor: colors.cardMuted },
  plain: {},
  primary: { backgroundColor: colors.accent },
}));
