import type { BuiltInCategoryKey } from '../../content/builtInCategories';
import { addCategory, describeBuiltInCategory } from '../goals/categories';
import type { ChangeContext } from './changeContext';
import type { Language } from '../language';
import type { Region } from '../calendar/region';
import { DEFAULT_REMINDER_SETTINGS } from '../reminders/reminderSettings';
import type { Journal } from './schema';

const DEFAULT_CATEGORY_KEYS: BuiltInCategoryKey[] = ['prayer', 'torah', 'speech'];

export function createInitialJournal(language: Language, region: Region, context: ChangeContext): Journal {
  const emptyJournal: Journal = {
    categories: [],
    goals: [],
    dayEntries: {},
    dayNotes: {},
    monthlyFocuses: [],
    achievements: [],
    reminderSettings: DEFAULT_REMINDER_SETTINGS,
    settings: {
      language,
      disclaimerAccepted: false,
      onboardingDone: false,
      appearance: 'system',
      region,
      silenceRestDays: true,
      skipRestDaysInStreak: false,
      lastExportDate: null,
      backupReminderDismissedDate: null,
      dismissedRestDate: null,
    },
  };
  return DEFAULT_CATEGORY_KEYS.reduce(
    (journal, key) => addCategory(journal, describeBuiltInCategory(key, language), context).journal,
    emptyJournal,
  );
}
