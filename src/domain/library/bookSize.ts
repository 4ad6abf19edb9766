import { BYTES_PER_MEGABYTE, countUtf8Bytes } from '../bytes';
import type { CountedSection } from './outline';
import type { SavedSection } from './savedBookSchema';

export const LARGE_BOOK_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_BOOK_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_BATCH_SECTION_COUNT = 30;
/** The highest average that was measured for a book. It is assumed until some text has been seen. */
export const MAX_BYTES_PER_SEGMENT = 22_000;

const SAMPLE_SECTION_COUNT = 5;
const TARGET_BATCH_BYTES = 400_000;

export function countTextBytes(sections: readonly SavedSection[]): number {
  return sections.reduce((sum, { heText, enText }) => sum + countUtf8Bytes(heText.join('') + enText.join('')), 0);
}

export function countSegments(sections: readonly CountedSection[]): number {
  return sections.reduce((sum, { segmentCount }) => sum + segmentCount, 0);
}

/** Returns evenly spaced sections, or none when the book has too few segments to be large. */
export function chooseSample(sections: readonly CountedSection[]): CountedSection[] {
  if (countSegments(sections) * MAX_BYTES_PER_SEGMENT <= LARGE_BOOK_BYTES) return [];
  const indexes = Array.from({ length: SAMPLE_SECTION_COUNT }, (_, step) =>
    Math.floor(((step + 0.5) * sections.length) / SAMPLE_SECTION_COUNT),
  );
  return sections.filter((_, index) => indexes.includes(index));
}

/** Returns the first of `sections` that fit one request, and always at least one. */
export function chooseBatch(sections: readonly CountedSection[], bytesPerSegment: number): CountedSection[] {
  const batch: CountedSection[] = [];
  let sizeBytes = 0;
  for (const section of sections) {
    sizeBytes += section.segmentCount * bytesPerSegment;
    if (batch.length > 0 && sizeBytes > TARGET_BATCH_BYTES) break;
    batch.push(section);
  }
  return batch;
}

/** Rounds to one decimal, and never to zero. */
export function toMegabytes(sizeBytes: number): number {
  return Math.max(Math.round((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10, 0.1);
}
