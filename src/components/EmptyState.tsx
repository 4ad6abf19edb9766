import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';

interface EmptyStateProps extends PropsWithChildren {
  /** Without an icon, the logo is shown. */
  icon?: IconName;
  title: string;
  message: string;
}

/** An empty or error state. `children` are the buttons that say what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.picture}>{icon ? <Icon name={icon} size={32} color="accent" /> : <Logo size={72} />}</View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  picture: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.row,
    backgroundColor: colors.accentContainer,
  },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
