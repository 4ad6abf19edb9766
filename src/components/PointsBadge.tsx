import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../theme/metrics';
import { createThemedStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';

export function PointsBadge({ points }: { points: number }): ReactNode {
  const styles = useStyles();
  return (
    // Android ignores writingDirection, and would move the plus sign in a right-to-left layout.
    <View style={[styles.badge, { direction: 'ltr' }]}>
      <AppText variant="captionStrong" color="pointsText" style={styles.text}>{`+${points}`}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.pointsContainer,
  },
  text: { writingDirection: 'ltr' },
}));
