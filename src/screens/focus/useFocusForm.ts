import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findActiveFocusArea, findFocus, setFocus, type FocusFields } from '../../domain/focus/monthlyFocus';
import type { HebrewMonth } from '../../domain/calendar/hebrewCalendar';
import { MAX_FOCUS_NOTE_LENGTH } from '../../domain/journal/limits';
import { findLiveRow } from '../../domain/journal/rows';
import { validateRequiredText } from '../../domain/text';
import { useDraft } from '../../hooks/useDraft';
import { useJournal } from '../../hooks/useJournal';
import { useStores } from '../../hooks/useStores';
import { useTryAction } from '../../hooks/useTryAction';

export interface FocusForm {
  fields: FocusFields;
  categoryError: string | undefined;
  noteError: string | undefined;
  /** True from `open` until the form is saved or discarded, and while edits that the lock interrupted remain. */
  isOpen: boolean;
  hasEdits: boolean;
  open(): void;
  change(changes: Partial<FocusFields>): void;
  submit(): void;
  discard(): void;
}

export function useFocusForm(month: HebrewMonth): FocusForm {
  const { t } = useTranslation();
  const { update } = useStores().journal;
  const tryAction = useTryAction();
  const [draft, setDraft] = useDraft<FocusFields>('focus');
  const [isOpened, setIsOpened] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const savedFields = useJournal((journal) => ({
    categoryId: findActiveFocusArea(journal, month)?.category.id ?? '',
    note: findFocus(journal, month)?.note ?? '',
  }));
  const fields = draft ?? savedFields;
  const hasCategory = useJournal((journal) => findLiveRow(journal.categories, fields.categoryId) !== undefined);
  const isNoteTooLong = validateRequiredText(fields.note, MAX_FOCUS_NOTE_LENGTH) === 'tooLong';
  const hasEdits = fields.categoryId !== savedFields.categoryId || fields.note !== savedFields.note;

  function change(changes: Partial<FocusFields>): void {
    setDraft({ ...fields, ...changes });
    setIsOpened(true);
  }

  function discard(): void {
    setDraft(undefined);
    setIsOpened(false);
    setIsSubmitted(false);
  }

  function submit(): void {
    setIsSubmitted(true);
    if (!hasCategory || isNoteTooLong) return;
    if (tryAction(() => update((journal, context) => setFocus(journal, fields, context)))) discard();
  }

  return {
    fields,
    categoryError: isSubmitted && !hasCategory ? t('focus.form.categoryRequired') : undefined,
    noteError: isNoteTooLong ? t('common.tooLong', { limit: MAX_FOCUS_NOTE_LENGTH }) : undefined,
    isOpen: isOpened || hasEdits,
    hasEdits,
    open: () => setIsOpened(true),
    change,
    submit,
    discard,
  };
}
