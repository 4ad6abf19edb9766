import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { Journal } from '../domain/journal/schema';
import { useStores } from './useStores';

/** A tab stays mounted behind the others. This holds its journal until it returns, so a tick does not render it. */
export function useJournalWhileFocused(): Journal {
  const store = useStores().journal;
  const isFocused = useIsFocused();
  const [heldJournal, setHeldJournal] = useState(store.getState().journal);
  const journal = useStore(store, (state) => (isFocused ? state.journal : heldJournal));
  if (journal !== heldJournal) setHeldJournal(journal);
  return journal;
}
