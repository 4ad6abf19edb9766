import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { SectionLink } from '../../domain/library/outlineRows';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { TileGrid } from './TileGrid';
import { useTextLanguages } from './useLibrary';

interface SectionTilesProps {
  links: readonly SectionLink[];
  columnCount: number;
  /** The section that was read last. */
  currentRef?: string;
  onOpen(ref: string): void;
}

export function SectionTiles({ links, columnCount, currentRef, onOpen }: SectionTilesProps): ReactNode {
  const styles = useStyles();
  const { primary } = useTextLanguages();
  return (
    <View style={styles.row}>
      <TileGrid columnCount={columnCount}>
        {links.map(({ name, label }, columnIndex) => (
          // The key is the column, so that a recycled row keeps its tiles.
          <Touchable
            key={columnIndex}
            aria-label={name[primary]}
            onPress={() => onOpen(name.en)}
            style={[styles.tile, name.en === currentRef && styles.current]}
          >
            <AppText variant="bodyStrong" color={name.en === currentRef ? 'onAccent' : 'textPrimary'} align="center">
              {label[primary]}
            </AppText>
          </Touchable>
        ))}
      </TileGrid>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, cardBorderColor }) => ({
  row: { paddingVertical: spacing.xs },
  tile: {
    minHeight: 52,
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: cardBorderColor,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
