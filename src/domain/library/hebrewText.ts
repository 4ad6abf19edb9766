import type { ReaderOptions } from './readingState';

type HebrewOptions = Pick<ReaderOptions, 'hebrewMarks' | 'abbreviatesDivineName'>;

/** The accents, meteg, rafe, paseq with the space before it, and the joiner that orders two marks. */
const CANTILLATION_PATTERN = /\s?\u05C0|[\u0591-\u05AF\u05BD\u05BF]|\u034F/g;
const VOWEL_PATTERN = /[\u05B0-\u05BC\u05C1\u05C2\u05C4\u05C5\u05C7]/g;
const MARKS = '[\\u034F\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C4\\u05C5\\u05C7]*';
const DIVINE_NAME_PATTERN = new RegExp(`י${MARKS}ה${MARKS}ו${MARKS}ה(?!${MARKS}[א-ת])${MARKS}`, 'g');

export function applyHebrewOptions(text: string, { hebrewMarks, abbreviatesDivineName }: HebrewOptions): string {
  const accentedText = abbreviatesDivineName ? text.replace(DIVINE_NAME_PATTERN, 'ה׳') : text;
  if (hebrewMarks === 'cantillation') return accentedText;
  const vocalizedText = accentedText.replace(CANTILLATION_PATTERN, '');
  return hebrewMarks === 'vowels' ? vocalizedText : vocalizedText.replace(VOWEL_PATTERN, '');
}
