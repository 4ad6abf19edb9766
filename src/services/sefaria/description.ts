import * as v from 'valibot';
import { getPlainText, parseMarkup } from '../../domain/library/markup';
import type { Bilingual } from '../../domain/library/savedBookSchema';

export const optionalTextSchema = v.nullish(v.string(), '');

/** Few of the catalog's thousands of descriptions have markup, so only those are parsed. */
function removeMarkup(text: string): string {
  return /[<&]/.test(text) ? getPlainText(parseMarkup(text).runs) : text.trim();
}

export function toDescription(en: string, he: string): Bilingual | undefined {
  return en || he ? { en: removeMarkup(en), he: removeMarkup(he) } : undefined;
}
