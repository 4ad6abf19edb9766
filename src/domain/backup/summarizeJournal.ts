import { listDayValues } from '../dayTable';
import { getTotalPoints, listDoneDays } from '../points';
import { listLiveRows } from '../rows';
import type { Journal } from '../schema';

export interface JournalSummary {
  goalCount: number;
  dayCount: number;
  totalPoints: number;
  noteCount: number;
  bookCount: number;
}

export function summarizeJournal(journal: Journal, bookCount: number): JournalSummary {
  return {
    goalCount: listLiveRows(journal.goals).length,
    dayCount: listDoneDays(journal).length,
    totalPoints: getTotalPoints(journal),
    noteCount: listDayValues(journal.dayNotes).length,
    bookCount,
  };
}
