import * as v from 'valibot';
import type { CatalogNode } from '../../domain/library/catalog';
import { optionalTextSchema, toDescription } from './description';

const nodeFieldsSchema = v.object({
  category: optionalTextSchema,
  heCategory: optionalTextSchema,
  title: optionalTextSchema,
  heTitle: optionalTextSchema,
  enShortDesc: optionalTextSchema,
  heShortDesc: optionalTextSchema,
  isCollection: v.nullish(v.boolean()),
  hidden: v.nullish(v.boolean()),
  dependence: v.optional(v.unknown()),
});

type ResponseNode = v.InferOutput<typeof nodeFieldsSchema> & { contents?: ResponseNode[] | null };

const nodeSchema: v.GenericSchema<unknown, ResponseNode> = v.object({
  ...nodeFieldsSchema.entries,
  contents: v.nullish(v.array(v.lazy(() => nodeSchema))),
});

/** Drops collections, hidden books, categories without a book, and every field that the app does not show. */
function trimNodes(nodes: ResponseNode[]): CatalogNode[] {
  return nodes.flatMap((node): CatalogNode | [] => {
    if (node.isCollection || node.hidden) return [];
    const description = toDescription(node.enShortDesc, node.heShortDesc);
    if (node.category) {
      const contents = trimNodes(node.contents ?? []);
      const title = { en: node.category, he: node.heCategory || node.category };
      return contents.length > 0 ? { title, description, contents } : [];
    }
    if (!node.title) return [];
    const title = { en: node.title, he: node.heTitle || node.title };
    return { title, description, isCommentary: node.dependence ? true : undefined };
  });
}

export const catalogResponseSchema = v.pipe(v.array(nodeSchema), v.transform(trimNodes), v.nonEmpty());
