import { useEffect, useMemo } from 'react';
import { getSectionName } from '../../domain/library/sectionNames';
import type { Passage } from '../../domain/library/segments';
import { useLibrary } from '../library/useLibrary';

interface ReadingPositionControls {
  initialSegmentIndex: number;
  rememberSegment(segmentIndex: number): void;
}

/** Opens at `requestedSegmentIndex`, or else where the section was left, and records the section as the last one read. */
export function useReadingPosition(
  bookTitle: string,
  passage: Passage | undefined,
  requestedSegmentIndex: number | undefined,
): ReadingPositionControls {
  const { reading } = useLibrary();
  const controls = useMemo<ReadingPositionControls>(() => {
    const position = reading.getState().positions.find(({ sectionName }) => sectionName.en === passage?.section.ref);
    return {
      initialSegmentIndex: requestedSegmentIndex ?? position?.segmentIndex ?? 0,
      rememberSegment: (segmentIndex) => {
        if (passage)
          reading.rememberPosition({
            bookTitle,
            sectionName: getSectionName(passage.bookTitle, passage.section),
            segmentIndex,
          });
      },
    };
  }, [reading, bookTitle, passage, requestedSegmentIndex]);
  useEffect(() => controls.rememberSegment(controls.initialSegmentIndex), [controls]);
  return controls;
}
