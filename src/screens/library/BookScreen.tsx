import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CardSlice } from '../../components/CardSlice';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListScreen } from '../../components/ListScreen';
import { Section } from '../../components/Section';
import { listOutlineRows, type OutlineRow } from '../../domain/library/outlineRows';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { BookSummary } from './BookSummary';
import { ContinueReadingCard } from './ContinueReadingCard';
import { LoadStatus } from './LoadStatus';
import { SectionTiles } from './SectionTiles';
import { useColumnCount } from './TileGrid';
import { TitleRow } from './TitleRow';
import { useLibrary, useTextLanguages } from './useLibrary';
import { useLoad } from './useLoad';

const MIN_TILE_WIDTH = 64;

export function BookScreen({ navigation, route }: ScreenProps<'Book'>): ReactNode {
  const { t } = useTranslation();
  const { bookTitle } = route.params;
  const library = useLibrary();
  const { primary } = useTextLanguages();
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const state = useLoad(useCallback((signal) => library.loadOutline(bookTitle, signal), [library, bookTitle]));
  const outline = state.status === 'loaded' ? state.value : undefined;
  const rows = useMemo(() => (outline ? listOutlineRows(outline, columnCount) : []), [outline, columnCount]);
  const position = useStore(library.reading, ({ positions }) => positions.find((item) => item.bookTitle === bookTitle));

  function openSection(sectionRef: string): void {
    navigation.navigate('Reader', { bookTitle, sectionRef });
  }

  function renderRow(row: OutlineRow, index: number): ReactNode {
    if (row.type === 'heading')
      return (
        <View style={styles.heading}>
          <Section title={row.part[primary]} />
        </View>
      );
    if (row.type === 'numbered') {
      return (
        <SectionTiles
          links={row.links}
          columnCount={columnCount}
          currentRef={position?.sectionName.en}
          onOpen={openSection}
        />
      );
    }
    const isFirst = rows[index - 1]?.type !== 'titled';
    const isLast = rows[index + 1]?.type !== 'titled';
    return (
      <View style={[isFirst && styles.firstTitled, isLast && styles.lastTitled]}>
        <CardSlice isFirst={isFirst} isLast={isLast}>
          <TitleRow
            title={row.link.label}
            trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
            onPress={() => openSection(row.link.name.en)}
          />
        </CardSlice>
      </View>
    );
  }

  return (
    <ListScreen
      title={outline?.title[primary] ?? bookTitle}
      onBack={navigation.goBack}
      items={rows}
      renderItem={renderRow}
      listOptions={{ getItemType: (row) => row.type }}
    >
      <LoadStatus state={state} />
      {outline && <BookSummary outline={outline} />}
      {outline && position && <ContinueReadingCard position={position} />}
      {rows[0] && rows[0].type !== 'heading' && <Section title={t('library.book.contents')} />}
      {outline?.sections.length === 0 && (
        <EmptyState
          icon="book-outline"
          title={t('library.book.unlistedTitle')}
          message={t('library.book.unlistedMessage')}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.xs },
  firstTitled: { paddingTop: spacing.xs },
  lastTitled: { paddingBottom: spacing.xs },
});
