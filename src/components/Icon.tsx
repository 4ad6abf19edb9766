import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { useLocale } from '../hooks/useLocale';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export const ICON_FONT = Ionicons.font;

const DIRECTIONAL_ICON_PATTERN = /^(chevron|arrow)-(back|forward)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color outside the theme's named ones, such as a category's. Overrides `color`. */
  tint?: string;
}

/** A decorative icon. Back and forward arrows mirror with the layout direction. */
export function Icon({ name, size = 20, color = 'textPrimary', tint }: IconProps): ReactNode {
  const { colors } = useTheme();
  const { directionSign } = useLocale();
  const style = DIRECTIONAL_ICON_PATTERN.test(name) ? { transform: [{ scaleX: directionSign }] } : undefined;
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} style={style} />;
}
