import { normalizeForSearch } from '../text';

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

// Lengths count normalized characters, so niqqud does not shorten a snippet.
const MAX_LEAD_LENGTH = 32;
const MAX_SNIPPET_LENGTH = 220;
const ELLIPSIS: SnippetPart = { text: '…', isMatch: false };

/** `offsets[index]` is the position in `text` of `normalizedText[index]`. A last offset marks the end of `text`. */
function normalizeWithOffsets(text: string): { normalizedText: string; offsets: number[] } {
  const normalizedCharacters = new Map<string, string>();
  const offsets: number[] = [];
  let normalizedText = '';
  let offset = 0;
  for (const character of text) {
    const normalizedCharacter = normalizedCharacters.get(character) ?? normalizeForSearch(character);
    normalizedCharacters.set(character, normalizedCharacter);
    normalizedText += normalizedCharacter;
    while (offsets.length < normalizedText.length) offsets.push(offsets.length === 0 ? 0 : offset);
    offset += character.length;
  }
  return { normalizedText, offsets: [...offsets, text.length] };
}

/** Starts at a word shortly before the first match. */
function findSnippetStart(normalizedText: string, terms: readonly string[]): number {
  const matchIndexes = terms.map((term) => normalizedText.indexOf(term)).filter((index) => index >= 0);
  const firstMatchIndex = matchIndexes.length === 0 ? 0 : Math.min(...matchIndexes);
  if (firstMatchIndex <= MAX_LEAD_LENGTH) return 0;
  const spaceIndex = normalizedText.indexOf(' ', firstMatchIndex - MAX_LEAD_LENGTH);
  return spaceIndex >= 0 && spaceIndex < firstMatchIndex ? spaceIndex + 1 : firstMatchIndex;
}

/** Returns a one-paragraph excerpt of `noteText` in its original spelling, split at the matches of `terms`. */
export function createSnippet(noteText: string, terms: readonly string[]): SnippetPart[] {
  const text = noteText.replace(/\s+/g, ' ');
  const { normalizedText, offsets } = normalizeWithOffsets(text);
  if (normalizedText === '') return [{ text, isMatch: false }];
  const startIndex = findSnippetStart(normalizedText, terms);
  const endIndex = Math.min(startIndex + MAX_SNIPPET_LENGTH, normalizedText.length);
  const parts: SnippetPart[] = [];
  let matchEndIndex = 0;
  for (let index = startIndex; index < endIndex; index++) {
    for (const term of terms) {
      if (normalizedText.startsWith(term, index)) matchEndIndex = Math.max(matchEndIndex, index + term.length);
    }
    const part = { text: text.slice(offsets[index], offsets[index + 1]), isMatch: index < matchEndIndex };
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === part.isMatch) lastPart.text += part.text;
    else parts.push(part);
  }
  return [...(startIndex > 0 ? [ELLIPSIS] : []), ...parts, ...(endIndex < normalizedText.length ? [ELLIPSIS] : [])];
}
