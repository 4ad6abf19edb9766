import type { Services } from '../services/services';
import { combineSubscriptions, type Unsubscribe } from '../services/subscriptions';
import { createDatabase } from '../storage/database';
import { createExportStore, type ExportStore } from './backup/exportStore';
import { createImportStore, type ImportStore } from './backup/importStore';
import { createCategoryActions, type CategoryActions } from './categoryActions';
import { createDraftStore, type DraftStore } from './draftStore';
import { eraseAllData } from './eraseAllData';
import { createGoalActions, type GoalActions } from './goalActions';
import { createJournalStore, type JournalStore } from './journalStore';
import { createLibraryStores, type LibraryStores } from './library/libraryStores';
import { createLockStore, type LockStore } from './lockStore';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { createSettingsActions, type SettingsActions } from './settingsActions';
import { createTimeStore, type TimeStore } from './timeStore';

export interface Stores {
  services: Services;
  journal: JournalStore;
  time: TimeStore;
  drafts: DraftStore;
  library: LibraryStores;
  lock: LockStore;
  reminders: ReminderStore;
  backupExport: ExportStore;
  backupImport: ImportStore;
  categories: CategoryActions;
  goals: GoalActions;
  settings: SettingsActions;
  eraseAllData(): Promise<void>;
  /** Loads the stored data and subscribes to the device. */
  start(): Unsubscribe;
}

export function createStores(services: Services): Stores {
  const database = createDatabase(services.storage, () => services.crypto.createUuid());
  const journal = createJournalStore(services, database);
  const dependencies = { services, database, journal };
  const time = createTimeStore(services);
  const drafts = createDraftStore();
  const library = createLibraryStores(dependencies);
  const lock = createLockStore(dependencies);
  const reminders = createReminderStore(dependencies);
  const dataOwners = { ...dependencies, drafts, library, lock, reminders };
  const backupExport = createExportStore(dependencies);
  const backupImport = createImportStore(dataOwners);

  function eraseData(): Promise<void> {
    backupExport.resolveExport(false);
    backupImport.clearPickedFile();
    return eraseAllData(dataOwners);
  }

  function start(): Unsubscribe {
    const unsubscribe = combineSubscriptions(time.start(), lock.start(), reminders.start(), library.start());
    void journal.load();
    // A file that could not be removed stays in the app's private cache until the next launch.
    services.files.clearCache().catch(() => undefined);
    return unsubscribe;
  }

  return {
    services,
    journal,
    time,
    drafts,
    library,
    lock,
    reminders,
    backupExport,
    backupImport,
    categories: createCategoryActions(journal),
    goals: createGoalActions(journal),
    settings: createSettingsActions(journal),
    eraseAllData: eraseData,
    start,
  };
}
