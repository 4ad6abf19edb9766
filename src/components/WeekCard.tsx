import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { WEEKDAYS } from '../domain/calendar/dates';
import { MIN_TOUCH_SIZE, SCREEN_GUTTER, spacing } from '../theme/metrics';
import { Card } from './Card';

const MIN_INSET_WINDOW_WIDTH = WEEKDAYS.length * MIN_TOUCH_SIZE + 2 * (SCREEN_GUTTER + spacing.xs + 1);

/** A card for a row of seven touch targets. It spans the whole window where they would be too narrow otherwise. */
export function WeekCard({ children }: PropsWithChildren): ReactNode {
  const { width } = useWindowDimensions();
  return <Card style={[styles.card, width < MIN_INSET_WINDOW_WIDTH && styles.fullWidth]}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  fullWidth: { marginHorizontal: -SCREEN_GUTTER, borderRadius: 0, borderStartWidth: 0, borderEndWidth: 0 },
});
