import type { HolidayKey, ParashahKey } from './calendarKeys';
import { getWeekday, SHABBAT, type DateKey } from './dates';
import { findHoliday, findOmerDay, getWeeklyReading, isRoshChodesh, isYomTov } from './hebrewCalendar';
import type { Region } from './region';

export type Occasion =
  | { kind: 'holiday'; key: HolidayKey }
  | { kind: 'roshChodesh' }
  | { kind: 'omer'; day: number }
  | { kind: 'parashah'; keys: ParashahKey[] };

/** Returns what falls on `date`, most significant first. A Shabbat outside a festival has its parashah. */
export function listOccasions(date: DateKey, region: Region): Occasion[] {
  const occasions: Occasion[] = [];
  const holidayKey = findHoliday(date, region);
  const omerDay = findOmerDay(date);
  if (holidayKey) occasions.push({ kind: 'holiday', key: holidayKey });
  if (isRoshChodesh(date, region)) occasions.push({ kind: 'roshChodesh' });
  // The name Lag BaOmer is itself the count.
  if (omerDay && holidayKey !== 'lagBaomer') occasions.push({ kind: 'omer', day: omerDay });
  if (getWeekday(date) === SHABBAT && !isYomTov(date, region) && holidayKey !== 'cholHamoed') {
    occasions.push({ kind: 'parashah', keys: getWeeklyReading(date, region) });
  }
  return occasions;
}

/** Returns the most significant occasion of `date`, or else the parashah of its week. */
export function getMainOccasion(date: DateKey, region: Region): Occasion {
  return listOccasions(date, region)[0] ?? { kind: 'parashah', keys: getWeeklyReading(date, region) };
}
