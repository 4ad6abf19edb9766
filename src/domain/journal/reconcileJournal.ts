import { unlockAchievements } from '../progress/achievements';
import { restoreUsedCategories } from '../goals/categories';
import type { ChangeContext } from './changeContext';
import { toDateKey } from '../calendar/dates';
import { syncFocusGoals } from '../focus/focusGoals';
import type { Journal } from './schema';

/**
 * Applies the consequences of a change. Runs after every update, load and import. A table without consequences keeps
 * its reference, because the store writes each table whose reference has changed.
 */
export function reconcileJournal(journal: Journal, { now }: ChangeContext): Journal {
  return unlockAchievements(syncFocusGoals(restoreUsedCategories(journal), toDateKey(now)), now);
}
