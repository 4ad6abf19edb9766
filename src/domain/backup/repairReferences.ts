import * as v from 'valibot';
import { restoreUsedCategories } from '../goals/categories';
import { toLocalTimestamp } from '../calendar/dates';
import { listDayValues } from '../journal/dayTable';
import { DEFAULT_GOAL_POINTS } from '../goals/goals';
import { categorySchema, goalSchema, type Category, type Goal, type Journal } from '../journal/schema';

export interface PlaceholderNames {
  goalTitle: string;
  categoryName: string;
}

const PLACEHOLDER_CATEGORY_ID = 'recovered';

function listMissingIds(references: readonly string[], rows: readonly { id: string }[]): string[] {
  const missingIds = new Set(references);
  for (const { id } of rows) missingIds.delete(id);
  return [...missingIds];
}

function addMissingGoals(journal: Journal, title: string, timestamp: string): Goal[] {
  const references = [
    ...listDayValues(journal.dayEntries).flatMap(([, entries]) => entries.map((entry) => entry.goalId)),
    ...journal.monthlyFocuses.flatMap((focus) => focus.goalIds ?? []),
  ];
  const placeholders = listMissingIds(references, journal.goals).map((id, index) =>
    v.parse(goalSchema, {
      id,
      title: `${title} ${index + 1}`,
      categoryId: PLACEHOLDER_CATEGORY_ID,
      points: DEFAULT_GOAL_POINTS,
      weekdays: [],
      active: false,
      libraryKey: null,
      createdAt: timestamp,
      deletedAt: timestamp,
    }),
  );
  return [...journal.goals, ...placeholders];
}

function addMissingCategories(journal: Journal, name: string, timestamp: string): Category[] {
  const references = [...journal.goals, ...journal.monthlyFocuses].map((row) => row.categoryId);
  const placeholders = listMissingIds(references, journal.categories).map((id, index) =>
    v.parse(categorySchema, {
      id,
      name: `${name} ${index + 1}`,
      sortIndex: journal.categories.length + index,
      createdAt: timestamp,
      deletedAt: timestamp,
    }),
  );
  return [...journal.categories, ...placeholders];
}

/**
 * Adds a placeholder for each goal and category that other rows refer to but that could not be read, so that the
 * export of a damaged journal imports with its entries and points. An intact journal keeps its content.
 */
export function repairReferences(journal: Journal, names: PlaceholderNames, now: Date): Journal {
  const timestamp = toLocalTimestamp(now);
  const journalWithGoals = { ...journal, goals: addMissingGoals(journal, names.goalTitle, timestamp) };
  const categories = addMissingCategories(journalWithGoals, names.categoryName, timestamp);
  return restoreUsedCategories({ ...journalWithGoals, categories });
}
