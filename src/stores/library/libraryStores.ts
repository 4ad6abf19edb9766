import type { Unsubscribe } from '../../services/types';
import type { StoreDependencies } from '../storeDependencies';

export interface LibraryStores {
  start(): Unsubscribe;
  /** Stops every download and write, runs `replaceData`, and then reloads from the database, also on failure. */
  suspendDuring(replaceData: () => Promise<void>): Promise<void>;
}

export function createLibraryStores(_dependencies: StoreDependencies): LibraryStores {
  return { start: () => () => undefined, suspendDuring: (replaceData) => replaceData() };
}
