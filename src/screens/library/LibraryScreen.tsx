import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import type { CatalogNode } from '../../domain/library/catalog';
import { getBookTitle } from '../../domain/library/savedBookSchema';
import { searchTitles } from '../../domain/library/titleSearch';
import { CatalogRow } from './CatalogRow';
import { CategoryTiles } from './CategoryTiles';
import { ContinueReadingCard } from './ContinueReadingCard';
import { LoadStatus } from './LoadStatus';
import { OfflineBanner } from './OfflineBanner';
import { SavedBooks } from './SavedBooks';
import { Shelf } from './Shelf';
import { useCatalog } from './useCatalog';
import { useIsOnline, useLibrary } from './useLibrary';
import type { LoadState } from './useLoad';

function LibraryHome({ catalog }: { catalog: LoadState<CatalogNode[]> }): ReactNode {
  const { t } = useTranslation();
  const { reading, savedBooks } = useLibrary();
  const isOnline = useIsOnline();
  const records = useStore(savedBooks, (state) => state.records);
  const position = useStore(reading, ({ positions }) =>
    positions.find(({ bookTitle }) => isOnline || records.some(({ book }) => book.title === bookTitle)),
  );
  return (
    <>
      {position && <ContinueReadingCard position={position} />}
      <SavedBooks />
      {isOnline && catalog.status === 'failed' && <LoadStatus state={catalog} />}
      {isOnline && (
        <Section title={t('library.shelf')}>
          <Shelf />
        </Section>
      )}
      {isOnline && catalog.status !== 'failed' && (
        <Section title={t('library.browse')}>
          {catalog.status === 'loaded' ? <CategoryTiles categories={catalog.value} /> : <LoadStatus state={catalog} />}
        </Section>
      )}
    </>
  );
}

function SearchSummary({ resultCount }: { resultCount: number }): ReactNode {
  const { t } = useTranslation();
  if (resultCount > 0) return <Section title={t('library.resultCount', { count: resultCount })} />;
  return <EmptyState icon="search" title={t('library.noResults.title')} message={t('library.noResults.message')} />;
}

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isOnline = useIsOnline();
  const catalog = useCatalog();
  const records = useStore(useLibrary().savedBooks, (state) => state.records);
  const savedNodes = useMemo(
    () => records.map(({ book }) => ({ title: getBookTitle(book), description: book.description })),
    [records],
  );
  const searchedNodes = isOnline && catalog.status === 'loaded' ? catalog.value : savedNodes;
  const results = useMemo(() => searchTitles(searchedNodes, query), [searchedNodes, query]);
  const isSearching = query.trim() !== '';
  const isWaitingForCatalog = isOnline && catalog.status !== 'loaded' && results.length === 0;
  return (
    <ListScreen
      title={t('library.title')}
      items={results}
      renderItem={(node, index) => (
        <CatalogRow node={node} isFirst={index === 0} isLast={index === results.length - 1} />
      )}
    >
      <SearchField placeholder={t('library.search')} value={query} onChangeText={setQuery} />
      {!isOnline && <OfflineBanner />}
      {!isSearching && <LibraryHome catalog={catalog} />}
      {isSearching &&
        (isWaitingForCatalog ? <LoadStatus state={catalog} /> : <SearchSummary resultCount={results.length} />)}
    </ListScreen>
  );
}
