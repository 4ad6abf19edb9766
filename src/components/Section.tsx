import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** `overline` labels a form or settings group, and `section` a part of a content screen. */
  variant?: 'overline' | 'section';
  hint?: string;
  leading?: ReactNode;
  /** Follows the title, and moves under it when both do not fit one line. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function Section({
  title,
  variant = 'overline',
  hint,
  leading,
  badge,
  trailing,
  children,
}: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        {leading}
        <View style={styles.titleLine}>
          <AppText
            role="heading"
            variant={variant}
            color={variant === 'overline' ? 'textSecondary' : 'textPrimary'}
            style={styles.title}
          >
            {title}
          </AppText>
          {badge}
        </View>
        {trailing}
      </View>
      {hint ? (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  titleLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  hint: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});
