import type { Database } from '../database';

/**
 * Returns a view of `database` that refuses to write once `signal` has aborted. The database runs its writes in call
 * order, so nothing written through the view can reach a generation that is created after the abort.
 */
export function bindDatabase(database: Database, signal: AbortSignal): Database {
  async function runUnlessAborted(write: () => Promise<void>): Promise<void> {
    if (signal.aborted) throw new Error('database write is refused: signal is aborted');
    await write();
  }

  return {
    ...database,
    write: (name, text) => runUnlessAborted(() => database.write(name, text)),
    remove: (names) => runUnlessAborted(() => database.remove(names)),
  };
}
