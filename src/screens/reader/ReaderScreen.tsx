import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardSlice } from '../../components/CardSlice';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/ListScreen';
import { Notice } from '../../components/Notice';
import type { ReaderOptions } from '../../domain/library/readingState';
import { getSectionName, removeBookTitle } from '../../domain/library/sectionNames';
import { chooseLayout, findMissingLanguage, listSegments } from '../../domain/library/segments';
import { useOverlays } from '../../hooks/useOverlays';
import type { ScreenProps } from '../../navigation/routes';
import { LoadStatus } from '../library/LoadStatus';
import { useLibrary, useTextLanguages } from '../library/useLibrary';
import { useLoad } from '../library/useLoad';
import { Credits } from './Credits';
import { ReaderOptionsSheet } from './ReaderOptionsSheet';
import { SectionPager } from './SectionPager';
import { SegmentRow } from './SegmentRow';
import { useReadingPosition } from './useReadingPosition';

const MAX_HEADER_NAME_LENGTH = 30;
/** Below this width at the default text size, a column cannot hold a long word. */
const MIN_SIDE_BY_SIDE_WIDTH = 260;
/** The edge of the previous segment does not count as the position, which would move it back at every visit. */
const POSITION_VIEWABILITY = { viewAreaCoveragePercentThreshold: 5 };

function useFittingLayout({ layout, textPercent }: ReaderOptions): ReaderOptions['layout'] {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < (MIN_SIDE_BY_SIDE_WIDTH * fontScale * textPercent) / 100;
  return layout === 'sideBySide' && isNarrow ? 'stacked' : layout;
}

export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>): ReactNode {
  const { t } = useTranslation();
  const { bookTitle, sectionRef, segmentIndex } = route.params;
  const library = useLibrary();
  const { openOverlay } = useOverlays();
  const { primary } = useTextLanguages();
  const options = useStore(library.reading, (state) => state.options);
  const state = useLoad(
    useCallback((signal) => library.loadPassage(bookTitle, sectionRef, signal), [library, bookTitle, sectionRef]),
  );
  const passage = state.status === 'loaded' ? state.value : undefined;
  const segments = useMemo(() => (passage ? listSegments(passage.section) : []), [passage]);
  const missingLanguage = findMissingLanguage(segments);
  const layout = chooseLayout(missingLanguage, useFittingLayout(options));
  const { initialSegmentIndex, rememberSegment } = useReadingPosition(bookTitle, passage, segmentIndex);
  const initialRowIndex = segments.findIndex(({ index }) => index >= initialSegmentIndex);

  const bookName = passage?.bookTitle[primary] ?? bookTitle;
  const sectionName = passage ? getSectionName(passage.bookTitle, passage.section)[primary] : sectionRef;
  const isNameLong = sectionName.length > MAX_HEADER_NAME_LENGTH && sectionName !== bookName;

  function openSection(ref: string): void {
    navigation.setParams({ sectionRef: ref, segmentIndex: undefined });
  }

  return (
    <ListScreen
      title={isNameLong ? bookName : sectionName}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="text"
          label={t('library.options.title')}
          onPress={() => void openOverlay(() => <ReaderOptionsSheet />)}
        />
      }
      listKey={passage?.section.ref}
      items={segments}
      renderItem={(segment, index) => (
        <CardSlice
          isFirst={index === 0}
          isLast={index === segments.length - 1}
          isHighlighted={segment.index === segmentIndex}
        >
          <SegmentRow segment={segment} layout={layout} options={options} />
        </CardSlice>
      )}
      listOptions={{
        initialScrollIndex: initialRowIndex > 0 ? initialRowIndex : undefined,
        viewabilityConfig: POSITION_VIEWABILITY,
        onViewableItemsChanged: ({ viewableItems: [first] }) => first && rememberSegment(first.item.index),
      }}
      listFooter={
        passage && (
          <>
            <Credits credits={passage.section.credits} />
            <Button
              isCompact
              variant="plain"
              icon="list"
              label={t('library.book.contents')}
              onPress={() => navigation.popTo('Book', { bookTitle })}
            />
          </>
        )
      }
      footer={
        passage && (passage.previousRef ?? passage.nextRef) && <SectionPager passage={passage} onOpen={openSection} />
      }
    >
      {isNameLong && (
        <AppText role="heading" variant="cardTitle">
          {removeBookTitle(sectionName, bookName)}
        </AppText>
      )}
      <LoadStatus state={state} />
      {passage && segments.length === 0 && (
        <EmptyState
          icon="book-outline"
          title={t('library.reader.emptyTitle')}
          message={t('library.reader.emptyMessage')}
        />
      )}
      {missingLanguage && options.layout !== layout && (
        <Notice icon="language" message={t(`library.reader.missing.${missingLanguage}`)} />
      )}
    </ListScreen>
  );
}
