import type { Outline } from './outline';
import type { Bilingual } from './savedBookSchema';
import { getSectionLabel, getSectionName, isAddress } from './sectionNames';

export interface SectionLink {
  name: Bilingual;
  label: Bilingual;
}

export type OutlineRow =
  | { type: 'heading'; part: Bilingual }
  | { type: 'titled'; link: SectionLink }
  | { type: 'numbered'; links: SectionLink[] };

/** Groups sections under their parts. Numbered sections share a row, up to `columnCount` of them. */
export function listOutlineRows({ title, sections }: Outline, columnCount: number): OutlineRow[] {
  const rows: OutlineRow[] = [];
  for (const [index, entry] of sections.entries()) {
    const isNewPart = entry.part?.en !== sections[index - 1]?.part?.en;
    if (isNewPart) rows.push({ type: 'heading', part: entry.part ?? title });
    const link = { name: getSectionName(title, entry), label: getSectionLabel(title, entry) };
    const lastRow = rows.at(-1);
    if (!isAddress(link.label)) rows.push({ type: 'titled', link });
    else if (lastRow?.type === 'numbered' && lastRow.links.length < columnCount) lastRow.links.push(link);
    else rows.push({ type: 'numbered', links: [link] });
  }
  return rows;
}
