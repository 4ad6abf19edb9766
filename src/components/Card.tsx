import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles(({ colors, cardShadow, cardBorderColor }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: cardBorderColor,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
}));
