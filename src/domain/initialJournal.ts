import type { BuiltInCategoryKey } from '../content/builtInCategories';
import { addCategory, describeBuiltInCategory } from './categories';
import type { ChangeContext } from './changeContext';
import type { Language } from './language';
import type { Region } from './region';
import type { Journal, ReminderSetting } from './schema';

const DEFAULT_CATEGORY_KEYS: BuiltInCategoryKey[] = ['prayer', 'torah', 'speech'];

export const DEFAULT_REMINDER_SETTINGS: ReminderSetting[] = [
  { prayer: 'shacharit', enabled: false, time: '07:00', notificationId: null },
  { prayer: 'mincha', enabled: false, time: '13:30', notificationId: null },
  { prayer: 'maariv', enabled: false, time: '20:30', notificationId: null },
];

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
