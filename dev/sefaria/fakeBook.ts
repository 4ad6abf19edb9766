import type { Bilingual } from '../../src/domain/library/savedBookSchema';

export type FakeSegment = readonly [he: string, en?: string];

export interface FakePart {
  /** Absent on the only part of a simple book, and on the default part of a complex one. */
  title?: Bilingual;
  /** The segments of a part of depth 1, or the chapters by number. A chapter that is left out is empty. */
  content: FakeSegment[] | Record<number, FakeSegment[]>;
  /** Chapter 3 of a tractate is page 2a. */
  isTalmud?: boolean;
}

export interface FakeBook {
  title: Bilingual;
  categories: Bilingual[];
  description: Bilingual;
  /** A book without parts is a dictionary. */
  parts: FakePart[];
}
