import type { Clock } from '../../services/clock';
import type { SefariaClient } from '../../services/sefaria/sefariaClient';
import type { Database } from '../../storage/database';

/** What the stores of one library session are built from. */
export interface SessionContext {
  client: SefariaClient;
  clock: Clock;
  /** Refuses to write once `signal` has aborted. */
  database: Database;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  /** Resolves when `database` is open. */
  databaseReady: Promise<void>;
}
