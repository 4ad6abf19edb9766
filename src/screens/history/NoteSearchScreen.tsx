import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { contentColumn, SCREEN_GUTTER, spacing } from '../../theme/metrics';
import { NoteResult } from './NoteResult';
import { useNoteSearch } from './useNoteSearch';

export function NoteSearchScreen({ navigation }: ScreenProps<'NoteSearch'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [query, setQuery] = useState('');
  const { terms, notes } = useNoteSearch(query);
  const isSearching = terms.length > 0;
  const resultCount = t('diary.search.resultCount', { count: notes.length });
  useAnnouncement(isSearching ? resultCount : undefined);

  const emptyState = isSearching ? (
    <EmptyState icon="search" title={t('diary.search.noMatchTitle')} message={t('diary.search.noMatchMessage')} />
  ) : (
    <EmptyState icon="create" title={t('diary.search.emptyTitle')} message={t('diary.search.emptyMessage')}>
      <Button label={t('diary.search.write')} onPress={() => navigation.navigate('Reflection', { date: today })} />
    </EmptyState>
  );

  return (
    <ScreenFrame title={t('diary.search.title')} onBack={navigation.goBack}>
      <View style={styles.search}>
        <SearchField
          autoFocus={notes.length > 0}
          placeholder={t('diary.search.open')}
          value={query}
          onChangeText={setQuery}
        />
        {notes.length > 0 && (
          <AppText variant="overline" color="textSecondary" style={styles.count}>
            {resultCount}
          </AppText>
        )}
      </View>
      <View style={styles.list}>
        <FlashList
          // A new query starts at its first result.
          key={terms.join(' ')}
          data={notes}
          keyExtractor={(note) => note.date}
          renderItem={({ item }) => <NoteResult note={item} terms={terms} />}
          ListEmptyComponent={emptyState}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.results}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { ...contentColumn, gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  count: { paddingHorizontal: spacing.xs },
  list: { ...contentColumn, flex: 1, paddingHorizontal: 0 },
  results: { paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
});
