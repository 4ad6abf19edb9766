import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ChangeContext } from '../domain/journal/changeContext';
import { createInitialJournal } from '../domain/journal/initialJournal';
import { chooseLanguage } from '../domain/language';
import { reconcileJournal } from '../domain/journal/reconcileJournal';
import { chooseRegion } from '../domain/calendar/region';
import type { Journal } from '../domain/journal/schema';
import type { Services } from '../services/services';
import { MANIFEST_KEY, type Database, type NamedValue } from '../storage/database';
import { listJournalValues, loadJournal, serializeJournal } from '../storage/journalStorage';
import { createTaskQueue } from '../storage/taskQueue';

export type JournalStatus = 'loading' | 'ready' | 'unreadable' | 'newerSchema';
export type JournalChange = (journal: Journal, context: ChangeContext) => Journal;

export interface JournalState {
  status: JournalStatus;
  /** Until `status` is `ready`, this holds initial values in place of whatever has not been read. */
  journal: Journal;
  /** The stored values that failed to read or validate. They are never written. */
  unreadableNames: string[];
  hasSaveFailed: boolean;
}

export interface JournalStore extends StoreApi<JournalState> {
  load(): Promise<void>;
  /** Applies `change` at once and saves in the background. Throws, changing nothing, when a rule rejects it. */
  update(change: JournalChange): void;
  /** Writes every unsaved change. A failure sets `hasSaveFailed` and does not reject. */
  save(): Promise<void>;
  /** Atomically replaces everything in the database with `journal` and `otherValues`. */
  replace(journal: Journal, otherValues?: readonly NamedValue[]): Promise<void>;
  /** Opens the readable part of a damaged journal. */
  acceptUnreadableValues(): void;
  createInitialJournal(): Journal;
}

export function createJournalStore(services: Services, database: Database): JournalStore {
  const enqueue = createTaskQueue();
  let storedValues = new Map<string, unknown>();

  function createContext(): ChangeContext {
    return { now: services.clock.now(), createId: () => services.crypto.createUuid() };
  }

  function createDeviceJournal(): Journal {
    const language = chooseLanguage(services.deviceLocale.getLanguageTags());
    return createInitialJournal(language, chooseRegion(services.clock.getTimeZone()), createContext());
  }

  const store = createStore<JournalState>(() => ({
    status: 'loading',
    journal: createDeviceJournal(),
    unreadableNames: [],
    hasSaveFailed: false,
  }));

  async function readState(): Promise<Partial<JournalState>> {
    const openStatus = await database.open();
    if (openStatus === 'newerSchema') return { status: openStatus };
    const loaded = await loadJournal(database, createDeviceJournal());
    storedValues = loaded.storedValues;
    const unreadableNames = openStatus === 'ready' ? loaded.unreadableNames : [MANIFEST_KEY, ...loaded.unreadableNames];
    if (unreadableNames.length > 0) return { status: 'unreadable', journal: loaded.journal, unreadableNames };
    return { status: 'ready', journal: reconcileJournal(loaded.journal, createContext()), unreadableNames };
  }

  async function writeChanges(): Promise<void> {
    const { status, journal, unreadableNames } = store.getState();
    if (status !== 'ready') return;
    for (const [name, value] of listJournalValues(journal)) {
      if (storedValues.get(name) === value) continue;
      if (unreadableNames.includes(name)) throw new Error(`${name} is unreadable and must not be overwritten`);
      await database.write(name, JSON.stringify(value));
      storedValues.set(name, value);
    }
  }

  async function load(): Promise<void> {
    const state = await enqueue(readState).catch((): Partial<JournalState> => ({
      status: 'unreadable',
      unreadableNames: [MANIFEST_KEY],
    }));
    store.setState(state);
    if (state.status === 'ready') await removeStaleGenerations();
  }

  async function save(): Promise<void> {
    const hasSaveFailed = await enqueue(writeChanges).then(
      () => false,
      () => true,
    );
    if (hasSaveFailed !== store.getState().hasSaveFailed) store.setState({ hasSaveFailed });
  }

  function update(change: JournalChange): void {
    const { status, journal } = store.getState();
    if (status !== 'ready') throw new Error(`journal status must be "ready" to update, received "${status}"`);
    const context = createContext();
    store.setState({ journal: reconcileJournal(change(journal, context), context) });
    void save();
  }

  /** Stale keys are unreachable, so a failure to delete them is not an error: the next launch tries again. */
  function removeStaleGenerations(): Promise<void> {
    return database.removeStaleGenerations().catch(() => undefined);
  }

  function replace(nextJournal: Journal, otherValues: readonly NamedValue[] = []): Promise<void> {
    return enqueue(async () => {
      const journal = reconcileJournal(nextJournal, createContext());
      await database.replaceAll([...serializeJournal(journal), ...otherValues]);
      storedValues = new Map(listJournalValues(journal));
      store.setState({ status: 'ready', journal, unreadableNames: [], hasSaveFailed: false });
    }).finally(removeStaleGenerations);
  }

  return {
    ...store,
    load,
    update,
    save,
    replace,
    acceptUnreadableValues: () => store.setState({ status: 'ready' }),
    createInitialJournal: createDeviceJournal,
  };
}
