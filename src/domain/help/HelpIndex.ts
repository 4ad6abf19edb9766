import MiniSearch from 'minisearch';
import { ADVICE_ENTRY_IDS, parseKeyword, URGENT_ENTRY_IDS, type HelpEntry } from './helpContent';
import type { QuestionWord } from './Vocabulary';

/** How many unknown words one known word makes up for. A match is strong with several terms or a distinctive one. */
const UNKNOWN_WORD_ALLOWANCE = { weakMatch: 1, strongMatch: 2 };
/** Unlike "point" or "book", these rarely occur in a question that is not about the app. */
const DISTINCTIVE_TERMS = ['backup', 'biometrics', 'category', 'goal', 'library', 'parashah', 'reminder', 'sos'];
const TYPO_WEIGHT = 0.5;
const GENERAL_ENTRY_BOOST = 0.1;
/** With `b` at 0, BM25 weighs a term only by its rarity, so an entry loses nothing by having many keywords. */
const BM25_PARAMETERS = { k: 1.2, b: 0, d: 0.5 };

interface ParsedEntry {
  id: string;
  keywords: string[][][];
  boost: number;
}

interface EntryMatch {
  /** The question's terms in those keywords of the entry that match in full. */
  terms: Set<string>;
  boost: number;
}

function collectTerms(words: QuestionWord[]): Set<string> {
  return new Set(words.flatMap(({ terms }) => terms));
}

function matchEntry({ keywords, boost }: ParsedEntry, questionTerms: Set<string>): EntryMatch {
  const isInQuestion = (term: string): boolean => questionTerms.has(term);
  const matchedKeywords = keywords.filter((parts) => parts.every((alternatives) => alternatives.some(isInQuestion)));
  return { terms: new Set(matchedKeywords.flat(2).filter(isInQuestion)), boost };
}

/** Tells "how do points work" from "the boiling point of water", by the share of words that the help knows. */
function isOnTopic(words: QuestionWord[], match: EntryMatch): boolean {
  // A word that only resembles a stop word is more often an unknown word than a typo.
  const contentWords = words.filter(({ isStopWord, hasTypo }) => !isStopWord || hasTypo);
  const knownWords = contentWords.filter(({ terms }) => terms.length > 0);
  const knownWeight = knownWords.reduce((sum, { hasTypo }) => sum + (hasTypo ? TYPO_WEIGHT : 1), 0);
  const isStrong = match.terms.size > 1 || DISTINCTIVE_TERMS.some((term) => match.terms.has(term));
  const allowance = UNKNOWN_WORD_ALLOWANCE[isStrong ? 'strongMatch' : 'weakMatch'];
  return contentWords.length - knownWords.length <= knownWeight * allowance;
}

/** Ranks the entries by the terms of a question. Terms are the same in every language. */
export class HelpIndex {
  private readonly entries: ParsedEntry[];
  private readonly entrySearch = new MiniSearch<{ id: string; terms: string }>({
    fields: ['terms'],
    processTerm: (term) => term,
    searchOptions: { bm25: BM25_PARAMETERS },
  });

  constructor(entries: readonly HelpEntry[]) {
    this.entries = entries.map(({ id, keywords, isGeneral }) => ({
      id,
      keywords: keywords.map(parseKeyword),
      boost: isGeneral ? GENERAL_ENTRY_BOOST : 1,
    }));
    for (const { id, keywords } of this.entries) {
      this.entrySearch.add({ id, terms: [...new Set(keywords.flat(2))].join(' ') });
    }
  }

  /** Returns the id of the entry that answers `words`, or null when any answer would be a guess. */
  findEntryId(words: QuestionWord[]): string | null {
    const matches = this.matchEntries(words);
    // A corrected typo is too uncertain to overrule the ranking.
    const exactWords = words.filter(({ hasTypo }) => !hasTypo);
    const exactMatches = exactWords.length < words.length ? this.matchEntries(exactWords) : matches;
    const urgentId = URGENT_ENTRY_IDS.find((id) => exactMatches.has(id));
    if (urgentId) return urgentId;

    const bestIds = this.listBestIds(words, matches);
    for (const [id, match] of matches) {
      if (bestIds.includes(id) && isOnTopic(words, match)) return id;
    }
    // A request for advice is mostly words that the help does not know.
    return ADVICE_ENTRY_IDS.find((id) => exactMatches.has(id)) ?? null;
  }

  /** Returns the entries that have a matching keyword, by id and in their own order. */
  private matchEntries(words: QuestionWord[]): Map<string, EntryMatch> {
    const questionTerms = collectTerms(words);
    const matches = this.entries.map((entry) => [entry.id, matchEntry(entry, questionTerms)] as const);
    return new Map(matches.filter(([, { terms }]) => terms.size > 0));
  }

  private listBestIds(words: QuestionWord[], matches: Map<string, EntryMatch>): string[] {
    const exactTerms = collectTerms(words.filter(({ hasTypo }) => !hasTypo));
    const getBoost = (id: string, term: string): number => {
      const match = matches.get(id);
      return match?.terms.has(term) ? match.boost : 0;
    };
    const results = this.entrySearch.search(
      { queries: [...collectTerms(words)] },
      { boostDocument: getBoost, boostTerm: (term) => (exactTerms.has(term) ? 1 : TYPO_WEIGHT) },
    );
    return results.filter(({ score }) => score === results[0]?.score).map(({ id }) => id);
  }
}
