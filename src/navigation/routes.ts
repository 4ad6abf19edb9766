import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DateKey } from '../domain/calendar/dates';

export type TabParamList = {
  Today: undefined;
  Progress: undefined;
  Library: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `nextDates` are the days that the footer leads through after `date`. */
  PastDay: { date: DateKey; nextDates?: DateKey[] };
  /** Without `goalId` it creates a goal, in `categoryId` when that is given. */
  GoalEditor: { goalId?: string; categoryId?: string } | undefined;
  GoalDetail: { goalId: string };
  Goals: undefined;
  GoalLibrary: undefined;
  MonthlyFocus: undefined;
  History: undefined;
  HistoryDay: { date: DateKey };
  NoteSearch: undefined;
  Reflection: { date: DateKey };
  Inspiration: undefined;
  Share: { subject: 'quote' | 'day'; date: DateKey };
  Sos: undefined;
  Help: undefined;
  /** `path` holds the English category names from the top of the catalog. */
  LibraryCategory: { path: string[] };
  Book: { bookTitle: string };
  Reader: { bookTitle: string; sectionRef: string; segmentIndex?: number };
  LockSettings: undefined;
  Backup: undefined;
  DeleteData: undefined;
  Disclaimer: undefined;
  About: undefined;
  Licenses: undefined;
};

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Route>;
