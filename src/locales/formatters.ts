import { getWeekday, type DateKey, type Weekday } from '../domain/calendar/dates';
import { getHebrewMonthKey, toHebrewDate, toHebrewNumeral, type HebrewMonth } from '../domain/calendar/hebrewCalendar';
import type { Language } from '../domain/language';
import { getI18n } from './i18n';

export type WeekdayWidth = 'long' | 'short' | 'narrow';

export interface Formatters {
  /** 4,180 */
  formatNumber(value: number): string;
  /** 23, or כ״ג in Hebrew */
  formatNumeral(value: number): string;
  /** 23 Elul 5786 */
  formatHebrewDate(date: DateKey): string;
  /** 23 Elul */
  formatDayAndMonth(date: DateKey): string;
  /** Shabbat, 23 Elul */
  formatWeekdayAndDate(date: DateKey): string;
  /** Elul */
  formatMonthName(month: HebrewMonth): string;
  /** Elul 5786 */
  formatMonthAndYear(month: HebrewMonth): string;
  formatWeekday(weekday: Weekday, width: WeekdayWidth): string;
  /** September 5, 2026 */
  formatCivilDate(date: DateKey): string;
}

export function createFormatters(language: Language): Formatters {
  const { t } = getI18n(language);
  const numberFormat = new Intl.NumberFormat(language);

  function formatNumeral(value: number): string {
    return language === 'he' ? toHebrewNumeral(value) : String(value);
  }

  function formatDayAndMonth(date: DateKey): string {
    const hebrewDate = toHebrewDate(date);
    return `${formatNumeral(hebrewDate.day)} ${t(`calendar.monthAfterDay.${getHebrewMonthKey(hebrewDate)}`)}`;
  }

  function formatMonthName(month: HebrewMonth): string {
    return t(`calendar.month.${getHebrewMonthKey(month)}`);
  }

  function formatWeekday(weekday: Weekday, width: WeekdayWidth): string {
    return t(`calendar.weekday.${width}.${weekday}`);
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatNumeral,
    formatHebrewDate: (date) => `${formatDayAndMonth(date)} ${formatNumeral(toHebrewDate(date).hebrewYear)}`,
    formatDayAndMonth,
    formatWeekdayAndDate: (date) => `${formatWeekday(getWeekday(date), 'long')}, ${formatDayAndMonth(date)}`,
    formatMonthName,
    formatMonthAndYear: (month) => `${formatMonthName(month)} ${formatNumeral(month.hebrewYear)}`,
    formatWeekday,
    formatCivilDate: (date) =>
      new Date(date).toLocaleDateString(language, { year: 'numeric', month: 'long', day: 'numeric', timeZone: 'UTC' }),
  };
}
