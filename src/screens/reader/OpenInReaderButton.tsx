import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { locateQuotedSegment } from '../../domain/library/sectionNames';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Opens the section of a bundled quote, at its segment. */
export function OpenInReaderButton({ segmentRef }: { segmentRef: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      icon="book-outline"
      label={t('library.reader.open')}
      onPress={() => navigation.navigate('Reader', locateQuotedSegment(segmentRef))}
    />
  );
}
