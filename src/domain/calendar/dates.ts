import { formatISO } from 'date-fns/formatISO';

/** A local civil date, `YYYY-MM-DD`. Keys sort chronologically as strings. */
export type DateKey = string;
/** A Gregorian month, `YYYY-MM`. */
export type MonthKey = string;
/** Days since 1970-01-01. Independent of time zones, so arithmetic on it ignores daylight saving time. */
export type DayNumber = number;

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const SHABBAT = 6;

/** 0 is Sunday. */
export type Weekday = (typeof WEEKDAYS)[number];
export type DayPart = 'morning' | 'afternoon' | 'evening' | 'night';

const MS_PER_DAY = 86_400_000;
const SHORTEST_MONTH_DAY_COUNT = 28;
const DATE_KEY_PATTERN = /^(19|20|21)\d\d-\d\d-\d\d$/;

export function toDateKey(instant: Date): DateKey {
  return formatISO(instant, { representation: 'date' });
}

/** Returns an ISO timestamp with the local offset, so its first ten characters are the date key in any time zone. */
export function toLocalTimestamp(instant: Date): string {
  return formatISO(instant);
}

export function getTimestampDate(timestamp: string): DateKey {
  return timestamp.slice(0, 10);
}

export function getMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

function getDayOfMonth(date: DateKey): number {
  return Number(date.slice(8));
}

export function toDayNumber(date: DateKey): DayNumber {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: DayNumber): DateKey {
  return getTimestampDate(new Date(dayNumber * MS_PER_DAY).toISOString());
}

/** Accepts the years 1900 to 2199, which bounds every loop over a range of stored dates. */
export function isDateKey(text: string): boolean {
  // Parsing rolls an impossible day, such as 02-30, into the next month or rejects it, depending on the engine.
  return DATE_KEY_PATTERN.test(text) && new Date(text).getUTCDate() === getDayOfMonth(text);
}

export function addDays(date: DateKey, dayCount: number): DateKey {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function countDaysBetween(startDate: DateKey, endDate: DateKey): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Formatting a `Date` is slow, so it is left to the days on which a month can end. */
function getNextDate(date: DateKey): DateKey {
  const day = getDayOfMonth(date);
  if (day >= SHORTEST_MONTH_DAY_COUNT) return addDays(date, 1);
  return date.slice(0, 8) + (day < 9 ? `0${day + 1}` : day + 1);
}

/** Returns the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate: DateKey, endDate: DateKey): DateKey[] {
  const dates: DateKey[] = [];
  for (let date = startDate; date <= endDate; date = getNextDate(date)) dates.push(date);
  return dates;
}

export function getWeekday(date: DateKey): Weekday {
  return new Date(date).getUTCDay() as Weekday;
}

/** Returns local noon of `date`, which exists in every time zone. */
export function toLocalNoon(date: DateKey): Date {
  return new Date(`${date}T12:00:00`);
}

export function getDayPart(instant: Date): DayPart {
  const hour = instant.getHours();
  if (hour < 4) return 'night';
  if (hour < 12) return 'morning';
  if (hour < 17) return 'afternoon';
  return hour < 22 ? 'evening' : 'night';
}
