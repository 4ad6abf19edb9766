import { toLocalTimestamp } from '../../domain/calendar/dates';
import {
  chooseBatch,
  chooseSample,
  countSegments,
  countTextBytes,
  MAX_BYTES_PER_SEGMENT,
} from '../../domain/library/bookSize';
import type { CountedSection, Outline } from '../../domain/library/outline';
import type { SavedSection } from '../../domain/library/savedBookSchema';
import type { BookRecord } from '../../storage/library/bookValues';
import { appendPage, completeBook, countStoredSections, openPartialBook } from '../../storage/library/savedBookWriter';
import { retryWhenRateLimited } from './retryWhenRateLimited';
import type { SessionContext } from './sessionContext';

export interface DownloadOptions {
  maxSizeBytes: number;
  maxBatchSectionCount: number;
  onProgress(partialRecord: BookRecord): void;
}

export type DownloadResult = { status: 'saved'; record: BookRecord } | { status: 'overLimit'; estimatedBytes: number };

function fetchSections(
  { client, signal }: SessionContext,
  sections: readonly CountedSection[],
): Promise<SavedSection[]> {
  const refs = sections.map(({ entry }) => entry.ref);
  return retryWhenRateLimited(() => client.fetchSections(refs, signal), signal);
}

async function sampleBytesPerSegment(context: SessionContext, sections: readonly CountedSection[]): Promise<number> {
  const sample = chooseSample(sections);
  let sizeBytes = 0;
  for (const section of sample) sizeBytes += countTextBytes(await fetchSections(context, [section]));
  return sample.length > 0 ? sizeBytes / countSegments(sample) : MAX_BYTES_PER_SEGMENT;
}

/**
 * Downloads the sections that are not stored yet, holding one batch in memory at a time. Stops, keeping its progress,
 * when the estimate or the stored size exceeds `maxSizeBytes`.
 */
export async function downloadBook(
  context: SessionContext,
  outline: Outline<CountedSection>,
  { maxSizeBytes, maxBatchSectionCount, onProgress }: DownloadOptions,
): Promise<DownloadResult> {
  const { database, clock } = context;
  const { sections } = outline;
  const segmentCount = countSegments(sections);
  const entries = sections.map(({ entry }) => entry);
  let record = await openPartialBook(database, { ...outline, sections: entries }, toLocalTimestamp(clock.now()));
  let storedCount = countStoredSections(record);
  onProgress(record);

  const measureBytesPerSegment = (): number => record.book.sizeBytes / countSegments(sections.slice(0, storedCount));
  let bytesPerSegment = storedCount > 0 ? measureBytesPerSegment() : await sampleBytesPerSegment(context, sections);
  let isOverLimit = bytesPerSegment * segmentCount > maxSizeBytes;

  while (storedCount < sections.length && !isOverLimit) {
    const batch = chooseBatch(sections.slice(storedCount, storedCount + maxBatchSectionCount), bytesPerSegment);
    const page = (await fetchSections(context, batch)).map((section, index) => ({
      ...section,
      ...batch[index]?.entry,
      bookTitle: outline.title.en,
    }));
    record = await appendPage(database, record, page);
    storedCount += page.length;
    onProgress(record);
    // Segment lengths vary through a book, so the next batch assumes the larger of two averages.
    const pageBytesPerSegment = countTextBytes(page) / countSegments(batch.slice(0, page.length));
    bytesPerSegment = Math.max(pageBytesPerSegment, measureBytesPerSegment());
    isOverLimit = record.book.sizeBytes > maxSizeBytes;
  }

  if (isOverLimit) {
    return {
      status: 'overLimit',
      estimatedBytes: (storedCount > 0 ? measureBytesPerSegment() : bytesPerSegment) * segmentCount,
    };
  }
  return { status: 'saved', record: await completeBook(database, record, toLocalTimestamp(clock.now())) };
}
