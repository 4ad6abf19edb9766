import type { LocalizedText } from '../domain/language';
import dailyQuotes from './quotes.json';
import sosQuotes from './sosQuotes.json';

export interface Quote {
  /** The Sefaria segment that contains the quote. Several quotes can share one. */
  ref: string;
  source: LocalizedText;
  /** Vocalized Hebrew. */
  original: string;
  /** `he` is a modern paraphrase, present only where `original` is hard to read. */
  translations: Omit<LocalizedText, 'he'> & { he?: string };
}

export const DAILY_QUOTES: Quote[] = dailyQuotes;
export const SOS_QUOTES: Quote[] = sosQuotes;
