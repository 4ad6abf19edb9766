import type { ChangeContext } from './changeContext';
import type { Journal } from './schema';

/** Applies the consequences of a change. Runs after every update, load and import, and returns `journal` when there are none. */
export function reconcileJournal(journal: Journal, _context: ChangeContext): Journal {
  return journal;
}
