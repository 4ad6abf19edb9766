import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** `overline` labels a form or settings group, and `section` a part of a content screen. */
  variant?: 'overline' | 'section';
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Section({ title, variant = 'overline', leading, trailing, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        {leading}
        <AppText
          role="heading"
          variant={variant}
          color={variant === 'overline' ? 'textSecondary' : 'textPrimary'}
          style={styles.title}
        >
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
});
