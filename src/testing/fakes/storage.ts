import type {
  KeyValueStorage,
  SecureStorage,
} from '../../services/device/types';

/** Wraps `storage` so that its reads or writes can be made to fail. */
export function addStorageFaults(storage: KeyValueStorage) {
  const faults = { failReads: false, failWrites: false };
  const rejectAccess = () =>
    Promise.reject(new Error('Storage is unavailable'));
  const faultyStorage: KeyValueStorage = {
    getAllKeys: () =>
      faults.failReads ? rejectAccess() : storage.getAllKeys(),
    getMany: keys =>
      faults.failReads ? rejectAccess() : storage.getMany(keys),
    setMany: entries =>
      faults.failWrites ? rejectAccess() : storage.setMany(entries),
    removeMany: keys =>
      faults.failWrites ? rejectAccess() : storage.removeMany(keys),
  };
  return { ...faultyStorage, faults };
}

export function createFakeStorage() {
  const values = new Map<string, string>();
  /** The entries of every successful `setMany`, oldest first. */
  const writes: Record<string, string>[] = [];
  const storage = addStorageFaults({
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries) {
      writes.push(entries);
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
  });
  return { ...storage, values, writes };
}

export function createFakeSecureStorage(): SecureStorage {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async removeToken() {
      storedToken = null;
    },
  };
}
