import type { KeyValueStorage } from '../services/storage';

/** Wraps `storage` so that a test can make reads and writes fail, and see the writes. */
export function createFaultyStorage(storage: KeyValueStorage) {
  const faults = {
    /** Writes that succeed before all later ones fail, as when the app is killed. */
    remainingWriteCount: Infinity,
    /** Reads of keys that end with this text fail. */
    unreadableKeySuffix: undefined as string | undefined,
  };
  const writtenKeys: string[] = [];

  function checkWrite(keys: readonly string[]): void {
    if (faults.remainingWriteCount-- <= 0) throw new Error('simulated write failure');
    writtenKeys.push(...keys);
  }

  function checkRead(keys: readonly string[]): void {
    const suffix = faults.unreadableKeySuffix;
    if (suffix && keys.some((key) => key.endsWith(suffix))) {
      throw new Error('simulated read failure');
    }
  }

  const faultyStorage: KeyValueStorage = {
    getAllKeys: () => storage.getAllKeys(),
    async getItem(key) {
      checkRead([key]);
      return storage.getItem(key);
    },
    async multiGet(keys) {
      checkRead(keys);
      return storage.multiGet(keys);
    },
    async setItem(key, value) {
      checkWrite([key]);
      await storage.setItem(key, value);
    },
    async removeItem(key) {
      checkWrite([key]);
      await storage.removeItem(key);
    },
    async multiRemove(keys) {
      checkWrite(keys);
      await storage.multiRemove(keys);
    },
  };
  return { ...faultyStorage, faults, writtenKeys };
}
