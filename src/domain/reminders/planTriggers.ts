import {
  addDays,
  getWeekday,
  listDates,
  SHABBAT,
  toDateKey,
  WEEKDAYS,
  type DateKey,
  type Weekday,
} from '../calendar/dates';
import { isRestDay } from '../calendar/hebrewCalendar';
import type { Region } from '../calendar/region';
import { toLocalInstant, type TimeOfDay } from './timeOfDay';

/** iOS discards the pending notifications of an app beyond this count. */
export const MAX_PENDING_NOTIFICATION_COUNT = 64;
export const EVE_SILENCE_TIME: TimeOfDay = '15:00';

const FRIDAY = 5;
const FESTIVAL_LOOKAHEAD_DAYS = 21;
/** iOS rejects a date that has passed by the time it is scheduled. */
const MIN_LEAD_TIME_MS = 5000;

export type Trigger = { type: 'weekly'; weekday: Weekday } | { type: 'dated'; date: DateKey };

export interface PlanOptions {
  now: Date;
  region: Region;
  silenceRestDays: boolean;
  /** This reminder's share of `MAX_PENDING_NOTIFICATION_COUNT`. */
  maxTriggerCount: number;
}

function isSilenced(date: DateKey, time: TimeOfDay, region: Region): boolean {
  return isRestDay(date, region) || (time >= EVE_SILENCE_TIME && isRestDay(addDays(date, 1), region));
}

function isSilencedEveryWeek(weekday: Weekday, time: TimeOfDay): boolean {
  return weekday === SHABBAT || (weekday === FRIDAY && time >= EVE_SILENCE_TIME);
}

function getFirstDate(time: TimeOfDay, now: Date): DateKey {
  const today = toDateKey(now);
  return toLocalInstant(time, today).getTime() - now.getTime() >= MIN_LEAD_TIME_MS ? today : addDays(today, 1);
}

function toWeeklyTrigger(weekday: Weekday): Trigger {
  return { type: 'weekly', weekday };
}

/**
 * Returns the triggers of a daily reminder at `time`. A weekly trigger never expires but cannot skip a date, so a
 * weekday with an upcoming festival gets dated triggers instead. These use all of `maxTriggerCount` that is left,
 * because nothing extends them while the app stays closed.
 */
export function planTriggers(
  time: TimeOfDay,
  { now, region, silenceRestDays, maxTriggerCount }: PlanOptions,
): Trigger[] {
  if (!silenceRestDays) return WEEKDAYS.map(toWeeklyTrigger);

  const firstDate = getFirstDate(time, now);
  const silencedWeekdays = listDates(firstDate, addDays(firstDate, FESTIVAL_LOOKAHEAD_DAYS))
    .filter((date) => isSilenced(date, time, region))
    .map(getWeekday);
  const datedWeekdays = silencedWeekdays.filter((weekday) => !isSilencedEveryWeek(weekday, time));
  const triggers = WEEKDAYS.filter((weekday) => !silencedWeekdays.includes(weekday)).map(toWeeklyTrigger);
  if (datedWeekdays.length === 0) return triggers;

  for (let date = firstDate; triggers.length < maxTriggerCount; date = addDays(date, 1)) {
    if (datedWeekdays.includes(getWeekday(date)) && !isSilenced(date, time, region)) {
      triggers.push({ type: 'dated', date });
    }
  }
  return triggers;
}
