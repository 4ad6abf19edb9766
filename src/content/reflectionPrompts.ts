import { toDayNumber, type DateKey } from '../domain/calendar/dates';
import type { Language, LocalizedText } from '../domain/language';
import reflectionPrompts from './reflectionPrompts.json';

const PROMPTS: LocalizedText[] = reflectionPrompts;

/** Prompts rotate by date, so a day keeps its prompt when it is opened later. */
export function getReflectionPrompt(date: DateKey, language: Language): string {
  return PROMPTS.at(toDayNumber(date) % PROMPTS.length)?.[language] ?? '';
}
