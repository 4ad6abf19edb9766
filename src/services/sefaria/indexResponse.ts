import * as v from 'valibot';
import {
  isDictionary,
  listSections,
  type ContentCounts,
  type CountedSection,
  type IndexNode,
  type Outline,
} from '../../domain/library/outline';
import { countSchema } from '../../domain/library/savedBookSchema';
import { optionalTextSchema, toDescription } from './description';

const namesSchema = v.optional(v.array(v.string()));

const contentCountsSchema: v.GenericSchema<ContentCounts> = v.union([
  countSchema,
  v.array(v.lazy(() => contentCountsSchema)),
]);

const nodeSchema: v.GenericSchema<unknown, IndexNode> = v.object({
  title: optionalTextSchema,
  heTitle: optionalTextSchema,
  default: v.optional(v.boolean()),
  nodeType: v.optional(v.string()),
  nodes: v.optional(v.array(v.lazy(() => nodeSchema))),
  addressTypes: namesSchema,
  sectionNames: namesSchema,
  heSectionNames: namesSchema,
  content_counts: v.optional(contentCountsSchema),
  index_offsets_by_depth: v.optional(v.object({ '1': v.optional(countSchema) })),
});

function hasContentCounts(node: IndexNode): boolean {
  return node.nodes ? node.nodes.every(hasContentCounts) : node.content_counts !== undefined;
}

export const indexResponseSchema = v.pipe(
  v.object({
    title: v.pipe(v.string(), v.nonEmpty()),
    heTitle: optionalTextSchema,
    enDesc: optionalTextSchema,
    heDesc: optionalTextSchema,
    enShortDesc: optionalTextSchema,
    heShortDesc: optionalTextSchema,
    schema: v.pipe(
      nodeSchema,
      v.check((node) => isDictionary(node) || hasContentCounts(node), 'Expected content_counts on every leaf'),
    ),
  }),
  v.transform((index): Outline<CountedSection> => {
    const title = { en: index.title, he: index.heTitle || index.title };
    const description = toDescription(index.enDesc || index.enShortDesc, index.heDesc || index.heShortDesc);
    return { title, description, sections: listSections(title, index.schema) };
  }),
);
