import * as v from 'valibot';
import { countSchema, type Credit } from '../../domain/library/savedBookSchema';
import type { Passage } from '../../domain/library/segments';
import { optionalTextSchema } from './description';

const segmentsSchema = v.array(optionalTextSchema);
const sourcesSchema = v.nullish(v.array(optionalTextSchema), []);
const refSchema = v.pipe(v.string(), v.nonEmpty());

/** An offset arrives as a number, or inside one array for each level above the segments. */
const offsetSchema: v.GenericSchema<unknown, number> = v.union([
  countSchema,
  v.pipe(
    v.array(v.lazy(() => offsetSchema)),
    v.transform((offsets) => offsets[0] ?? 0),
  ),
]);

const sectionSchema = v.object({
  ref: refSchema,
  heRef: optionalTextSchema,
  indexTitle: refSchema,
  heIndexTitle: optionalTextSchema,
  he: segmentsSchema,
  text: segmentsSchema,
  prev: v.nullish(refSchema, null),
  next: v.nullish(refSchema, null),
  textDepth: v.optional(v.number(), 0),
  index_offsets_by_depth: v.nullish(v.record(v.string(), offsetSchema), {}),
  versionTitle: optionalTextSchema,
  license: optionalTextSchema,
  sources: sourcesSchema,
  heVersionTitle: optionalTextSchema,
  heLicense: optionalTextSchema,
  heSources: sourcesSchema,
  versions: v.nullish(
    v.array(v.object({ versionTitle: optionalTextSchema, language: optionalTextSchema, license: optionalTextSchema })),
    [],
  ),
});

type SectionResponse = v.InferOutput<typeof sectionSchema>;

/** A merged text has no version title of its own: it names a version for each segment. */
function listCredits(response: SectionResponse, language: Credit['language']): Credit[] {
  const { versionTitle, license, sources } =
    language === 'en'
      ? response
      : { versionTitle: response.heVersionTitle, license: response.heLicense, sources: response.heSources };
  if (versionTitle) return [{ language, versionTitle, license: license || null }];
  return [...new Set(sources.filter(Boolean))].map((source) => {
    const version = response.versions.find((item) => item.versionTitle === source && item.language === language);
    return { language, versionTitle: source, license: version?.license || null };
  });
}

function toPassage(response: SectionResponse): Passage {
  const segmentOffset = response.index_offsets_by_depth[response.textDepth];
  return {
    bookTitle: { en: response.indexTitle, he: response.heIndexTitle || response.indexTitle },
    section: {
      bookTitle: response.indexTitle,
      ref: response.ref,
      heRef: response.heRef || undefined,
      heText: response.he,
      enText: response.text,
      credits: [...listCredits(response, 'he'), ...listCredits(response, 'en')],
      firstSegmentNumber: segmentOffset ? segmentOffset + 1 : undefined,
    },
    previousRef: response.prev,
    nextRef: response.next,
  };
}

export const textResponseSchema = v.pipe(sectionSchema, v.transform(toPassage));
export const multipleTextsResponseSchema = v.array(textResponseSchema);
