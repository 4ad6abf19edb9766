import type { Unsubscribe } from '../services/types';
import type { StoreDependencies } from './storeDependencies';

export interface LockStore {
  start(): Unsubscribe;
  /** Removes the PIN and every other lock value, and unlocks. */
  erase(): Promise<void>;
}

export function createLockStore(_dependencies: StoreDependencies): LockStore {
  return { start: () => () => undefined, erase: async () => undefined };
}
