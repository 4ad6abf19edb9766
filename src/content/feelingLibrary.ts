import type { LocalizedText } from '../domain/language';
import feelings from './feelings.json';

export interface Feeling {
  key: string;
  label: LocalizedText;
  /** Markdown. */
  encouragements: LocalizedText[];
}

export const FEELINGS: Feeling[] = feelings;
