import * as v from 'valibot';
import { bilingualSchema, type Bilingual } from './savedBookSchema';

const REFRESH_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

/** A category when it has `contents`, and otherwise a book. */
export interface CatalogNode {
  title: Bilingual;
  description?: Bilingual;
  isCommentary?: boolean;
  contents?: CatalogNode[];
}

const catalogNodeSchema: v.GenericSchema<CatalogNode> = v.object({
  title: bilingualSchema,
  description: v.optional(bilingualSchema),
  isCommentary: v.optional(v.boolean()),
  contents: v.optional(v.array(v.lazy(() => catalogNodeSchema))),
});

export const catalogSchema = v.object({ fetchedAtMs: v.number(), categories: v.array(catalogNodeSchema) });

export type Catalog = v.InferOutput<typeof catalogSchema>;

/** The age is absolute, so a clock that was set back cannot keep a catalog forever. */
export function isCatalogStale(catalog: Catalog, now: Date): boolean {
  return Math.abs(now.getTime() - catalog.fetchedAtMs) >= REFRESH_INTERVAL_MS;
}

/** `path` holds English category names from the top of the catalog. */
export function findCategory(nodes: readonly CatalogNode[], path: readonly string[]): CatalogNode | undefined {
  const [name, ...remainingPath] = path;
  const category = nodes.find((node) => node.contents && node.title.en === name);
  return category?.contents && remainingPath.length > 0 ? findCategory(category.contents, remainingPath) : category;
}
