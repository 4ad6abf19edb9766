import { addDays, listDates, type DateKey } from '../calendar/dates';
import { RuleError } from '../journal/RuleError';

const BACK_EDIT_DAY_COUNT = 3;

export function getFirstEditableDate(today: DateKey): DateKey {
  return addDays(today, -BACK_EDIT_DAY_COUNT);
}

/** Returns the three previous days and today, oldest first. */
export function listEditableDates(today: DateKey): DateKey[] {
  return listDates(getFirstEditableDate(today), today);
}

export function isEditableDate(date: DateKey, today: DateKey): boolean {
  return date >= getFirstEditableDate(today) && date <= today;
}

export function assertEditableDate(date: DateKey, today: DateKey): void {
  if (!isEditableDate(date, today)) throw new RuleError('outsideEditWindow', 'Only the last 3 days can be corrected');
}
