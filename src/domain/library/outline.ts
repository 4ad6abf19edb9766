import { toHebrewNumeral } from '../calendar/hebrewCalendar';
import type { Bilingual, SectionEntry } from './savedBookSchema';

/** The number of segments in a section, or one such value for each address of a level. */
export type ContentCounts = number | ContentCounts[];

/** A node of a Sefaria index record. A parent has `nodes`, and a leaf with text has `content_counts`. */
export interface IndexNode {
  title: string;
  heTitle: string;
  default?: boolean;
  nodeType?: string;
  nodes?: IndexNode[];
  addressTypes?: string[];
  sectionNames?: string[];
  heSectionNames?: string[];
  content_counts?: ContentCounts;
  index_offsets_by_depth?: { '1'?: number };
}

export interface CountedSection {
  entry: SectionEntry;
  segmentCount: number;
}

/** What the book page shows. A dictionary has no sections. */
export interface Outline<Section = SectionEntry> {
  title: Bilingual;
  description?: Bilingual;
  sections: Section[];
}

function joinNames(names: readonly Bilingual[], separator: string): Bilingual {
  return { en: names.map(({ en }) => en).join(separator), he: names.map(({ he }) => he).join(separator) };
}

function formatAddress(leaf: IndexNode, level: number, index: number): Bilingual {
  const position = index + (level === 0 ? (leaf.index_offsets_by_depth?.['1'] ?? 0) : 0);
  if (leaf.addressTypes?.[level] !== 'Talmud') return { en: String(position + 1), he: toHebrewNumeral(position + 1) };
  const daf = Math.floor(position / 2) + 1;
  const isFirstSide = position % 2 === 0;
  return { en: `${daf}${isFirstSide ? 'a' : 'b'}`, he: `${toHebrewNumeral(daf)} ${isFirstSide ? 'א' : 'ב'}` };
}

/** `path` holds the book's title, and then the titles of the nodes down to `leaf`. */
function createEntry(leaf: IndexNode, path: readonly Bilingual[], addresses: readonly Bilingual[]): SectionEntry {
  const nodeRef = joinNames(path, ', ');
  const namedAddresses = addresses.map((address, level) => ({
    en: `${leaf.sectionNames?.[level] ?? ''} ${address.en}`.trim(),
    he: `${leaf.heSectionNames?.[level] ?? ''} ${address.he}`.trim(),
  }));
  const headings = [...path, ...namedAddresses].slice(1, -1);
  return {
    ref: `${nodeRef.en} ${joinNames(addresses, ':').en}`.trim(),
    heRef: `${nodeRef.he} ${joinNames(addresses, ':').he}`.trim(),
    part: headings.length > 0 ? joinNames(headings, ' · ') : undefined,
    label: addresses.at(-1) ?? path.at(-1),
  };
}

function listLeafSections(
  leaf: IndexNode,
  path: readonly Bilingual[],
  counts: ContentCounts,
  addresses: readonly Bilingual[],
): CountedSection[] {
  if (typeof counts === 'number') {
    return counts > 0 ? [{ entry: createEntry(leaf, path, addresses), segmentCount: counts }] : [];
  }
  return counts.flatMap((childCounts, index) =>
    listLeafSections(leaf, path, childCounts, [...addresses, formatAddress(leaf, addresses.length, index)]),
  );
}

function listNodeSections(node: IndexNode, path: readonly Bilingual[]): CountedSection[] {
  if (!node.nodes) return listLeafSections(node, path, node.content_counts ?? 0, []);
  return node.nodes.flatMap((child) =>
    listNodeSections(child, child.default ? path : [...path, { en: child.title, he: child.heTitle }]),
  );
}

export function isDictionary(node: IndexNode): boolean {
  return node.nodeType === 'DictionaryNode' || (node.nodes?.some(isDictionary) ?? false);
}

/** Lists the sections that have text, in reading order. */
export function listSections(bookTitle: Bilingual, schema: IndexNode): CountedSection[] {
  return isDictionary(schema) ? [] : listNodeSections(schema, [bookTitle]);
}
