import { getMonthKey, type DateKey } from '../domain/calendar/dates';
import { getFirstEditableDate } from '../domain/days/editWindow';

const MONTH_PARTITION_PATTERN = /^day(?:Entries|Notes):(.+)$/;

/** True when only months before the edit window are unreadable. The app never writes those, so it can run. */
export function isDamageLimitedToPastMonths(unreadableNames: readonly string[], today: DateKey): boolean {
  const firstEditableMonth = getMonthKey(getFirstEditableDate(today));
  return unreadableNames.every((name) => {
    const monthKey = MONTH_PARTITION_PATTERN.exec(name)?.[1];
    return monthKey !== undefined && monthKey < firstEditableMonth;
  });
}
