import type { ParseKeys } from 'i18next';
import type { HelpDestination } from '../../content/help';
import type { DateKey } from '../../domain/calendar/dates';
import type { TabParamList } from '../../navigation/routes';
import type { AppNavigation } from '../../navigation/useAppNavigation';

interface Destination {
  titleKey: ParseKeys;
  openScreen(navigation: AppNavigation, today: DateKey): void;
}

function createTabOpener(screen: keyof TabParamList): Destination['openScreen'] {
  return (navigation) => navigation.popTo('Tabs', { screen });
}

/** The screens that the button of an answer can open. */
export const DESTINATIONS = {
  today: { titleKey: 'common.today', openScreen: createTabOpener('Today') },
  progress: { titleKey: 'progress.title', openScreen: createTabOpener('Progress') },
  library: { titleKey: 'library.title', openScreen: createTabOpener('Library') },
  settings: { titleKey: 'settings.title', openScreen: createTabOpener('Settings') },
  newGoal: { titleKey: 'goalEditor.newTitle', openScreen: ({ navigate }) => navigate('GoalEditor') },
  goals: { titleKey: 'categories.title', openScreen: ({ navigate }) => navigate('Goals') },
  goalLibrary: { titleKey: 'goalLibrary.title', openScreen: ({ navigate }) => navigate('GoalLibrary') },
  focus: { titleKey: 'focus.title', openScreen: ({ navigate }) => navigate('MonthlyFocus') },
  reflection: {
    titleKey: 'diary.reflection.title',
    openScreen: ({ navigate }, date) => navigate('Reflection', { date }),
  },
  history: { titleKey: 'diary.history', openScreen: ({ navigate }) => navigate('History') },
  noteSearch: { titleKey: 'diary.search.title', openScreen: ({ navigate }) => navigate('NoteSearch') },
  inspiration: { titleKey: 'inspiration.title', openScreen: ({ navigate }) => navigate('Inspiration') },
  share: { titleKey: 'share.title', openScreen: ({ navigate }, date) => navigate('Share', { subject: 'day', date }) },
  sos: { titleKey: 'sos.button', openScreen: ({ navigate }) => navigate('Sos') },
  lock: { titleKey: 'lock.title', openScreen: ({ navigate }) => navigate('LockSettings') },
  backup: { titleKey: 'backup.title', openScreen: ({ navigate }) => navigate('Backup') },
  deleteData: { titleKey: 'backup.erase.title', openScreen: ({ navigate }) => navigate('DeleteData') },
  disclaimer: { titleKey: 'disclaimer.title', openScreen: ({ navigate }) => navigate('Disclaimer') },
  about: { titleKey: 'about.title', openScreen: ({ navigate }) => navigate('About') },
} as const satisfies Record<HelpDestination, Destination>;
