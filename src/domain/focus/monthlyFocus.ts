import { FOCUS_TARGET_DAY_COUNT } from '../../content/achievements';
import type { ChangeContext } from '../journal/changeContext';
import { countDaysBetween, toDateKey, type DateKey } from '../calendar/dates';
import { getFirstEditableDate } from '../days/editWindow';
import { compareMonths, getHebrewMonth, isSameMonth, type HebrewMonth } from '../calendar/hebrewCalendar';
import { parseValue } from '../journal/parseValue';
import { getLiveRow } from '../journal/rows';
import { monthlyFocusSchema, type Category, type Journal, type MonthlyFocus } from '../journal/schema';
import { getFocusRange, listFocusDoneDates } from './focusDays';

export type FocusFields = Pick<MonthlyFocus, 'categoryId' | 'note'>;

export interface FocusArea {
  focus: MonthlyFocus;
  /** It can be deleted. */
  category: Category;
}

export interface FocusProgress {
  doneCount: number;
  /** The days of the month up to and including today. */
  elapsedCount: number;
  /** The done days that are missing for the target. Zero when the focus is complete. */
  missingCount: number;
  /** Whether enough days can still be ticked or corrected to reach the target. */
  isReachable: boolean;
  /** The progress toward the target, in [0, 1]. */
  ratio: number;
}

export function findFocus(journal: Journal, month: HebrewMonth): MonthlyFocus | undefined {
  return journal.monthlyFocuses.find((focus) => isSameMonth(focus, month));
}

function attachCategory(journal: Journal, focus: MonthlyFocus): FocusArea | undefined {
  const category = journal.categories.find(({ id }) => id === focus.categoryId);
  return category && { focus, category };
}

export function findFocusArea(journal: Journal, month: HebrewMonth): FocusArea | undefined {
  const focus = findFocus(journal, month);
  return focus && attachCategory(journal, focus);
}

/** A focus whose category is deleted has no goals to work on, so it is not active. */
export function findActiveFocusArea(journal: Journal, month: HebrewMonth): FocusArea | undefined {
  const area = findFocusArea(journal, month);
  return area?.category.deletedAt === null ? area : undefined;
}

/** Returns the focuses of the months before `month`, latest first. */
export function listPastFocusAreas(journal: Journal, month: HebrewMonth): FocusArea[] {
  return journal.monthlyFocuses
    .filter((focus) => compareMonths(focus, month) < 0)
    .sort((first, second) => compareMonths(second, first))
    .flatMap((focus) => attachCategory(journal, focus) ?? []);
}

/** Sets or replaces the focus of the current month. No rule changes the focus of another month. */
export function setFocus(journal: Journal, { categoryId, note }: FocusFields, context: ChangeContext): Journal {
  const month = getHebrewMonth(toDateKey(context.now));
  const category = getLiveRow(journal.categories, categoryId);
  const focus = parseValue(monthlyFocusSchema, { ...month, categoryId: category.id, note: note.trim() });
  const otherFocuses = journal.monthlyFocuses.filter((otherFocus) => !isSameMonth(otherFocus, month));
  return { ...journal, monthlyFocuses: [...otherFocuses, focus] };
}

export function getFocusProgress(journal: Journal, focus: MonthlyFocus, today: DateKey): FocusProgress {
  const { firstDate, lastDate } = getFocusRange(focus);
  // A date after today is done when the user has travelled west. It counts once it arrives.
  const doneDates = listFocusDoneDates(journal, focus).filter((date) => date <= today);
  const firstEditableDate = getFirstEditableDate(today);
  const firstOpenDate = firstEditableDate > firstDate ? firstEditableDate : firstDate;
  const openCount = Math.max(countDaysBetween(firstOpenDate, lastDate) + 1, 0);
  const closedDoneCount = doneDates.filter((date) => date < firstOpenDate).length;
  return {
    doneCount: doneDates.length,
    elapsedCount: countDaysBetween(firstDate, today < lastDate ? today : lastDate) + 1,
    missingCount: Math.max(FOCUS_TARGET_DAY_COUNT - doneDates.length, 0),
    isReachable: closedDoneCount + openCount >= FOCUS_TARGET_DAY_COUNT,
    ratio: Math.min(doneDates.length / FOCUS_TARGET_DAY_COUNT, 1),
  };
}
