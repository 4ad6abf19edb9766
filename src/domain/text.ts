export type Script = 'latin' | 'hebrew' | 'cyrillic';
export type TextError = 'empty' | 'tooLong';

const LETTER_PATTERN = /[a-zÀ-ÖØ-öø-ɏа-яёא-ת]/i;
const NON_LATIN_PATTERNS = { hebrew: /[א-ת]/, cyrillic: /[а-яё]/i };

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** A text has no more code points than code units, so only a text with many code units is counted. */
export function isWithinLength(text: string, maxCodePointCount: number): boolean {
  return text.length <= maxCodePointCount || countCodePoints(text) <= maxCodePointCount;
}

export function validateRequiredText(text: string, maxLength: number): TextError | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return 'empty';
  return isWithinLength(trimmedText, maxLength) ? null : 'tooLong';
}

/** Returns the script of the first Latin, Hebrew or Cyrillic letter, or null when `text` has none. */
export function detectScript(text: string): Script | null {
  const letter = LETTER_PATTERN.exec(text)?.[0];
  if (!letter) return null;
  if (letter >= 'א') return 'hebrew';
  return letter >= 'Ё' ? 'cyrillic' : 'latin';
}

/**
 * Returns the script that sets the font and direction of `text`. A Hebrew or Russian sentence can begin with a Latin
 * word such as PIN, so a letter of those interface scripts takes precedence over the first letter.
 */
export function chooseTextScript(text: string, interfaceScript: Script): Script {
  if (interfaceScript !== 'latin' && NON_LATIN_PATTERNS[interfaceScript].test(text)) return interfaceScript;
  return detectScript(text) ?? interfaceScript;
}

/** Removes the differences that a search ignores: case, accents, niqqud, cantillation, quotes and apostrophes. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/\u05BE/g, ' ')
    .replace(/[\u0300-\u036F\u0591-\u05C7׳״'"’‘“”]/g, '');
}
