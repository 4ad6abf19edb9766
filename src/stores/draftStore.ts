import { createStore, type StoreApi } from 'zustand/vanilla';

/** Unsaved form values by key. They are held in memory only, and outlive the screens that the lock unmounts. */
export interface DraftStore extends StoreApi<Record<string, unknown>> {
  clear(): void;
}

export function createDraftStore(): DraftStore {
  const store = createStore<Record<string, unknown>>(() => ({}));
  return { ...store, clear: () => store.setState({}, true) };
}
