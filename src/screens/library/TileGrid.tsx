import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { contentColumn, SCREEN_GUTTER, spacing } from '../../theme/metrics';
import { MAX_FONT_SCALE } from '../../theme/typography';

/** Returns how many tiles of `minTileWidth` fit the content column. Tiles widen with the system's text size. */
export function useColumnCount(minTileWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, contentColumn.maxWidth) - 2 * SCREEN_GUTTER;
  const tileWidth = minTileWidth * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return Math.max(Math.floor(contentWidth / tileWidth), 1);
}

export function TileGrid({ columnCount, children }: PropsWithChildren<{ columnCount: number }>): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.xs },
  cell: { paddingHorizontal: spacing.xs },
});
