import { getTimestampDate, type DateKey } from '../calendar/dates';
import { getNoteText } from '../days/dayNotes';
import { listChronologically, type DayTable } from '../journal/dayTable';
import { getDayProgress, type DayProgress } from '../goals/goalVisibility';
import {
  compareMonths,
  countMonthsInYear,
  isRestDay,
  listDatesOfMonth,
  type HebrewMonth,
} from '../calendar/hebrewCalendar';
import { listOccasions, type Occasion } from '../calendar/occasions';
import { getDayPoints } from '../progress/points';
import type { Journal } from '../journal/schema';

export interface HistoryDay extends DayProgress {
  date: DateKey;
  points: number;
  hasNote: boolean;
  isRestDay: boolean;
  occasions: Occasion[];
}

export interface MonthSummary {
  /** The days with at least one done goal. */
  activeDayCount: number;
  /** The days on which every goal was done. */
  fullDayCount: number;
  points: number;
}

/** One occasion on consecutive days. */
export interface OccasionPeriod {
  occasion: Occasion;
  startDate: DateKey;
  endDate: DateKey;
}

export interface MonthRange {
  firstMonth: HebrewMonth;
  lastMonth: HebrewMonth;
}

function getHistoryDay(journal: Journal, date: DateKey): HistoryDay {
  const { region } = journal.settings;
  return {
    ...getDayProgress(journal, date),
    date,
    points: getDayPoints(journal, date),
    hasNote: getNoteText(journal, date) !== '',
    isRestDay: isRestDay(date, region),
    occasions: listOccasions(date, region),
  };
}

export function listHistoryDays(journal: Journal, month: HebrewMonth): HistoryDay[] {
  return listDatesOfMonth(month).map((date) => getHistoryDay(journal, date));
}

export function summarizeHistoryDays(days: readonly HistoryDay[]): MonthSummary {
  const activeDays = days.filter((day) => day.doneCount > 0);
  return {
    activeDayCount: activeDays.length,
    fullDayCount: activeDays.filter((day) => day.doneCount === day.goalCount).length,
    points: activeDays.reduce((sum, day) => sum + day.points, 0),
  };
}

/** Lists the festivals, fasts, Rosh Chodesh and parashot of consecutive `days`. The Omer would add a row a day. */
export function listOccasionPeriods(days: readonly HistoryDay[]): OccasionPeriod[] {
  const periods: OccasionPeriod[] = [];
  days.forEach(({ date, occasions }, dayIndex) => {
    for (const occasion of occasions.filter(({ kind }) => kind !== 'omer')) {
      const continuedPeriod = periods.find(
        (period) => period.endDate === days[dayIndex - 1]?.date && isSameHoliday(period.occasion, occasion),
      );
      if (continuedPeriod) continuedPeriod.endDate = date;
      else periods.push({ occasion, startDate: date, endDate: date });
    }
  });
  return periods;
}

function isSameHoliday(first: Occasion, second: Occasion): boolean {
  return first.kind === 'holiday' && second.kind === 'holiday' && first.key === second.key;
}

function findFirstDate<Value>(table: DayTable<Value>): DateKey | undefined {
  const firstPartition = listChronologically(table).find(([, partition]) => Object.keys(partition).length > 0)?.[1];
  return firstPartition && Object.keys(firstPartition).sort()[0];
}

/** Returns the date of the earliest goal, entry or note, or undefined for an empty journal. */
export function findHistoryStartDate({ goals, dayEntries, dayNotes }: Journal): DateKey | undefined {
  const goalDates = goals.map((goal) => getTimestampDate(goal.createdAt));
  return [...goalDates, findFirstDate(dayEntries), findFirstDate(dayNotes)].filter(Boolean).sort()[0];
}

/** Returns the months of `hebrewYear` that lie in the range, from Tishrei to Elul. */
export function listMonthsInRange(hebrewYear: number, { firstMonth, lastMonth }: MonthRange): HebrewMonth[] {
  return Array.from({ length: countMonthsInYear(hebrewYear) }, (_, index) => ({ hebrewYear, hebrewMonth: index + 1 }))
    .filter((month) => compareMonths(month, firstMonth) >= 0 && compareMonths(month, lastMonth) <= 0)
    .sort(compareMonths);
}
