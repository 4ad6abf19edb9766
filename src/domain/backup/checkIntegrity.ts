import { MAX_CATEGORY_COUNT, MAX_GOAL_COUNT } from '../journal/limits';
import { listLiveRows } from '../journal/rows';
import type { BackupData, BackupProblem } from './backupFormat';

function findDuplicate<Row>(
  tableName: string,
  rows: readonly Row[],
  getKey: (row: Row) => string,
): BackupProblem | null {
  const keys = new Set<string>();
  for (const row of rows) {
    const key = getKey(row);
    if (keys.has(key)) return { cause: 'duplicate', detail: `data.${tableName}: ${key}` };
    keys.add(key);
  }
  return null;
}

/** A set of dates per goal avoids building a composite key for each entry of the largest table. */
function findDuplicateEntry(entries: BackupData['dayEntries']): BackupProblem | null {
  const datesByGoalId = new Map<string, Set<string>>();
  for (const { goalId, date } of entries) {
    const dates = datesByGoalId.get(goalId);
    if (!dates) datesByGoalId.set(goalId, new Set([date]));
    else if (dates.has(date)) return { cause: 'duplicate', detail: `data.dayEntries: ${date} ${goalId}` };
    else dates.add(date);
  }
  return null;
}

function findMissingReference(
  field: string,
  references: readonly string[],
  targets: readonly string[],
): BackupProblem | null {
  const targetSet = new Set(targets);
  const reference = references.find((candidate) => !targetSet.has(candidate));
  return reference === undefined ? null : { cause: 'missingReference', detail: `data.${field}: ${reference}` };
}

function findExcess(tableName: string, rowCount: number, limit: number): BackupProblem | null {
  return rowCount > limit
    ? { cause: 'overLimit', detail: `data.${tableName}: at most ${limit} rows, received ${rowCount}` }
    : null;
}

function findIncompleteBook({ savedBooks, savedSections }: BackupData): BackupProblem | null {
  const sectionCounts = new Map<string, number>();
  for (const { bookTitle } of savedSections) sectionCounts.set(bookTitle, (sectionCounts.get(bookTitle) ?? 0) + 1);
  const book = savedBooks.find(({ title, sections }) => (sectionCounts.get(title) ?? 0) < sections);
  return book
    ? { cause: 'missingReference', detail: `data.savedSections: ${book.title} requires ${book.sections} rows` }
    : null;
}

function listIds(rows: readonly { id: string }[]): string[] {
  return rows.map((row) => row.id);
}

/** Returns the first violated limit, primary key or reference between tables, or null. */
export function checkIntegrity(data: BackupData): BackupProblem | null {
  const { categories, goals, dayEntries, monthlyFocuses, savedBooks, savedSections } = data;
  const liveCategories = listLiveRows(categories);
  const liveGoals = listLiveRows(goals);
  return (
    findExcess('categories', liveCategories.length, MAX_CATEGORY_COUNT) ??
    findExcess('goals', liveGoals.length, MAX_GOAL_COUNT) ??
    findDuplicate('categories', categories, (row) => row.id) ??
    findDuplicate('goals', goals, (row) => row.id) ??
    findDuplicateEntry(dayEntries) ??
    findDuplicate('dayNotes', data.dayNotes, (row) => row.date) ??
    findDuplicate('achievements', data.achievements, (row) => row.key) ??
    findDuplicate('monthlyFocuses', monthlyFocuses, (row) => `${row.hebrewYear}-${row.hebrewMonth}`) ??
    findDuplicate('reminderSettings', data.reminderSettings, (row) => row.prayer) ??
    findDuplicate('savedBooks', savedBooks, (row) => row.title) ??
    findDuplicate('savedSections', savedSections, (row) => `${row.bookTitle}: ${row.ref}`) ??
    findMissingReference(
      'goals.categoryId',
      goals.map((row) => row.categoryId),
      listIds(categories),
    ) ??
    findMissingReference(
      'goals.categoryId',
      liveGoals.map((row) => row.categoryId),
      listIds(liveCategories),
    ) ??
    findMissingReference(
      'dayEntries.goalId',
      dayEntries.map((row) => row.goalId),
      listIds(goals),
    ) ??
    findMissingReference(
      'monthlyFocuses.categoryId',
      monthlyFocuses.map((row) => row.categoryId),
      listIds(categories),
    ) ??
    findMissingReference(
      'monthlyFocuses.goalIds',
      monthlyFocuses.flatMap((row) => row.goalIds ?? []),
      listIds(goals),
    ) ??
    findMissingReference(
      'savedSections.bookTitle',
      savedSections.map((row) => row.bookTitle),
      savedBooks.map((row) => row.title),
    ) ??
    findIncompleteBook(data)
  );
}
