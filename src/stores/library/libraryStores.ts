import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSefariaClient } from '../../services/sefaria/sefariaClient';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscriptions';
import { bindDatabase } from '../../storage/library/bindDatabase';
import { createTaskQueue } from '../../storage/taskQueue';
import type { StoreDependencies } from '../storeDependencies';
import { waitForState } from '../waitForState';
import { createLibrarySession, type LibrarySession } from './librarySession';

export interface LibraryState {
  session: LibrarySession;
  isOnline: boolean;
}

export interface LibraryStores extends StoreApi<LibraryState> {
  start(): Unsubscribe;
  /** Stops every download and write, runs `replaceData`, and then reloads from the database, also on failure. */
  suspendDuring(replaceData: () => Promise<void>): Promise<void>;
}

export function createLibraryStores({ services, database, journal }: StoreDependencies): LibraryStores {
  const client = createSefariaClient(services);
  const enqueue = createTaskQueue();
  let sessionController: AbortController;

  function openSession(): LibrarySession {
    sessionController = new AbortController();
    const { signal } = sessionController;
    return createLibrarySession({
      client,
      clock: services.clock,
      database: bindDatabase(database, signal),
      signal,
      databaseReady: waitForState(journal, ({ status }) => status === 'ready'),
    });
  }

  const store = createStore<LibraryState>(() => ({ session: openSession(), isOnline: true }));

  function setIsOnline(isOnline: boolean): void {
    store.setState({ isOnline });
  }

  function checkConnectivity(): void {
    // When the state is unknown, a request is the only way to find out.
    services.connectivity.isOnline().then(setIsOnline, () => setIsOnline(true));
  }

  function start(): Unsubscribe {
    if (sessionController.signal.aborted) store.setState({ session: openSession() });
    checkConnectivity();
    return combineSubscriptions(
      services.connectivity.subscribe(setIsOnline),
      // A suspended app misses connectivity events.
      services.appState.subscribe((status) => status === 'active' && checkConnectivity()),
      () => sessionController.abort(),
    );
  }

  function suspendDuring(replaceData: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      sessionController.abort();
      try {
        await replaceData();
      } finally {
        store.setState({ session: openSession() });
      }
    });
  }

  return { ...store, start, suspendDuring };
}
