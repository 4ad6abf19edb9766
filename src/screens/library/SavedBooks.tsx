import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { getBookTitle, type SavedBook } from '../../domain/library/savedBookSchema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DownloadRow } from './DownloadRow';
import { RemoveBookButton } from './RemoveBookButton';
import { TitleRow } from './TitleRow';
import { useFormatSize, useIsOnline, useLibrary } from './useLibrary';

function SavedBookRow({ book }: { book: SavedBook }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatSize = useFormatSize();
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <TitleRow
          title={getBookTitle(book)}
          subtitle={`${t('library.sectionCount', { count: book.sections })} · ${formatSize(book.sizeBytes)}`}
          leading={<IconTile icon="checkmark-circle" color="green" />}
          onPress={() => navigation.navigate('Book', { bookTitle: book.title })}
        />
      </View>
      <RemoveBookButton book={book} />
    </View>
  );
}

/** The saved books and, while online, the unfinished downloads. */
export function SavedBooks(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isLoaded, records, downloads } = useStore(useLibrary().savedBooks);
  const visibleDownloads = isOnline ? downloads : [];
  if (records.length + visibleDownloads.length === 0) {
    if (isOnline || !isLoaded) return null;
    return (
      <EmptyState
        icon="library-outline"
        title={t('library.noSavedBooks.title')}
        message={t('library.noSavedBooks.message')}
      />
    );
  }
  return (
    <Section title={t('library.saved')}>
      <ListCard>
        {records.map(({ book }) => (
          <SavedBookRow key={book.title} book={book} />
        ))}
        {visibleDownloads.map((download) => (
          <DownloadRow key={download.title.en} download={download} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
