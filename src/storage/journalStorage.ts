import * as v from 'valibot';
import { areRowsValid } from '../domain/journal/areRowsValid';
import type { DayTable, MonthPartition } from '../domain/journal/dayTable';
import {
  achievementSchema,
  categorySchema,
  dateKeySchema,
  dayEntrySchema,
  dayNoteSchema,
  goalSchema,
  monthlyFocusSchema,
  reminderSettingSchema,
  settingsSchema,
  type DayEntry,
  type Journal,
} from '../domain/journal/schema';
import type { Database, NamedValue } from './database';
import { readJson } from './readJson';

export interface LoadedJournal {
  /** Holds the value of `initialJournal` in place of each missing or unreadable table. */
  journal: Journal;
  /** The values that are in storage, by name. They share their references with `journal`. */
  storedValues: Map<string, unknown>;
  unreadableNames: string[];
}

// Parsing the 73,000 entries of ten years row by row takes most of the launch budget.
const entryPartitionSchema = v.pipe(
  v.record(dateKeySchema, v.custom<DayEntry[]>(Array.isArray)),
  v.check((partition) => areRowsValid(dayEntrySchema, Object.values(partition).flat())),
);
const notePartitionSchema = v.record(dateKeySchema, dayNoteSchema);

function listPartitions(tableName: string, table: DayTable<unknown>): [string, unknown][] {
  return Object.entries(table).map(([monthKey, partition]) => [`${tableName}:${monthKey}`, partition]);
}

/**
 * Returns each stored value by name, in write order: a table precedes the tables that refer to it, so an interrupted
 * save leaves no dangling reference. Android cannot read a value above 2 MB, so day tables have one value per month.
 */
export function listJournalValues(journal: Journal): [string, unknown][] {
  return [
    ['categories', journal.categories],
    ['goals', journal.goals],
    ...listPartitions('dayEntries', journal.dayEntries),
    ...listPartitions('dayNotes', journal.dayNotes),
    ['monthlyFocuses', journal.monthlyFocuses],
    ['achievements', journal.achievements],
    ['reminderSettings', journal.reminderSettings],
    ['settings', journal.settings],
  ];
}

export function serializeJournal(journal: Journal): NamedValue[] {
  return listJournalValues(journal).map(([name, value]) => [name, JSON.stringify(value)]);
}

export async function loadJournal(database: Database, initialJournal: Journal): Promise<LoadedJournal> {
  const names = await database.listNames();
  const storedValues = new Map<string, unknown>();
  const unreadableNames: string[] = [];

  async function loadValue<Value>(name: string, schema: v.GenericSchema<unknown, Value>): Promise<Value | undefined> {
    const result = await readJson(() => database.read(name), schema);
    if (result.status === 'unreadable') unreadableNames.push(name);
    if (result.status !== 'valid') return undefined;
    storedValues.set(name, result.value);
    return result.value;
  }

  async function loadDayTable<Value>(
    tableName: string,
    partitionSchema: v.GenericSchema<unknown, MonthPartition<Value>>,
  ): Promise<DayTable<Value>> {
    const prefix = `${tableName}:`;
    const table: DayTable<Value> = {};
    const loadPartition = async (name: string): Promise<void> => {
      const partition = await loadValue(name, partitionSchema);
      if (partition) table[name.slice(prefix.length)] = partition;
    };
    await Promise.all(names.filter((name) => name.startsWith(prefix)).map(loadPartition));
    return table;
  }

  const journal: Journal = {
    categories: (await loadValue('categories', v.array(categorySchema))) ?? initialJournal.categories,
    goals: (await loadValue('goals', v.array(goalSchema))) ?? initialJournal.goals,
    dayEntries: await loadDayTable('dayEntries', entryPartitionSchema),
    dayNotes: await loadDayTable('dayNotes', notePartitionSchema),
    monthlyFocuses: (await loadValue('monthlyFocuses', v.array(monthlyFocusSchema))) ?? initialJournal.monthlyFocuses,
    achievements: (await loadValue('achievements', v.array(achievementSchema))) ?? initialJournal.achievements,
    reminderSettings:
      (await loadValue('reminderSettings', v.array(reminderSettingSchema))) ?? initialJournal.reminderSettings,
    settings: (await loadValue('settings', settingsSchema)) ?? initialJournal.settings,
  };
  return { journal, storedValues, unreadableNames };
}
