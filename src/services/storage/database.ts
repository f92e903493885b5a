import type { KeyValueStorage } from '../device/types';
import { createTaskQueue } from '../taskQueue';
import {
  buildKey,
  decodeValue,
  type RecordType,
  type StorageEntry,
} from './recordType';

/** Holds a copy of each unreadable value, out of reach of later writes. */
export const UNREADABLE_PREFIX = 'unreadable/';

interface DatabaseObserver {
  onUnreadable(key: string): void;
}

export interface Database {
  /** Resolves to null when the value is absent or unreadable. */
  readDocument<T>(type: RecordType<T>, id?: string): Promise<T | null>;
  /** Reads the members `ids`, or else all. Leaves out unreadable members. */
  readCollection<T>(type: RecordType<T>, ids?: string[]): Promise<T[]>;
  /** Writes all entries or none. */
  write(entries: StorageEntry[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Removes every stored value, after the writes and tasks called earlier. */
  clear(): Promise<void>;
  /** Runs `task` after every earlier task, for a read-modify-write. Not reentrant. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

/**
 * Versioned, validated access to `storage`. Writes and removals take effect in
 * call order. A failure of `storage` rejects; it never reads as empty.
 */
export function createDatabase(
  storage: KeyValueStorage,
  observer?: DatabaseObserver,
): Database {
  const enqueueMutation = createTaskQueue();
  const runExclusive = createTaskQueue();

  function write(entries: StorageEntry[]): Promise<void> {
    const values = Object.fromEntries(
      entries.map(entry => [entry.key, entry.value]),
    );
    return enqueueMutation(() => storage.setMany(values));
  }

  async function readKeys<T>(type: RecordType<T>, keys: string[]) {
    const records: T[] = [];
    for (const [key, value] of Object.entries(await storage.getMany(keys))) {
      if (value === null) {
        continue;
      }
      try {
        records.push(decodeValue(type, value));
      } catch {
        await write([{ key: UNREADABLE_PREFIX + key, value }]);
        observer?.onUnreadable(key);
      }
    }
    return records;
  }

  return {
    async readDocument(type, id) {
      const [document] = await readKeys(type, [buildKey(type, id)]);
      return document ?? null;
    },
    async readCollection(type, ids) {
      if (ids) {
        return readKeys(
          type,
          ids.map(id => buildKey(type, id)),
        );
      }
      const prefix = buildKey(type, '');
      const allKeys = await storage.getAllKeys();
      return readKeys(
        type,
        allKeys.filter(key => key.startsWith(prefix)),
      );
    },
    write,
    remove: keys => enqueueMutation(() => storage.removeMany(keys)),
    clear: () =>
      runExclusive(() =>
        enqueueMutation(async () =>
          storage.removeMany(await storage.getAllKeys()),
        ),
      ),
    runExclusive,
  };
}
