import type { CatalogNode } from '../../domain/library/catalog';
import type { CountedSection, Outline } from '../../domain/library/outline';
import type { SavedSection } from '../../domain/library/savedBookSchema';
import type { Passage } from '../../domain/library/segments';
import { catalogResponseSchema } from './catalogResponse';
import { indexResponseSchema } from './indexResponse';
import { createRequestJson, type SefariaServices } from './requestJson';
import { SefariaError } from './SefariaError';
import { multipleTextsResponseSchema, textResponseSchema } from './textResponse';

/** Every method rejects with a SefariaError. */
export interface SefariaClient {
  fetchCatalog(signal: AbortSignal): Promise<CatalogNode[]>;
  fetchOutline(bookTitle: string, signal: AbortSignal): Promise<Outline<CountedSection>>;
  fetchPassage(ref: string, signal: AbortSignal): Promise<Passage>;
  /** Fetches consecutive sections in one request. Returns at least the first, and stops where the server's order differs. */
  fetchSections(refs: readonly string[], signal: AbortSignal): Promise<SavedSection[]>;
}

function getTextPath(ref: string): string {
  return `/api/texts/${encodeURIComponent(ref)}?context=0`;
}

/** The server can resolve a ref that it does not know to another section. */
function assertRef(expectedRef: string, receivedRef: string | undefined): void {
  if (receivedRef !== expectedRef) {
    throw new SefariaError('invalidResponse', `expected ref "${expectedRef}", received "${receivedRef}"`);
  }
}

export function createSefariaClient(services: SefariaServices): SefariaClient {
  const requestJson = createRequestJson(services);

  async function fetchPassage(ref: string, signal: AbortSignal): Promise<Passage> {
    const passage = await requestJson(getTextPath(ref), textResponseSchema, signal);
    assertRef(ref, passage.section.ref);
    return passage;
  }

  async function fetchSections(refs: readonly string[], signal: AbortSignal): Promise<SavedSection[]> {
    const [firstRef] = refs;
    if (firstRef === undefined) return [];
    if (refs.length === 1) return [(await fetchPassage(firstRef, signal)).section];
    const path = `${getTextPath(firstRef)}&multiple=${refs.length}`;
    const sections = (await requestJson(path, multipleTextsResponseSchema, signal)).map(({ section }) => section);
    assertRef(firstRef, sections[0]?.ref);
    const mismatchIndex = sections.findIndex((section, index) => section.ref !== refs[index]);
    return mismatchIndex === -1 ? sections : sections.slice(0, mismatchIndex);
  }

  return {
    fetchCatalog: (signal) => requestJson('/api/index', catalogResponseSchema, signal),
    fetchOutline: (bookTitle, signal) =>
      requestJson(`/api/v2/index/${encodeURIComponent(bookTitle)}?with_content_counts=1`, indexResponseSchema, signal),
    fetchPassage,
    fetchSections,
  };
}
