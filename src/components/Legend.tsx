import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

/** Explains the marks of a calendar. Screen readers skip it, because each day states its own status. */
export function Legend({ items }: { items: { mark: ReactNode; label: string }[] }): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ mark, label }) => (
        <View key={label} style={styles.item}>
          <View style={styles.mark}>{mark}</View>
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  item: {
    minWidth: '50%',
    maxWidth: '100%',
    paddingEnd: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  mark: { width: spacing.lg, alignItems: 'center' },
  label: { flexShrink: 1 },
});
