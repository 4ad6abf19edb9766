import { createHelpBot } from '..';
import { LANGUAGES } from '../../../domain/language';
import { getI18n } from '../../../locales/i18n';

const ENTRY_IDS_BY_LOCALE_KEY = {
  'today.addGoal': 'addGoal',
  'goalEditor.delete': 'deleteGoal',
  'categories.inactiveGoals': 'pauseGoal',
  'goalLibrary.title': 'goalLibrary',
  'goalEditor.statistics': 'goalDetail',
  'categories.delete': 'deleteCategory',
  'progress.title': 'progress',
  'progress.achievements': 'achievements',
  'progress.bestStreak': 'streak',
  'focus.title': 'focus',
  'focus.review.steadiest': 'monthReview',
  'focus.review.needsCare': 'monthReview',
  'diary.history': 'history',
  'diary.reflection.title': 'reflection',
  'diary.search.open': 'noteSearch',
  'settings.region': 'region',
  'settings.skipRestDays': 'restDayStreak',
  'reminders.title': 'reminders',
  'reminders.silence': 'remindersShabbat',
  'reminders.problems.permissionDenied.title': 'remindersMissing',
  'lock.title': 'lock',
  'lock.settings.changePin': 'changePin',
  'lock.settings.turnOff': 'changePin',
  'lock.forgot.title': 'forgotPin',
  'lock.lockout.title': 'lockWait',
  'backup.title': 'backup',
  'backup.export.button': 'backup',
  'backup.import.button': 'restore',
  'backup.invalid.title': 'invalidBackup',
  'backup.erase.title': 'deleteData',
  'library.title': 'library',
  'library.save.start': 'saveBook',
  'library.options.title': 'reader',
  'inspiration.title': 'quote',
  'share.title': 'share',
  'sos.title': 'sos',
  'settings.language': 'language',
  'settings.appearance': 'appearance',
  'disclaimer.title': 'disclaimer',
};

it.each(LANGUAGES)('answers an interface label in %s with the entry about it', (language) => {
  const bot = createHelpBot(language);
  const { t } = getI18n(language);
  const actualIds = Object.keys(ENTRY_IDS_BY_LOCALE_KEY).map((key) => [key, bot.findEntry(t(key))?.id]);
  expect(Object.fromEntries(actualIds)).toEqual(ENTRY_IDS_BY_LOCALE_KEY);
});
