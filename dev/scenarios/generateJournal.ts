import type { LibraryGoal } from '../../src/content/goalLibrary';
import { unlockAchievements } from '../../src/domain/progress/achievements';
import { addCategory, describeBuiltInCategory } from '../../src/domain/goals/categories';
import type { ChangeContext } from '../../src/domain/journal/changeContext';
import { addDays, getWeekday, listDates, toDateKey, toLocalNoon, type DateKey } from '../../src/domain/calendar/dates';
import { createDayTable, getDayValue, setDayValue } from '../../src/domain/journal/dayTable';
import { addGoal } from '../../src/domain/goals/goals';
import { isGoalScheduled } from '../../src/domain/goals/goalVisibility';
import { getHebrewMonth, toHebrewDate } from '../../src/domain/calendar/hebrewCalendar';
import { reconcileJournal } from '../../src/domain/journal/reconcileJournal';
import type { Achievement, DayEntry, Journal, MonthlyFocus } from '../../src/domain/journal/schema';
import { SAMPLE_DAY_NOTES, SAMPLE_FOCUS_NOTE } from './sampleText';

const TICK_INTERVAL_MS = 1001;

export interface HistoryOptions {
  goals: readonly (Omit<LibraryGoal, 'libraryKey'> & { libraryKey?: string })[];
  /** The number of days, ending today. */
  dayCount: number;
  /** Null writes no entry, and false an entry that was unticked. */
  isDone(goalIndex: number, daysAgo: number): boolean | null;
  hasNote(daysAgo: number): boolean;
}

function addGoals(initialJournal: Journal, goals: HistoryOptions['goals'], context: ChangeContext): Journal {
  const { language } = initialJournal.settings;
  return goals.reduce((currentJournal, { title, categoryName, points, weekdays = [], libraryKey }) => {
    const category = currentJournal.categories.find(({ builtInKey }) => builtInKey === categoryName);
    const { journal, categoryId } = category
      ? { journal: currentJournal, categoryId: category.id }
      : addCategory(currentJournal, describeBuiltInCategory(categoryName, language), context);
    return addGoal(
      journal,
      { title: title[language], categoryId, points, weekdays, libraryKey, active: true },
      context,
    );
  }, initialJournal);
}

function generateEntries(journal: Journal, date: DateKey, isDone: (goalIndex: number) => boolean | null): DayEntry[] {
  const weekday = getWeekday(date);
  const firstTickMs = Date.parse(`${date}T19:00:00Z`);
  return journal.goals.flatMap((goal, goalIndex) => {
    const done = isGoalScheduled(goal, date, weekday) ? isDone(goalIndex) : null;
    if (done === null) return [];
    // Real ticks have distinct times, so validation cannot share a result between them.
    const updatedAt = new Date(firstTickMs + goalIndex * TICK_INTERVAL_MS).toISOString();
    return [{ goalId: goal.id, done, pointsAwarded: goal.points, updatedAt }];
  });
}

/** Gives each month a focus, rotating through up to three categories that have goals and ending with the last. */
function generateFocuses({ categories, goals, settings }: Journal, dates: DateKey[]): MonthlyFocus[] {
  const firstDates = dates.filter((date, index) => index === 0 || toHebrewDate(date).day === 1);
  const areas = categories.filter(({ id }) => goals.some((goal) => goal.categoryId === id)).slice(0, 3);
  return firstDates.flatMap((date, index) => {
    const category = areas.at(-1 - ((firstDates.length - 1 - index) % areas.length));
    if (!category) return [];
    const goalIds = goals.filter((goal) => goal.categoryId === category.id).map((goal) => goal.id);
    const note = category.builtInKey === 'speech' ? SAMPLE_FOCUS_NOTE[settings.language] : '';
    return [{ ...getHebrewMonth(date), categoryId: category.id, note, goalIds }];
  });
}

/** Replays `dates` until every achievement of `journal` is unlocked, so that each has the date that earned it. */
function replayAchievements(journal: Journal, dates: DateKey[]): Achievement[] {
  let replay: Journal = { ...journal, dayEntries: {}, achievements: [] };
  for (const date of dates) {
    if (replay.achievements.length === journal.achievements.length) break;
    const dayEntries = setDayValue(replay.dayEntries, date, getDayValue(journal.dayEntries, date) ?? []);
    replay = unlockAchievements({ ...replay, dayEntries }, toLocalNoon(date));
  }
  return replay.achievements;
}

/** Adds goals and their history to `initialJournal`. Earned achievements are marked as celebrated. */
export function generateJournal(initialJournal: Journal, options: HistoryOptions, context: ChangeContext): Journal {
  const today = toDateKey(context.now);
  const firstDate = addDays(today, 1 - options.dayCount);
  const dates = listDates(firstDate, today);
  const getDaysAgo = (index: number): number => dates.length - 1 - index;
  const base = addGoals(initialJournal, options.goals, { ...context, now: toLocalNoon(firstDate) });
  const entries = dates.map(
    (date, index) =>
      [date, generateEntries(base, date, (goalIndex) => options.isDone(goalIndex, getDaysAgo(index)))] as const,
  );
  const notes = dates.flatMap((date, index) => {
    const text = SAMPLE_DAY_NOTES[index % SAMPLE_DAY_NOTES.length]?.[base.settings.language];
    return text && options.hasNote(getDaysAgo(index))
      ? [[date, { text, updatedAt: `${date}T20:00:00.000Z` }] as const]
      : [];
  });
  const journal = reconcileJournal(
    {
      ...base,
      dayEntries: createDayTable(entries.filter(([, dayEntries]) => dayEntries.length > 0)),
      dayNotes: createDayTable(notes),
      monthlyFocuses: generateFocuses(base, dates),
      settings: { ...base.settings, lastExportDate: addDays(today, -12) },
    },
    context,
  );
  return {
    ...journal,
    achievements: replayAchievements(journal, dates).map((achievement) => ({ ...achievement, celebrated: true })),
  };
}
