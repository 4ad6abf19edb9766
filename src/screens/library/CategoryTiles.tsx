import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import type { CategoryColor } from '../../domain/goals/categoryStyle';
import type { CatalogNode } from '../../domain/library/catalog';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { SecondaryTitle } from './SecondaryTitle';
import { TileGrid, useColumnCount } from './TileGrid';
import { useFormatTitles, useTextLanguages } from './useLibrary';

const MIN_TILE_WIDTH = 140;
const MAX_COLUMN_COUNT = 3;
const TILE_COLORS: readonly CategoryColor[] = ['teal', 'blue', 'orange', 'green', 'pink', 'purple', 'gold'];

export function CategoryTiles({ categories }: { categories: readonly CatalogNode[] }): ReactNode {
  const navigation = useAppNavigation();
  const { categoryColors } = useTheme();
  const { primary } = useTextLanguages();
  const formatTitles = useFormatTitles();
  const columnCount = Math.min(useColumnCount(MIN_TILE_WIDTH), MAX_COLUMN_COUNT);
  return (
    <TileGrid columnCount={columnCount}>
      {categories.map(({ title }, index) => (
        <Touchable
          key={title.en}
          aria-label={formatTitles(title)}
          onPress={() => navigation.navigate('LibraryCategory', { path: [title.en] })}
          style={styles.fill}
        >
          <Card style={styles.tile}>
            <View
              style={[
                styles.stripe,
                { backgroundColor: categoryColors[TILE_COLORS[index % TILE_COLORS.length] ?? 'slate'] },
              ]}
            />
            <View style={styles.titles}>
              <AppText variant="cardTitle">{title[primary]}</AppText>
              <SecondaryTitle title={title} />
            </View>
          </Card>
        </Touchable>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radius.row,
  },
  stripe: { width: 5, borderRadius: radius.pill },
  titles: { flex: 1, justifyContent: 'center' },
});
