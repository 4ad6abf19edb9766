import { useDeferredValue, useEffect, useMemo } from 'react';
import { indexMonthNotes, parseSearchTerms, searchNotes, type DatedNote } from '../../domain/history/noteSearch';
import { useJournal } from '../../hooks/useJournal';

const MONTHS_PER_SLICE = 3;

/** Searches the notes for `query`. An empty query returns them all. */
export function useNoteSearch(query: string): { terms: string[]; notes: DatedNote[] } {
  const dayNotes = useJournal((journal) => journal.dayNotes);
  const deferredQuery = useDeferredValue(query);

  // Normalizing years of long notes takes many frames, so it runs in slices before the user has typed.
  useEffect(() => {
    const partitions = Object.values(dayNotes);
    let timer = setTimeout(indexNextMonths);
    function indexNextMonths(): void {
      partitions.splice(0, MONTHS_PER_SLICE).forEach((partition) => indexMonthNotes(partition));
      if (partitions.length > 0) timer = setTimeout(indexNextMonths);
    }
    return () => clearTimeout(timer);
  }, [dayNotes]);

  return useMemo(() => {
    const terms = parseSearchTerms(deferredQuery);
    return { terms, notes: searchNotes(dayNotes, terms) };
  }, [dayNotes, deferredQuery]);
}
