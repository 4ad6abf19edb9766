import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.dividedRow}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: spacing.xs, paddingHorizontal: 14, gap: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
