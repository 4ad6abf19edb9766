import type { DateKey } from '../domain/calendar/dates';
import { setDayNote } from '../domain/days/dayNotes';
import type { JournalStore } from './journalStore';

/** Throws a RuleError for a `date` outside the edit window, or a `text` over the length limit. */
export function saveDayNote({ update }: JournalStore, date: DateKey, text: string): void {
  update((journal, context) => setDayNote(journal, date, text, context));
}
