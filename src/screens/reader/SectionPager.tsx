import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { getChapterName } from '../../domain/library/sectionNames';
import type { Passage } from '../../domain/library/segments';
import { spacing } from '../../theme/metrics';
import { useTextLanguages } from '../library/useLibrary';

const MAX_NAMED_TITLE_LENGTH = 11;

interface SectionPagerProps {
  passage: Passage;
  onOpen(ref: string): void;
}

export function SectionPager({ passage: { bookTitle, previousRef, nextRef }, onOpen }: SectionPagerProps): ReactNode {
  const { t } = useTranslation();
  const { primary } = useTextLanguages();

  function getShortName(ref: string): string | undefined {
    return bookTitle[primary].length <= MAX_NAMED_TITLE_LENGTH ? getChapterName(bookTitle, ref)?.[primary] : undefined;
  }

  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        {previousRef && (
          <Button
            isCompact
            variant="secondary"
            icon="chevron-back"
            label={getShortName(previousRef) ?? t('library.reader.previous')}
            onPress={() => onOpen(previousRef)}
            style={styles.button}
          />
        )}
      </View>
      <View style={styles.cell}>
        {nextRef && (
          <Button
            isCompact
            variant="secondary"
            endIcon="chevron-forward"
            label={getShortName(nextRef) ?? t('library.reader.next')}
            onPress={() => onOpen(nextRef)}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  button: { flexGrow: 1, minHeight: 48, paddingHorizontal: spacing.sm },
});
