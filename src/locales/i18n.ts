// Hermes has no Intl.PluralRules. Without this polyfill i18next picks wrong Russian and Hebrew forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/language';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { he } from './he';
import { ru } from './ru';

export const TRANSLATIONS = { he, en, es, ru, fr };

const instances = new Map<Language, i18n>();

/** Each language has its own instance, so the text on screen is a pure function of the language setting. */
export function getI18n(language: Language): i18n {
  const cachedInstance = instances.get(language);
  if (cachedInstance) return cachedInstance;
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // Text components never interpret markup, so values need no escaping.
    interpolation: { escapeValue: false },
  });
  instances.set(language, instance);
  return instance;
}
