import { listDayValues } from '../journal/dayTable';
import { getTotalPoints, listDoneDays } from '../progress/points';
import { listLiveRows } from '../journal/rows';
import type { Journal } from '../journal/schema';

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
