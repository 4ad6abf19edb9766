import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { CategoryColor } from '../../domain/goals/categoryStyle';
import type { Bilingual } from '../../domain/library/savedBookSchema';
import { SHELF } from '../../domain/library/shelf';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { TileGrid, useColumnCount } from './TileGrid';
import { useFormatTitles, useTextLanguages } from './useLibrary';

const MIN_COVER_WIDTH = 92;
/** The column counts at which the six covers fill every row. */
const FULL_ROW_COUNTS = [6, 3, 2];
const COVER_ALPHA_HEX = '24';
const COVER_COLORS: readonly CategoryColor[] = ['blue', 'gold', 'green', 'teal', 'purple', 'pink'];

/** Hebrew is drawn on top, and the interface's language is read first. */
function CoverTitles({ name, tint }: { name: Bilingual; tint: string }): ReactNode {
  const { primary, secondary } = useTextLanguages();
  const titles = {
    he: (
      <View style={styles.hebrewTitle}>
        <AppText variant="cardTitle" align="center">
          {name.he.replace(' ', '\n')}
        </AppText>
      </View>
    ),
    en: (
      <View style={styles.englishTitle}>
        <AppText variant="caption" align="center">
          {name.en}
        </AppText>
      </View>
    ),
  };
  return (
    <View style={[styles.titles, primary === 'en' && styles.reversed]}>
      {titles[primary]}
      <View style={[styles.rule, { backgroundColor: tint }]} />
      {titles[secondary]}
    </View>
  );
}

/** The books for self-reckoning, drawn as covers. It needs no catalog, so it shows at once. */
export function Shelf(): ReactNode {
  const navigation = useAppNavigation();
  const { colors, categoryColors } = useTheme();
  const formatTitles = useFormatTitles();
  const fittingCount = useColumnCount(MIN_COVER_WIDTH);
  const columnCount = FULL_ROW_COUNTS.find((count) => count <= fittingCount) ?? 1;
  return (
    <TileGrid columnCount={columnCount}>
      {SHELF.map(({ bookTitle, name }, index) => {
        const tint = categoryColors[COVER_COLORS[index] ?? 'slate'];
        return (
          <Touchable
            key={bookTitle}
            aria-label={formatTitles(name)}
            onPress={() => navigation.navigate('Book', { bookTitle })}
            style={[styles.cover, { backgroundColor: colors.card }]}
          >
            <View style={[StyleSheet.absoluteFill, { backgroundColor: tint + COVER_ALPHA_HEX }]} />
            <View style={[styles.spine, { backgroundColor: tint }]} />
            <CoverTitles name={name} tint={tint} />
          </Touchable>
        );
      })}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexGrow: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderTopStartRadius: spacing.xs,
    borderBottomStartRadius: spacing.xs,
  },
  spine: { width: 6 },
  titles: { flex: 1, justifyContent: 'center', gap: 6, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  reversed: { flexDirection: 'column-reverse' },
  hebrewTitle: { minHeight: 52, justifyContent: 'center' },
  englishTitle: { minHeight: 36, justifyContent: 'center' },
  rule: { width: 20, height: 1, alignSelf: 'center' },
});
