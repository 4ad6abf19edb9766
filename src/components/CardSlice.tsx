import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';

interface CardSliceProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  isHighlighted?: boolean;
}

/** One item of a virtualized list. Consecutive slices look like one card with dividers. */
export function CardSlice({ isFirst, isLast, isHighlighted, children }: CardSliceProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last, isHighlighted && styles.highlighted]}>
      <View style={!isFirst && styles.divided}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, cardBorderColor }) => ({
  slice: {
    paddingHorizontal: 14,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: cardBorderColor,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  highlighted: { backgroundColor: colors.pointsContainer },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
