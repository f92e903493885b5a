import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types';

/** A read or delete binds every key, and SQLite before 3.32 binds at most 999. */
const MAX_BATCH_KEY_COUNT = 900;

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / MAX_BATCH_KEY_COUNT) },
    (_, index) =>
      keys.slice(
        index * MAX_BATCH_KEY_COUNT,
        (index + 1) * MAX_BATCH_KEY_COUNT,
      ),
  );
}

export function createStorage(databaseName: string): KeyValueStorage {
  const database = createAsyncStorage(databaseName);
  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const batches = await Promise.all(
        splitIntoBatches(keys).map(batch => database.getMany(batch)),
      );
      const values: Record<string, string | null> = Object.assign(
        {},
        ...batches,
      );
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    },
    // Never split: one call is one transaction.
    setMany: entries => database.setMany(entries),
    async removeMany(keys) {
      await Promise.all(
        splitIntoBatches(keys).map(batch => database.removeMany(batch)),
      );
    },
  };
}
