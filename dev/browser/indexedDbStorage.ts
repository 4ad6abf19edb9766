import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';

/** Unlike localStorage, IndexedDB holds ten years of entries. */
export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItems: (removedKeys) => delMany([...removedKeys], store),
    getAllKeys: () => keys<string>(store),
  };
}
