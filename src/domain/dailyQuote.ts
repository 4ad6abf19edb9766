import { DAILY_QUOTES, type Quote } from '../content/quoteLibrary';
import { countDaysBetween, type DateKey } from './calendar/dates';

/** Picks by the day of the civil year, so the last quote appears only in leap years. */
export function getDailyQuote(date: DateKey): Quote {
  const dayIndex = countDaysBetween(`${date.slice(0, 4)}-01-01`, date);
  const quote = DAILY_QUOTES[dayIndex];
  if (!quote) throw new RangeError(`DAILY_QUOTES has no index ${dayIndex} for date ${date}`);
  return quote;
}
