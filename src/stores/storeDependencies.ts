import type { Services } from '../services/services';
import type { Database } from '../storage/database';
import type { JournalStore } from './journalStore';

/** What the store of a feature is built from. */
export interface StoreDependencies {
  services: Services;
  database: Database;
  journal: JournalStore;
}
