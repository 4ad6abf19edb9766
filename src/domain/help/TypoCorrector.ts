import SearchableMap from 'minisearch/SearchableMap';
import type { Language } from '../language';
import { getStem, listUnprefixedForms } from './stemming';

// In a shorter word, one changed letter usually spells another real word.
const MIN_LENGTH = { respelling: 4, editedWord: 5, editedStem: 5, beginning: 6 };
const HEBREW_VOWEL_LETTERS = ['י', 'ו'];
const HEBREW_VERB_PREFIX_PATTERN = /^[איתנמ]/;

function listLetterSwaps(text: string): string[] {
  const swaps: string[] = [];
  for (let index = 1; index < text.length; index++) {
    swaps.push(text.slice(0, index - 1) + text.charAt(index) + text.charAt(index - 1) + text.slice(index + 1));
  }
  return swaps;
}

/** Lists `text` as an infinitive, and with each vowel letter that a spelling with niqqud can omit. */
function listHebrewVariants(text: string): string[] {
  const variants = [text.replace(HEBREW_VERB_PREFIX_PATTERN, 'ל')];
  for (let index = 1; index < text.length; index++) {
    for (const letter of HEBREW_VOWEL_LETTERS) variants.push(text.slice(0, index) + letter + text.slice(index));
  }
  return variants;
}

/** Finds the known word that is one typo away from an unknown one. */
export class TypoCorrector {
  /** Each known word, under itself and under its stem. */
  private readonly wordsBySpelling = new Map<string, string>();
  private readonly treesByInitial = new Map<string, SearchableMap<string>>();

  constructor(
    private readonly language: Language,
    stemsByWord: ReadonlyMap<string, string>,
  ) {
    for (const [word, stem] of stemsByWord) {
      this.wordsBySpelling.set(word, word);
      if (!this.wordsBySpelling.has(stem)) this.wordsBySpelling.set(stem, word);
    }
    for (const [spelling, word] of this.wordsBySpelling) {
      const tree = this.treesByInitial.get(spelling.charAt(0)) ?? new SearchableMap<string>();
      this.treesByInitial.set(spelling.charAt(0), tree.set(spelling, word));
    }
  }

  correctWord(word: string): string | undefined {
    for (const form of listUnprefixedForms(word)) {
      const stem = getStem(form, this.language);
      const correctedWord =
        this.findRespelledWord(form) ??
        this.findRespelledWord(stem) ??
        this.findEditedWord(form, MIN_LENGTH.editedWord) ??
        this.findEditedWord(stem, MIN_LENGTH.editedStem) ??
        this.findWordByBeginning(form);
      if (correctedWord) return correctedWord;
    }
    return undefined;
  }

  private findRespelledWord(text: string): string | undefined {
    if (text.length < MIN_LENGTH.respelling) return undefined;
    const respellings = [...(this.language === 'he' ? listHebrewVariants(text) : []), ...listLetterSwaps(text)];
    return respellings.map((respelling) => this.wordsBySpelling.get(respelling)).find(Boolean);
  }

  /** Keeps the first letter, because a different one is more often another word ("clock", "lock") than a typo. */
  private findEditedWord(text: string, minLength: number): string | undefined {
    if (text.length < minLength) return undefined;
    const nearWords = this.treesByInitial.get(text.charAt(0))?.fuzzyGet(text, 1) ?? [];
    const [longestMatch] = [...nearWords].sort(([first], [second]) => second.length - first.length);
    return longestMatch && this.wordsBySpelling.get(longestMatch[0]);
  }

  /** Reads a derived word, or one with a mistyped ending, as the known word that it begins with. */
  private findWordByBeginning(text: string): string | undefined {
    for (let length = text.length - 1; length >= MIN_LENGTH.beginning; length--) {
      const word = this.wordsBySpelling.get(text.slice(0, length));
      if (word) return word;
    }
    return undefined;
  }
}
