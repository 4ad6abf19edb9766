import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../components/overlays/Sheet';
import { Touchable } from '../../components/Touchable';
import { parseMarkup } from '../../domain/library/markup';
import type { ReaderOptions } from '../../domain/library/readingState';
import type { Bilingual } from '../../domain/library/savedBookSchema';
import { useOverlays } from '../../hooks/useOverlays';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { StyledText } from './StyledText';

interface SegmentTextProps {
  html: string;
  language: keyof Bilingual;
  options: ReaderOptions;
}

/** A marker is too small for a thumb, so a tap anywhere on a text with footnotes opens them. */
export function SegmentText({ html, ...textProps }: SegmentTextProps): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useOverlays();
  const { runs, footnotes } = useMemo(() => parseMarkup(html), [html]);
  const text = <StyledText runs={runs} {...textProps} />;
  if (footnotes.length === 0) return text;

  function openFootnotes(): void {
    void openOverlay(() => (
      <Sheet title={t('library.reader.notes')}>
        {footnotes.map((footnote, index) => (
          <StyledText
            key={index}
            runs={[{ text: footnote.marker, isFootnoteMarker: true }, { text: ' ' }, ...footnote.runs]}
            {...textProps}
          />
        ))}
      </Sheet>
    ));
  }

  return (
    <Touchable accessibilityHint={t('library.reader.notesHint')} onPress={openFootnotes} style={styles.target}>
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE },
});
