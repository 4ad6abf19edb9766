export interface HelpEntry {
  id: string;
  /** `delete + goal|category` matches a question that has the term `delete` and either of the others, in any order. */
  keywords: readonly string[];
  /** A general entry answers only when no specific one matches. */
  isGeneral?: boolean;
}

/** The words of one language. Each string is a list of words and phrases, separated by a comma and a space. */
export interface HelpLexicon {
  /** Words that do not tell the topic of a question. */
  stopWords: string;
  /** The ways to say each term that the keywords use. `crisis` is suicide, self-harm and danger. */
  terms: Record<string, string>;
}

export const CRISIS_ENTRY_ID = 'crisis';
/** These win whenever they match, in this order. */
export const URGENT_ENTRY_IDS = [CRISIS_ENTRY_ID, 'distress'];
export const ADVICE_ENTRY_IDS = ['medical', 'halacha'];

/** In UTF-16 code units, as the `maxLength` of a text input counts them. */
export const MAX_QUESTION_LENGTH = 200;

/** Returns the alternative terms of each part of `keyword`. */
export function parseKeyword(keyword: string): string[][] {
  return keyword.split(' + ').map((part) => part.split('|'));
}
