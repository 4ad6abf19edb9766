import { useStore } from 'zustand';
import { useStores } from './useStores';

/** Like useState, but the value survives the lock. Set it to undefined when the form is saved or discarded. */
export function useDraft<Draft>(key: string): [Draft | undefined, (draft: Draft | undefined) => void] {
  const { drafts } = useStores();
  const draft = useStore(drafts, (state) => state[key] as Draft | undefined);
  return [draft, (nextDraft) => drafts.setState({ [key]: nextDraft })];
}
