import { createStore, type StoreApi } from 'zustand/vanilla';
import { catalogSchema, isCatalogStale, type Catalog } from '../../domain/library/catalog';
import { getSearchIndex } from '../../domain/library/titleSearch';
import { readSplitValue, removeValuesWithPrefix, writeSplitValue } from '../../storage/library/splitValue';
import type { SessionContext } from './sessionContext';

const CATALOG_NAME = 'library:catalog';

export interface CatalogState {
  catalog: Catalog | null;
  /** Why the last load failed. A cached catalog stays usable. */
  error: unknown;
}

export interface CatalogStore extends StoreApi<CatalogState> {
  /** Reads the cache, and fetches the catalog when the cache is missing or a week old. Never rejects. */
  load(): Promise<void>;
}

export function createCatalogStore({ client, clock, database, databaseReady, signal }: SessionContext): CatalogStore {
  const store = createStore<CatalogState>(() => ({ catalog: null, error: null }));
  let pendingLoad: Promise<void> | null = null;

  function setCatalog(catalog: Catalog): void {
    // Indexing now keeps that cost out of the first keystroke of a search.
    getSearchIndex(catalog.categories);
    store.setState({ catalog });
  }

  async function loadCatalog(): Promise<void> {
    store.setState({ error: null });
    await databaseReady;
    const cachedCatalog = store.getState().catalog ?? (await readSplitValue(database, CATALOG_NAME, catalogSchema));
    if (cachedCatalog) setCatalog(cachedCatalog);
    if (cachedCatalog && !isCatalogStale(cachedCatalog, clock.now())) return;
    const catalog = { categories: await client.fetchCatalog(signal), fetchedAtMs: clock.now().getTime() };
    setCatalog(catalog);
    // A partly written cache is useless, and takes space that the journal may need.
    await writeSplitValue(database, CATALOG_NAME, catalog).catch(() => removeValuesWithPrefix(database, CATALOG_NAME));
  }

  function load(): Promise<void> {
    pendingLoad ??= loadCatalog()
      .catch((error: unknown) => store.setState({ error }))
      .finally(() => {
        pendingLoad = null;
      });
    return pendingLoad;
  }

  return { ...store, load };
}
