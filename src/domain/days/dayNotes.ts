import type { ChangeContext } from '../journal/changeContext';
import { toDateKey, toLocalTimestamp, type DateKey } from '../calendar/dates';
import { getDayValue, removeDayValue, setDayValue } from '../journal/dayTable';
import { assertEditableDate } from './editWindow';
import { MAX_DAY_NOTE_LENGTH } from '../journal/limits';
import { parseValue } from '../journal/parseValue';
import { dayNoteSchema, type Journal } from '../journal/schema';
import { countCodePoints } from '../text';

/** Returns an empty string for a day without a note. */
export function getNoteText(journal: Journal, date: DateKey): string {
  return getDayValue(journal.dayNotes, date)?.text ?? '';
}

/** Counts the code points that the limit applies to. Surrounding whitespace is not stored. */
export function measureNote(text: string): { length: number; excessLength: number } {
  const length = countCodePoints(text.trim());
  return { length, excessLength: Math.max(length - MAX_DAY_NOTE_LENGTH, 0) };
}

/** Stores the trimmed `text` as the note of `date`. Blank text removes the note. */
export function setDayNote(journal: Journal, date: DateKey, text: string, context: ChangeContext): Journal {
  assertEditableDate(date, toDateKey(context.now));
  const note = parseValue(dayNoteSchema, { text: text.trim(), updatedAt: toLocalTimestamp(context.now) });
  if (note.text === getNoteText(journal, date)) return journal;
  const dayNotes =
    note.text === '' ? removeDayValue(journal.dayNotes, date) : setDayValue(journal.dayNotes, date, note);
  return { ...journal, dayNotes };
}
