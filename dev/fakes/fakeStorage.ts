import { BYTES_PER_MEGABYTE, countUtf8Bytes } from '../../src/domain/bytes';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { SecureStorage } from '../../src/services/secureStorage';

const ANDROID_MAX_VALUE_BYTES = 2 * BYTES_PER_MEGABYTE;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItems: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Rejects a value that Android would store but could not read back. */
export function enforceAndroidValueLimit(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    setItem: async (key, value) => {
      const mayExceedLimit = value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > ANDROID_MAX_VALUE_BYTES;
      if (mayExceedLimit && countUtf8Bytes(value) > ANDROID_MAX_VALUE_BYTES) {
        throw new Error(`value of ${key} must be at most ${ANDROID_MAX_VALUE_BYTES} bytes`);
      }
      await storage.setItem(key, value);
    },
  };
}

export function toSecureStorage({ getItem, setItem, removeItems }: KeyValueStorage): SecureStorage {
  return { getItem, setItem, removeItem: (key) => removeItems([key]) };
}
