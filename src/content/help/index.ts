import { HelpBot } from '../../domain/help/HelpBot';
import type { HelpLexicon } from '../../domain/help/helpContent';
import type { Language } from '../../domain/language';
import { getI18n } from '../../locales/i18n';
import en from './en.json';
import { HELP_ENTRIES } from './entries';
import es from './es.json';
import fr from './fr.json';
import he from './he.json';
import ru from './ru.json';

export type BundledHelpEntry = (typeof HELP_ENTRIES)[number];
export type HelpDestination = Extract<BundledHelpEntry, { destination: string }>['destination'];

interface HelpContent extends HelpLexicon {
  terms: typeof en.terms;
  /** Markdown, in which `$t(key)` stands for the interface text with that locale key. */
  answers: Record<BundledHelpEntry['id'], string>;
}

export const HELP_CONTENTS: Record<Language, HelpContent> = { he, en, es, ru, fr };

export function createHelpBot(language: Language): HelpBot<BundledHelpEntry> {
  return new HelpBot(HELP_ENTRIES, HELP_CONTENTS, language);
}

/** Returns the Markdown of an answer, with the current interface text in place of each `$t(key)`. */
export function getAnswerText(entryId: BundledHelpEntry['id'], language: Language): string {
  // i18next resolves nested keys in a default value, as it does in a translation.
  return getI18n(language).t(`help.answers.${entryId}`, { defaultValue: HELP_CONTENTS[language].answers[entryId] });
}
