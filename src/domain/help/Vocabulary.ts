import type { Language } from '../language';
import type { HelpLexicon } from './helpContent';
import { getStem, listUnprefixedForms, splitPhrases, splitWords } from './stemming';
import type { TypoCorrector } from './TypoCorrector';

interface Meaning {
  terms: string[];
  isStopWord: boolean;
}

interface Phrase {
  term: string;
  stems: string[];
}

export interface QuestionWord extends Meaning {
  /** The known stems that the word can have, with and without its prefixes. */
  stems: string[];
  hasTypo: boolean;
}

function getOrAddMeaning(meanings: Map<string, Meaning>, key: string): Meaning {
  const meaning = meanings.get(key) ?? { terms: [], isStopWord: false };
  meanings.set(key, meaning);
  return meaning;
}

/** Returns those of the first `words` that spell `phrase`, or none. Stop words between them are skipped. */
function matchPhrase(phrase: Phrase, words: QuestionWord[]): QuestionWord[] {
  const matchedWords: QuestionWord[] = [];
  for (const word of words) {
    if (word.stems.includes(phrase.stems[matchedWords.length] ?? '')) matchedWords.push(word);
    else if (!word.isStopWord) break;
    if (matchedWords.length === phrase.stems.length) return matchedWords;
  }
  return [];
}

/** Recognizes the terms of one language in a question, however they are inflected or prefixed. */
export class Vocabulary {
  /** Every known word, those inside phrases included. */
  readonly stemsByWord = new Map<string, string>();
  private readonly knownStems = new Set<string>();
  private readonly meaningsByWord = new Map<string, Meaning>();
  private readonly meaningsByStem = new Map<string, Meaning>();
  private readonly phrasesByFirstStem = new Map<string, Phrase[]>();

  constructor(
    private readonly language: Language,
    stopWords: HelpLexicon['stopWords'],
    terms: HelpLexicon['terms'],
  ) {
    for (const [word = ''] of splitPhrases(stopWords, language)) {
      for (const meaning of this.addMeanings(word)) meaning.isStopWord = true;
    }
    for (const [term, phrases] of Object.entries(terms)) {
      for (const words of splitPhrases(phrases, language)) this.addPhrase(term, words);
    }
  }

  /** A word of a phrase has only the phrase's term: "back up" is a backup, whatever "back" means alone. */
  parseQuestion(question: string, corrector?: TypoCorrector): QuestionWord[] {
    const words = splitWords(question, this.language).map((word) => this.parseWord(word, corrector));
    const matches: { term: string; matchedWords: QuestionWord[] }[] = [];
    words.forEach(({ stems }, index) => {
      for (const phrase of stems.flatMap((stem) => this.phrasesByFirstStem.get(stem) ?? [])) {
        const matchedWords = matchPhrase(phrase, words.slice(index));
        if (matchedWords.length > 0) matches.push({ term: phrase.term, matchedWords });
      }
    });
    for (const { matchedWords } of matches) for (const word of matchedWords) word.terms = [];
    for (const { term, matchedWords } of matches) for (const word of matchedWords) word.terms.push(term);
    return words;
  }

  /** Returns the stem of `word`. */
  private addWord(word: string): string {
    const stem = this.stemsByWord.get(word) ?? getStem(word, this.language);
    this.stemsByWord.set(word, stem);
    this.knownStems.add(stem);
    return stem;
  }

  /** Returns the meanings of `word` and of its stem. */
  private addMeanings(word: string): Meaning[] {
    return [getOrAddMeaning(this.meaningsByWord, word), getOrAddMeaning(this.meaningsByStem, this.addWord(word))];
  }

  private addPhrase(term: string, words: string[]): void {
    const [firstWord = ''] = words;
    if (words.length === 1) {
      for (const meaning of this.addMeanings(firstWord)) meaning.terms.push(term);
      return;
    }
    const firstStem = this.addWord(firstWord);
    const phrase = { term, stems: words.map((word) => this.addWord(word)) };
    this.phrasesByFirstStem.set(firstStem, [...(this.phrasesByFirstStem.get(firstStem) ?? []), phrase]);
  }

  private parseWord(word: string, corrector?: TypoCorrector): QuestionWord {
    const stems: string[] = [];
    let meaning: Meaning | undefined;
    for (const form of listUnprefixedForms(word)) {
      const stem = this.stemsByWord.get(form) ?? getStem(form, this.language);
      if (this.knownStems.has(stem)) stems.push(stem);
      // The word itself comes before its stem, which unrelated words can share: "theme" is not a form of "them".
      meaning ??= this.meaningsByWord.get(form) ?? this.meaningsByStem.get(stem);
    }
    const correctedWord = stems.length === 0 && corrector?.correctWord(word);
    if (correctedWord) return { ...this.parseWord(correctedWord), hasTypo: true };
    return { terms: meaning?.terms ?? [], isStopWord: meaning?.isStopWord ?? false, stems, hasTypo: false };
  }
}
