import { useState } from 'react';
import type { DateKey } from '../../domain/calendar/dates';
import { getNoteText, measureNote } from '../../domain/days/dayNotes';
import { useStores } from '../../hooks/useStores';
import { useTryAction } from '../../hooks/useTryAction';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { saveDayNote } from '../../stores/noteActions';
import { useNoteDraft } from './useNoteDraft';

interface NoteEditor {
  text: string;
  /** True while the journal holds an earlier version of `text`. */
  hasUnsavedText: boolean;
  changeText(text: string): void;
}

/** Saves on every change, so there is no pending write for a kill, the lock or midnight to interrupt. */
export function useNoteEditor(date: DateKey): NoteEditor {
  const { journal } = useStores();
  const tryAction = useTryAction();
  const [draft, setDraft] = useNoteDraft(date);
  // The journal's copy is trimmed. Feeding it back to the input would remove a typed space and move the cursor.
  const [text, setText] = useState(() => draft ?? getNoteText(journal.getState().journal, date));
  const hasUnsavedText = draft !== undefined;
  useLeaveGuard(hasUnsavedText, () => setDraft(undefined));

  function changeText(nextText: string): void {
    setText(nextText);
    const isSaved = measureNote(nextText).excessLength === 0 && tryAction(() => saveDayNote(journal, date, nextText));
    setDraft(isSaved ? undefined : nextText);
  }

  return { text, hasUnsavedText, changeText };
}
