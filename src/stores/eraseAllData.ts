import { localizeJournal } from '../domain/journal/localizeJournal';
import type { DraftStore } from './draftStore';
import type { LibraryStores } from './library/libraryStores';
import type { LockStore } from './lockStore';
import type { ReminderStore } from './reminderStore';
import type { StoreDependencies } from './storeDependencies';

export interface DataOwners extends StoreDependencies {
  drafts: DraftStore;
  library: LibraryStores;
  lock: LockStore;
  reminders: ReminderStore;
}

/** Returns the app to its first run, in the current language. Rejects when anything could not be removed. */
export async function eraseAllData({
  services,
  database,
  journal,
  drafts,
  library,
  lock,
  reminders,
}: DataOwners): Promise<void> {
  const initialJournal = localizeJournal(journal.createInitialJournal(), journal.getState().journal.settings.language);
  await library.suspendDuring(() => journal.replace(initialJournal));
  drafts.clear();
  await database.removeStaleGenerations();
  // The PIN goes after the journal, so an interruption cannot leave the journal unlocked.
  await lock.erase();
  await reminders.reconcile();
  await services.files.clearCache();
}
