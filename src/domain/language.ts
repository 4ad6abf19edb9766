export const LANGUAGES = ['he', 'en', 'es', 'ru', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;
export type Direction = 'ltr' | 'rtl';

export const NATIVE_LANGUAGE_NAMES: LocalizedText = {
  he: 'עברית',
  en: 'English',
  es: 'Español',
  ru: 'Русский',
  fr: 'Français',
};

export function getLanguageDirection(language: Language): Direction {
  return language === 'he' ? 'rtl' : 'ltr';
}

/** Returns the first supported language of `languageTags`, or English. */
export function chooseLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const [code] = tag.toLowerCase().split(/[-_]/);
    // Android reports Hebrew with the legacy code `iw`.
    const language = LANGUAGES.find((candidate) => candidate === (code === 'iw' ? 'he' : code));
    if (language) return language;
  }
  return 'en';
}
