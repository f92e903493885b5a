const BUCKET_COUNT = 64;

/**
 * Records by id, divided into buckets. An immutable update copies one bucket
 * instead of every key, so its cost hardly depends on the number of records.
 */
export type RecordTable<T> = Record<number, Record<string, T>>;

function getBucketIndex(id: string): number {
  let hash = 0;
  for (let index = 0; index < Math.min(id.length, 4); index++) {
    hash = hash * 31 + id.charCodeAt(index);
  }
  return hash % BUCKET_COUNT;
}

export function findRecord<T>(
  table: RecordTable<T>,
  id: string,
): T | undefined {
  return table[getBucketIndex(id)]?.[id];
}

/** The order is unspecified. */
export function listRecords<T>(table: RecordTable<T>): T[] {
  return Object.values(table).flatMap(bucket => Object.values(bucket));
}

/** Mutates `table`, so in a reducer it must be a draft. */
export function putRecord<T extends { id: string }>(
  table: RecordTable<T>,
  record: T,
): void {
  const bucket = (table[getBucketIndex(record.id)] ??= {});
  bucket[record.id] = record;
}
