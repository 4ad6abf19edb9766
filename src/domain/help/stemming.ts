import type { Language } from '../language';
import { normalizeForSearch } from '../text';

const WORD_PATTERN = /[a-zœа-яא-ת]+/g;
// normalizeForSearch drops apostrophes, which would join the French article in "l'objectif" to its noun.
const ELISION_PATTERN = /\b(qu|[cdjlmnst])['’]/gi;

const HEBREW_PREFIX_PATTERN = /^ו?(ש|כש)?([בלכ]|מ?ה?)$/;
const MAX_HEBREW_PREFIX_LENGTH = 4;
const MIN_HEBREW_WORD_LENGTH = 2;
const HEBREW_MEDIAL_LETTERS: Record<string, string> = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };

/** Each pattern captures the shortest stem before an ending. The endings are in normalized spelling. */
const STEM_PATTERNS: Record<Language, RegExp> = {
  en: /^(.{4,}?)(?:ings?|ie[sd]|e[sd]?|[sy])$/,
  es: /^(.{4,}?)(?:[aei]r(?:l[aoe]s?)?|[ai]d[ao]s?|ando|iendo|[aei]mos|aron|[aeo][sn]?|[is])$/,
  fr: /^(.{4,}?)(?:e[rz]|ee?s?|ent|ons?|ai[st]|[sx])$/,
  ru: /^(.{3,}?)(?:[аяие](?:ть|л[аио]?)|[аяуи]?(?:ет|ют|ю)|[иаяы]ми|иями|[ое]го|[ое]му|и?[аяоеиы][мхивея]|[ия]т|[аяоеиыуь])(?:ся|сь)?$/,
  he: /^(.{3,}?)(?:ימ|ות|תי|נו|[התיו])$/,
};

/** Removes case, accents, niqqud and Hebrew final letter forms. */
function normalizeText(text: string, language: Language): string {
  const separatedText = language === 'fr' ? text.replace(ELISION_PATTERN, '$1 ') : text;
  return normalizeForSearch(separatedText).replace(/[ךםןףץ]/g, (letter) => HEBREW_MEDIAL_LETTERS[letter] ?? letter);
}

export function splitWords(text: string, language: Language): string[] {
  return normalizeText(text, language).match(WORD_PATTERN) ?? [];
}

/** Returns the words of each phrase of a lexicon's list. */
export function splitPhrases(list: string, language: Language): string[][] {
  return normalizeText(list, language)
    .split(', ')
    .map((phrase) => phrase.split(' '));
}

function removeEnding(word: string, language: Language): string {
  return STEM_PATTERNS[language].exec(word)?.[1] ?? word;
}

/** Removes two endings, because a word can itself end like one: "режим" and "режима" need the same stem. */
export function getStem(word: string, language: Language): string {
  const stem = removeEnding(word, language);
  return stem === word ? stem : removeEnding(stem, language);
}

/** Returns `word`, then `word` without each run of first letters that can be a Hebrew prefix, longest form first. */
export function listUnprefixedForms(word: string): string[] {
  const forms = [word];
  if (!HEBREW_PREFIX_PATTERN.test(word.charAt(0))) return forms;
  const maxPrefixLength = Math.min(MAX_HEBREW_PREFIX_LENGTH, word.length - MIN_HEBREW_WORD_LENGTH);
  for (let length = 1; length <= maxPrefixLength; length++) {
    if (HEBREW_PREFIX_PATTERN.test(word.slice(0, length))) forms.push(word.slice(length));
  }
  return forms;
}
