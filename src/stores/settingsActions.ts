import type { Language } from '../domain/language';
import { localizeJournal } from '../domain/journal/localizeJournal';
import { parseValue } from '../domain/journal/parseValue';
import { settingsSchema, type Settings } from '../domain/journal/schema';
import type { JournalStore } from './journalStore';

export interface SettingsActions {
  setLanguage(language: Language): void;
  updateSettings(changes: Partial<Omit<Settings, 'language'>>): void;
}

export function createSettingsActions({ update }: JournalStore): SettingsActions {
  return {
    setLanguage: (language) => update((journal) => localizeJournal(journal, language)),
    updateSettings: (changes) =>
      update((journal) => ({ ...journal, settings: parseValue(settingsSchema, { ...journal.settings, ...changes }) })),
  };
}
