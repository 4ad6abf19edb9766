import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { spacing } from '../../theme/metrics';

interface CyclingCardProps<Item> {
  items: readonly Item[];
  nextLabel: string;
  renderItem(item: Item): ReactNode;
  /** Returns what the screen reader speaks when `item` replaces the previous one. */
  getAnnouncement(item: Item): string;
}

/** Shows one of `items` at a time, and starts over after the last. */
export function CyclingCard<Item>({
  items,
  nextLabel,
  renderItem,
  getAnnouncement,
}: CyclingCardProps<Item>): ReactNode {
  const [index, setIndex] = useState(0);
  const item = items[index];

  function showNextItem(): void {
    const nextIndex = (index + 1) % items.length;
    const nextItem = items[nextIndex];
    setIndex(nextIndex);
    if (nextItem) AccessibilityInfo.announceForAccessibility(getAnnouncement(nextItem));
  }

  return (
    <Card style={styles.card}>
      {item && renderItem(item)}
      <Button isCompact variant="plain" endIcon="arrow-forward" label={nextLabel} onPress={showNextItem} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
});
