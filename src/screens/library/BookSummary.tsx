import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { Outline } from '../../domain/library/outline';
import type { Bilingual } from '../../domain/library/savedBookSchema';
import { spacing } from '../../theme/metrics';
import { DownloadRow } from './DownloadRow';
import { RemoveBookButton } from './RemoveBookButton';
import { useFormatSize, useLibrary, useTextLanguages } from './useLibrary';

const MAX_EXPANDED_DESCRIPTION_LENGTH = 180;
const COLLAPSED_LINE_COUNT = 3;

function Description({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_EXPANDED_DESCRIPTION_LENGTH;
  return (
    <View>
      <AppText color="textSecondary" numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </AppText>
      {isLong && (
        <Button
          isCompact
          variant="plain"
          label={t(isExpanded ? 'library.book.readLess' : 'library.book.readMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

function SaveControl({ title }: { title: Bilingual }): ReactNode {
  const { t } = useTranslation();
  const { savedBooks } = useLibrary();
  const formatSize = useFormatSize();
  const book = useStore(savedBooks, ({ records }) => records.find((record) => record.book.title === title.en)?.book);
  const download = useStore(savedBooks, ({ downloads }) => downloads.find((item) => item.title.en === title.en));
  if (book) {
    return (
      <ListRow
        title={t('library.save.done')}
        subtitle={formatSize(book.sizeBytes)}
        leading={<IconTile icon="checkmark-circle" color="green" />}
        trailing={<RemoveBookButton book={book} />}
      />
    );
  }
  if (download) return <DownloadRow download={download} />;
  return (
    <Button
      variant="secondary"
      icon="cloud-download-outline"
      label={t('library.save.start')}
      onPress={() => void savedBooks.saveBook(title)}
    />
  );
}

export function BookSummary({ outline: { title, description, sections } }: { outline: Outline }): ReactNode {
  const { t } = useTranslation();
  const { primary, secondary } = useTextLanguages();
  const descriptionText = description?.[primary] || description?.[secondary];
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant={secondary === 'he' ? 'title' : 'cardTitle'} style={styles.title}>
          {title[secondary]}
        </AppText>
        {sections.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('library.sectionCount', { count: sections.length })}
          </AppText>
        )}
      </View>
      {descriptionText ? <Description text={descriptionText} /> : null}
      {sections.length > 0 && <SaveControl title={title} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  toggle: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -spacing.sm },
});
