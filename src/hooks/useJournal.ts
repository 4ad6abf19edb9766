import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Journal, Settings } from '../domain/journal/schema';
import { useStores } from './useStores';

/**
 * Renders again only when the selected value changes by shallow comparison. `select` may return a new flat array or
 * object, but not new nested ones: select their inputs and derive them with useMemo.
 */
export function useJournal<Selection>(select: (journal: Journal) => Selection): Selection {
  return useStore(
    useStores().journal,
    useShallow((state) => select(state.journal)),
  );
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useJournal((journal) => journal.settings[key]);
}
