import { useStore } from 'zustand';
import type { DateKey } from '../../domain/calendar/dates';
import { useDraft } from '../../hooks/useDraft';
import { useStores } from '../../hooks/useStores';

const KEY_PREFIX = 'note:';

/** Holds text that the journal cannot take: it is too long, or its day has left the edit window. */
export function useNoteDraft(date: DateKey): [string | undefined, (text: string | undefined) => void] {
  return useDraft<string>(KEY_PREFIX + date);
}

/** Returns the date of a note that has unsaved text. */
export function useUnsavedNoteDate(): DateKey | undefined {
  return useStore(useStores().drafts, (drafts) =>
    Object.entries(drafts)
      .find(([key, draft]) => key.startsWith(KEY_PREFIX) && draft !== undefined)?.[0]
      .slice(KEY_PREFIX.length),
  );
}
