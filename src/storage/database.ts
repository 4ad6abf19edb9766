import * as v from 'valibot';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { readJson } from './readJson';
import { createTaskQueue } from './taskQueue';

const SCHEMA_VERSION = 1;
export const MANIFEST_KEY = 'pinkas:manifest';

const DATA_KEY_PREFIX = 'pinkas:data:';
const FIRST_GENERATION = 'first';

const manifestSchema = v.object({ schemaVersion: v.number(), generation: v.optional(v.string()) });

export type OpenStatus = 'ready' | 'unreadable' | 'newerSchema';
export type NamedValue = readonly [name: string, text: string];

/**
 * Named text values in one generation of storage keys. The manifest points to the current generation, so one write
 * replaces every value atomically. Writes run one at a time.
 */
export interface Database {
  open(): Promise<OpenStatus>;
  listNames(): Promise<string[]>;
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  remove(names: readonly string[]): Promise<void>;
  /** Makes `values` the only values. On failure the previous values remain. */
  replaceAll(values: Iterable<NamedValue>): Promise<void>;
  /** Deletes the keys of replaced and unfinished generations. */
  removeStaleGenerations(): Promise<void>;
}

function getKeyPrefix(generation: string): string {
  return `${DATA_KEY_PREFIX}${generation}:`;
}

export function createDatabase(storage: KeyValueStorage, createId: () => string): Database {
  const enqueue = createTaskQueue();
  let generation = FIRST_GENERATION;
  let isWritable = false;
  let isManifestStored = false;

  async function listKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function writeManifest(nextGeneration: string): Promise<void> {
    // A rejected write can still take effect: iOS keeps the value in memory and stores it with the next change.
    isManifestStored = false;
    await storage.setItem(MANIFEST_KEY, JSON.stringify({ schemaVersion: SCHEMA_VERSION, generation: nextGeneration }));
    generation = nextGeneration;
    isManifestStored = true;
    isWritable = true;
  }

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      if (!isWritable) throw new Error('database is not writable: open() has not returned "ready"');
      if (!isManifestStored) await writeManifest(generation);
      await write();
    });
  }

  async function open(): Promise<OpenStatus> {
    isWritable = false;
    const manifest = await readJson(() => storage.getItem(MANIFEST_KEY), manifestSchema);
    if (manifest.status === 'valid' && manifest.value.schemaVersion > SCHEMA_VERSION) return 'newerSchema';
    if (manifest.status === 'valid' && manifest.value.generation !== undefined) {
      generation = manifest.value.generation;
      isManifestStored = isWritable = true;
      return 'ready';
    }
    const [dataKey] = await listKeys(DATA_KEY_PREFIX);
    if (manifest.status === 'missing' && dataKey === undefined) {
      isWritable = true;
      return 'ready';
    }
    // Without a usable manifest, the generation that exists is still offered for export.
    generation = dataKey?.slice(DATA_KEY_PREFIX.length).split(':')[0] ?? generation;
    return 'unreadable';
  }

  async function writeGeneration(nextGeneration: string, values: Iterable<NamedValue>): Promise<void> {
    const prefix = getKeyPrefix(nextGeneration);
    try {
      for (const [name, text] of values) await storage.setItem(prefix + name, text);
    } catch (error) {
      // Without a usable manifest, `open` could offer this partial generation in place of the user's data.
      await storage.removeItems(await listKeys(prefix));
      throw error;
    }
  }

  async function replaceAll(values: Iterable<NamedValue>): Promise<void> {
    // Data keys without a manifest read as damage, so an interrupted first import must leave one.
    if (isWritable && !isManifestStored) await writeManifest(generation);
    const nextGeneration = createId();
    await writeGeneration(nextGeneration, values);
    await writeManifest(nextGeneration);
  }

  async function removeStaleGenerations(): Promise<void> {
    if (!isWritable) return;
    const staleKeys = (await listKeys(DATA_KEY_PREFIX)).filter((key) => !key.startsWith(getKeyPrefix(generation)));
    if (staleKeys.length === 0) return;
    if (!isManifestStored) await writeManifest(generation);
    await storage.removeItems(staleKeys);
  }

  return {
    open: () => enqueue(open),
    listNames: async () => {
      const prefix = getKeyPrefix(generation);
      return (await listKeys(prefix)).map((key) => key.slice(prefix.length));
    },
    read: (name) => storage.getItem(getKeyPrefix(generation) + name),
    write: (name, text) => enqueueWrite(() => storage.setItem(getKeyPrefix(generation) + name, text)),
    remove: (names) => enqueueWrite(() => storage.removeItems(names.map((name) => getKeyPrefix(generation) + name))),
    replaceAll: (values) => enqueue(() => replaceAll(values)),
    removeStaleGenerations: () => enqueue(removeStaleGenerations),
  };
}
