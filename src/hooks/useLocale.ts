import { createContext, use } from 'react';
import { getLanguageDirection, NATIVE_LANGUAGE_NAMES, type Direction, type Language } from '../domain/language';
import { detectScript, type Script } from '../domain/text';
import { createFormatters, type Formatters } from '../locales/formatters';

export interface Locale extends Formatters {
  language: Language;
  script: Script;
  direction: Direction;
  /** Multiplies a horizontal transform, which the layout direction does not mirror. */
  directionSign: 1 | -1;
}

export function createLocale(language: Language): Locale {
  const direction = getLanguageDirection(language);
  return {
    ...createFormatters(language),
    language,
    script: detectScript(NATIVE_LANGUAGE_NAMES[language]) ?? 'latin',
    direction,
    directionSign: direction === 'rtl' ? -1 : 1,
  };
}

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale requires a LocaleProvider ancestor');
  return locale;
}
