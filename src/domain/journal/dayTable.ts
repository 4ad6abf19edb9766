import { getMonthKey, type DateKey, type MonthKey } from '../calendar/dates';

export type MonthPartition<Value> = Record<DateKey, Value>;

/** One value per date, partitioned by month, so that a change copies and stores only one month. */
export type DayTable<Value> = Record<MonthKey, MonthPartition<Value>>;

export function getDayValue<Value>(table: DayTable<Value>, date: DateKey): Value | undefined {
  return table[getMonthKey(date)]?.[date];
}

export function setDayValue<Value>(table: DayTable<Value>, date: DateKey, value: Value): DayTable<Value> {
  const monthKey = getMonthKey(date);
  return { ...table, [monthKey]: { ...table[monthKey], [date]: value } };
}

export function removeDayValue<Value>(table: DayTable<Value>, date: DateKey): DayTable<Value> {
  const monthKey = getMonthKey(date);
  const { [date]: _removedValue, ...partition } = table[monthKey] ?? {};
  return { ...table, [monthKey]: partition };
}

/** Returns the entries of `record` in ascending key order, which is chronological for date and month keys. */
export function listChronologically<Value>(record: Record<string, Value>): [string, Value][] {
  return Object.entries(record).sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1));
}

/** Returns every `[date, value]` pair, oldest first. */
export function listDayValues<Value>(table: DayTable<Value>): [DateKey, Value][] {
  return listChronologically(table).flatMap(([, partition]) => listChronologically(partition));
}

export function createDayTable<Value>(dayValues: Iterable<readonly [DateKey, Value]>): DayTable<Value> {
  const table: DayTable<Value> = {};
  for (const [date, value] of dayValues) {
    const partition = (table[getMonthKey(date)] ??= {});
    partition[date] = value;
  }
  return table;
}
