// The only module that imports Hebcal. Its README advises per-file imports, which omit the Temporal polyfill.
import { flags, type Event } from '@hebcal/core/dist/esm/event';
import { getHolidaysOnDate } from '@hebcal/core/dist/esm/holidays';
import { getSedra } from '@hebcal/core/dist/esm/sedra';
import { gematriya, HDate, months } from '@hebcal/hdate';
import { HOLIDAY_PATTERNS, PARASHAH_KEYS, type HolidayKey, type ParashahKey } from './calendarKeys';
import {
  addDays,
  fromDayNumber,
  getWeekday,
  listDates,
  SHABBAT,
  toDayNumber,
  type DateKey,
  type DayNumber,
} from './dates';
import type { Region } from './region';

/** `hebrewMonth` is 1 for Nisan, 7 for Tishrei, 12 for Adar or Adar I, and 13 for Adar II. */
export interface HebrewMonth {
  hebrewYear: number;
  hebrewMonth: number;
}

export interface HebrewDate extends HebrewMonth {
  day: number;
}

const MONTH_KEYS = [
  'nisan',
  'iyar',
  'sivan',
  'tammuz',
  'av',
  'elul',
  'tishrei',
  'cheshvan',
  'kislev',
  'tevet',
  'shevat',
] as const;

export type HebrewMonthKey = (typeof MONTH_KEYS)[number] | 'adar' | 'adar1' | 'adar2';

/** Hebcal's absolute day number of 1970-01-01. */
const EPOCH_ABSOLUTE_DAY = 719_163;
const OMER_DAY_COUNT = 49;
const SHEMINI_ATZERET_DAY = 22;

function toHDate(date: DateKey): HDate {
  return new HDate(toDayNumber(date) + EPOCH_ABSOLUTE_DAY);
}

function getFirstDayNumber({ hebrewYear, hebrewMonth }: HebrewMonth): DayNumber {
  return HDate.hebrew2abs(hebrewYear, hebrewMonth, 1) - EPOCH_ABSOLUTE_DAY;
}

export function toHebrewDate(date: DateKey): HebrewDate {
  const hDate = toHDate(date);
  return { hebrewYear: hDate.getFullYear(), hebrewMonth: hDate.getMonth(), day: hDate.getDate() };
}

export function getHebrewMonth(date: DateKey): HebrewMonth {
  const { hebrewYear, hebrewMonth } = toHebrewDate(date);
  return { hebrewYear, hebrewMonth };
}

export function countMonthsInYear(hebrewYear: number): number {
  return HDate.monthsInYear(hebrewYear);
}

export function getHebrewMonthKey({ hebrewYear, hebrewMonth }: HebrewMonth): HebrewMonthKey {
  const monthKey = MONTH_KEYS[hebrewMonth - 1];
  if (monthKey) return monthKey;
  if (hebrewMonth === 13) return 'adar2';
  return HDate.isLeapYear(hebrewYear) ? 'adar1' : 'adar';
}

export function getFirstDateOfMonth(month: HebrewMonth): DateKey {
  return fromDayNumber(getFirstDayNumber(month));
}

export function getLastDateOfMonth(month: HebrewMonth): DateKey {
  return fromDayNumber(getFirstDayNumber(month) + HDate.daysInMonth(month.hebrewMonth, month.hebrewYear) - 1);
}

export function listDatesOfMonth(month: HebrewMonth): DateKey[] {
  return listDates(getFirstDateOfMonth(month), getLastDateOfMonth(month));
}

export function getPreviousMonth(month: HebrewMonth): HebrewMonth {
  return getHebrewMonth(addDays(getFirstDateOfMonth(month), -1));
}

export function getNextMonth(month: HebrewMonth): HebrewMonth {
  return getHebrewMonth(addDays(getLastDateOfMonth(month), 1));
}

/** Orders months chronologically. The month number alone cannot, because the year begins with month 7. */
export function compareMonths(first: HebrewMonth, second: HebrewMonth): number {
  return getFirstDayNumber(first) - getFirstDayNumber(second);
}

export function isSameMonth(first: HebrewMonth, second: HebrewMonth): boolean {
  return first.hebrewYear === second.hebrewYear && first.hebrewMonth === second.hebrewMonth;
}

/** Returns 23 as כ״ג. Thousands are omitted from a year of the current millennium: 5786 is תשפ״ו. */
export function toHebrewNumeral(value: number): string {
  return gematriya(value);
}

function listEvents(date: DateKey, region: Region): Event[] {
  return getHolidaysOnDate(toHDate(date), region === 'israel') ?? [];
}

export function isYomTov(date: DateKey, region: Region): boolean {
  return listEvents(date, region).some((event) => (event.getFlags() & flags.CHAG) !== 0);
}

/** A rest day is Shabbat or Yom Tov, when observant users do not use a phone. */
export function isRestDay(date: DateKey, region: Region): boolean {
  return getWeekday(date) === SHABBAT || isYomTov(date, region);
}

/** Returns the festival, festival eve or fast of `date`. */
export function findHoliday(date: DateKey, region: Region): HolidayKey | undefined {
  const events = listEvents(date, region);
  if (events.length === 0) return undefined;
  const key = HOLIDAY_PATTERNS.find(([, pattern]) => events.some((event) => pattern.test(event.getDesc())))?.[0];
  // Israel keeps both festivals on one day, and calls it by the second name.
  return key === 'sheminiAtzeret' && region === 'israel' ? 'simchatTorah' : key;
}

export function isRoshChodesh(date: DateKey, region: Region): boolean {
  return listEvents(date, region).some((event) => (event.getFlags() & flags.ROSH_CHODESH) !== 0);
}

/** Returns the day of the Omer, from 1 on 16 Nisan to 49. It was counted on the evening before `date`. */
export function findOmerDay(date: DateKey): number | undefined {
  const hDate = toHDate(date);
  const omerDay = hDate.abs() - HDate.hebrew2abs(hDate.getFullYear(), months.NISAN, 15);
  return omerDay >= 1 && omerDay <= OMER_DAY_COUNT ? omerDay : undefined;
}

/** Returns the next weekly reading on or after `date`: one parashah, or the two of a doubled reading. */
export function getWeeklyReading(date: DateKey, region: Region): ParashahKey[] {
  const hDate = toHDate(date);
  const sedra = getSedra(hDate.getFullYear(), region === 'israel');
  let reading = sedra.lookup(hDate);
  // A Shabbat that falls on a festival has no weekly reading.
  while (reading.chag) reading = sedra.lookup(reading.hdate.next());
  const numbers = [reading.num].flat();
  // The last parashah is read on Simchat Torah, so Hebcal's Shabbat schedule omits it.
  if (numbers[0] === 1 && hDate.getDate() <= SHEMINI_ATZERET_DAY) return ['vezotHaberachah'];
  return PARASHAH_KEYS.filter((_, index) => numbers.includes(index + 1));
}
