import type { Unsubscribe } from '../services/types';
import type { StoreDependencies } from './storeDependencies';

export interface ReminderStore {
  start(): Unsubscribe;
  /** Makes the scheduled notifications match the journal's reminder settings. */
  reconcile(): Promise<void>;
}

export function createReminderStore(_dependencies: StoreDependencies): ReminderStore {
  return { start: () => () => undefined, reconcile: async () => undefined };
}
