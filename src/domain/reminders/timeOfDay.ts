import { lightFormat } from 'date-fns/lightFormat';
import type { DateKey } from '../calendar/dates';

/** A local time, `HH:mm`. Values sort chronologically as strings. */
export type TimeOfDay = string;

/** No time zone changes its offset on this date, so every time of day exists on it. */
const REFERENCE_DATE = '2024-01-10';

export function toLocalInstant(time: TimeOfDay, date: DateKey = REFERENCE_DATE): Date {
  return new Date(`${date}T${time}:00`);
}

export function toTimeOfDay(instant: Date): TimeOfDay {
  return lightFormat(instant, 'HH:mm');
}

export function splitTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns 13:30 or 1:30 PM. */
export function formatTimeOfDay(time: TimeOfDay, is24Hour: boolean): string {
  return lightFormat(toLocalInstant(time), is24Hour ? 'H:mm' : 'h:mm a');
}
