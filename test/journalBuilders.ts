import { toggleGoal } from '../src/domain/days/entries';
import { addGoal } from '../src/domain/goals/goals';
import { createInitialJournal } from '../src/domain/journal/initialJournal';

let nextId = 0;

/** `time` is a date key, for noon of that day, or a local date and time. */
export function createContext(time: string) {
  return { now: new Date(time.includes('T') ? time : `${time}T12:00:00`), createId: () => `id-${nextId++}` };
}

export function createEmptyJournal(settings = {}) {
  const journal = createInitialJournal('en', 'diaspora', createContext('2020-01-01'));
  return { ...journal, settings: { ...journal.settings, disclaimerAccepted: true, onboardingDone: true, ...settings } };
}

/** Adds a goal with the id `fields.id`, in the first category, created on `createdOn`. */
export function withGoal(journal, { id = 'goal', createdOn = '2020-01-01', ...fields } = {}) {
  const defaults = {
    title: 'Learn one mishnah',
    categoryId: journal.categories[0].id,
    points: 10,
    weekdays: [],
    active: true,
  };
  return addGoal(journal, { ...defaults, ...fields }, { ...createContext(createdOn), createId: () => id });
}

/** Ticks the goal on each of `dates`, as if on that day. */
export function withTicks(journal, dates: string[], goalId = 'goal') {
  return dates.reduce((current, date) => toggleGoal(current, date, goalId, createContext(date)), journal);
}
