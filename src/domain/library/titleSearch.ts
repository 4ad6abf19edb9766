import { memoizeByReference } from '../memoize';
import { normalizeForSearch } from '../text';
import type { CatalogNode } from './catalog';
import type { Bilingual } from './savedBookSchema';
import { SHELF } from './shelf';

interface SearchEntry {
  book: CatalogNode;
  /** The book's names, each between two line feeds. */
  names: string;
}

const ALIASES = new Map(SHELF.map((book) => [book.bookTitle, [book.name.en, book.name.he, book.otherSpellings]]));

function normalizeTitle(title: string): string {
  return normalizeForSearch(title)
    .replace(/[ ,;:.()?-]+/g, ' ')
    .trim();
}

function listEntries(nodes: readonly CatalogNode[], category?: Bilingual): SearchEntry[] {
  return nodes.flatMap((node) => {
    if (node.contents) return listEntries(node.contents, category ?? node.title);
    const allNames = [node.title.en, node.title.he, ...(ALIASES.get(node.title.en) ?? [])].join('\n');
    // Punctuation at the end of a name becomes a space, which would prevent an exact match.
    const names = normalizeTitle(allNames).replaceAll(' \n', '\n');
    return { book: { ...node, description: node.description ?? category }, names: `\n${names}\n` };
  });
}

/** Five in six books are commentaries, so the works that they comment on come first. */
export const getSearchIndex = memoizeByReference((nodes: readonly CatalogNode[]): SearchEntry[] => {
  const entries = listEntries(nodes);
  return [...entries.filter(({ book }) => !book.isCommentary), ...entries.filter(({ book }) => book.isCommentary)];
});

/** Returns the books whose names contain every word of `query`: exact names, then prefixes, then the rest. */
export function searchTitles(nodes: readonly CatalogNode[], query: string): CatalogNode[] {
  const phrase = normalizeTitle(query);
  if (phrase === '') return [];
  const words = phrase.split(' ');
  const prefix = `\n${phrase}`;
  const exactName = `${prefix}\n`;
  const exactMatches: CatalogNode[] = [];
  const prefixMatches: CatalogNode[] = [];
  const otherMatches: CatalogNode[] = [];
  for (const { book, names } of getSearchIndex(nodes)) {
    if (names.includes(prefix)) (names.includes(exactName) ? exactMatches : prefixMatches).push(book);
    else if (words.every((word) => names.includes(word))) otherMatches.push(book);
  }
  return exactMatches.concat(prefixMatches, otherMatches);
}
