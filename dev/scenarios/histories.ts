import { LIBRARY_GOALS } from '../../src/content/goalLibrary';
import { LANGUAGES, type LocalizedText } from '../../src/domain/language';
import type { HistoryOptions } from './generateJournal';
import { createSeededRandom } from './seededRandom';

const SAMPLE_GOAL_KEYS = [
  'modeh-ani',
  'shacharit-unhurried',
  'bedtime-shema',
  'one-mishnah',
  'two-halachot',
  'hour-without-lashon-hara',
  'kind-word',
];
const SAMPLE_GOALS_DONE_TODAY = [0, 1, 3];
const SAMPLE_MISSED_DAYS_AGO = [24, 56];
const DAILY_GOALS = LIBRARY_GOALS.filter((goal) => goal.weekdays === undefined);

/** Two months: seven goals, three of them done today, a current streak of 24 and a best streak of 31. */
export function createSampleHistory(): HistoryOptions {
  const random = createSeededRandom(5787);
  return {
    goals: SAMPLE_GOAL_KEYS.flatMap((key) => LIBRARY_GOALS.filter((goal) => goal.libraryKey === key)),
    dayCount: 62,
    isDone: (goalIndex, daysAgo) => {
      if (daysAgo === 0) return SAMPLE_GOALS_DONE_TODAY.includes(goalIndex) || null;
      if (SAMPLE_MISSED_DAYS_AGO.includes(daysAgo)) return null;
      return goalIndex === 0 || daysAgo % 7 === 1 || random() < 0.85 - goalIndex * 0.06 || null;
    },
    hasNote: (daysAgo) => daysAgo % 4 === 1,
  };
}

function listGoals(goalCount: number): HistoryOptions['goals'] {
  const roundCount = Math.ceil(goalCount / DAILY_GOALS.length);
  const numberedCopies = Array.from({ length: roundCount - 1 }, (_, round) =>
    DAILY_GOALS.map(({ title, categoryName, points }) => {
      const titles = Object.fromEntries(LANGUAGES.map((language) => [language, `${title[language]} ${round + 2}`]));
      return { title: titles as LocalizedText, categoryName, points };
    }),
  );
  return [...DAILY_GOALS, ...numberedCopies.flat()].slice(0, goalCount);
}

export interface LongHistorySize {
  goalCount: number;
  dayCount: number;
  /** The share of goals that have an entry on a day. */
  entryRatio: number;
}

export const TEN_YEARS: LongHistorySize = { goalCount: 20, dayCount: 3650, entryRatio: 1 };

/** A history with a note on every day. */
export function createLongHistory({ goalCount, dayCount, entryRatio }: LongHistorySize, seed = 613): HistoryOptions {
  const random = createSeededRandom(seed);
  return {
    goals: listGoals(goalCount),
    dayCount,
    isDone: (_goalIndex, daysAgo) => (random() < entryRatio ? random() < (daysAgo === 0 ? 0.4 : 0.9) : null),
    hasNote: () => true,
  };
}
