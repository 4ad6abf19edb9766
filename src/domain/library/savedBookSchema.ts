// The rows of a saved book. Every optional field is an addition to the version 1 backup format.
import * as v from 'valibot';
import { timestampSchema } from '../journal/schema';

const nameSchema = v.pipe(v.string(), v.nonEmpty());

export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
export const bilingualSchema = v.object({ en: v.string(), he: v.string() });

const creditSchema = v.object({
  language: v.picklist(['en', 'he']),
  versionTitle: v.string(),
  license: v.nullable(v.string()),
});

export const savedBookSchema = v.object({
  title: nameSchema,
  heTitle: v.string(),
  sections: countSchema,
  downloadedAt: timestampSchema,
  sizeBytes: countSchema,
  description: v.optional(bilingualSchema),
});

/** A section as the book page lists it. */
export const sectionEntrySchema = v.object({
  ref: nameSchema,
  heRef: v.optional(v.string()),
  /** The heading that the section is listed under. */
  part: v.optional(bilingualSchema),
  /** The address within the part, such as `23` or `2a`, or the title of a section without an address. */
  label: v.optional(bilingualSchema),
});

export const savedSectionSchema = v.object({
  bookTitle: nameSchema,
  ...sectionEntrySchema.entries,
  heText: v.array(v.string()),
  enText: v.array(v.string()),
  credits: v.optional(v.array(creditSchema)),
  /** The number of the first segment, where it is not 1. */
  firstSegmentNumber: v.optional(countSchema),
});

export type Bilingual = v.InferOutput<typeof bilingualSchema>;
export type Credit = v.InferOutput<typeof creditSchema>;
export type SavedBook = v.InferOutput<typeof savedBookSchema>;
export type SectionEntry = v.InferOutput<typeof sectionEntrySchema>;
export type SavedSection = v.InferOutput<typeof savedSectionSchema>;

export function getBookTitle({ title, heTitle }: SavedBook): Bilingual {
  return { en: title, he: heTitle || title };
}
