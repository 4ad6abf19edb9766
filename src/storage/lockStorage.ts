import * as v from 'valibot';
import { lockRecordSchema, type LockRecord } from '../domain/lock/lockRecord';
import type { Services } from '../services/services';
import { readJson, type ReadResult } from './readJson';

export const LOCK_MARKER_KEY = 'pinkas:lock';
export const LOCK_RECORD_KEY = 'pinkas.lock';

/**
 * The lock is on when a record and the marker both exist. Writing the marker last and removing it first makes either
 * change atomic. Both are outside `Database`, so an import does not replace them.
 */
export interface LockStorage {
  readMarker(): Promise<ReadResult<true>>;
  readRecord(): Promise<ReadResult<LockRecord>>;
  writeMarker(): Promise<void>;
  writeRecord(record: LockRecord): Promise<void>;
  /** Rejects, leaving the lock on, when the marker cannot be removed. */
  clear(): Promise<void>;
}

export function createLockStorage({ storage, secureStorage }: Services): LockStorage {
  return {
    readMarker: () => readJson(() => storage.getItem(LOCK_MARKER_KEY), v.literal(true)),
    readRecord: () => readJson(() => secureStorage.getItem(LOCK_RECORD_KEY), lockRecordSchema),
    writeMarker: () => storage.setItem(LOCK_MARKER_KEY, JSON.stringify(true)),
    writeRecord: (record) => secureStorage.setItem(LOCK_RECORD_KEY, JSON.stringify(record)),
    async clear() {
      await storage.removeItems([LOCK_MARKER_KEY]);
      // A record without the marker locks nothing, and the next launch tries to remove it again.
      await secureStorage.removeItem(LOCK_RECORD_KEY).catch(() => undefined);
    },
  };
}
