import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  addPosition,
  INITIAL_READING_STATE,
  readingStateSchema,
  type ReaderOptions,
  type ReadingPosition,
  type ReadingState,
} from '../../domain/library/readingState';
import { readJson } from '../../storage/readJson';
import type { SessionContext } from './sessionContext';

const READING_NAME = 'library:reading';

export interface ReadingStore extends StoreApi<ReadingState> {
  loaded: Promise<void>;
  updateOptions(changes: Partial<ReaderOptions>): void;
  rememberPosition(position: ReadingPosition): void;
}

export function createReadingStore({ database, databaseReady }: SessionContext): ReadingStore {
  const store = createStore<ReadingState>(() => INITIAL_READING_STATE);

  async function load(): Promise<void> {
    const result = await readJson(() => database.read(READING_NAME), readingStateSchema);
    if (result.status === 'valid') store.setState(result.value);
  }

  function update(changes: Partial<ReadingState>): void {
    store.setState(changes);
    // A failure does not interrupt reading: the next change writes the whole state again.
    database.write(READING_NAME, JSON.stringify(store.getState())).catch(() => undefined);
  }

  return {
    ...store,
    loaded: databaseReady.then(load),
    updateOptions: (changes) => update({ options: { ...store.getState().options, ...changes } }),
    rememberPosition: (position) => update({ positions: addPosition(store.getState().positions, position) }),
  };
}
