import { z } from 'zod';

/** Describes one kind of stored value. */
export interface RecordType<T> {
  /** The key of a document, or the key prefix of a collection. */
  name: string;
  schema: z.ZodType<T>;
  /** `migrations[n]` converts data of version n + 1 to version n + 2. */
  migrations?: ((data: unknown) => unknown)[];
}

export interface StorageEntry {
  key: string;
  value: string;
}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

function getCurrentVersion<T>(type: RecordType<T>): number {
  return (type.migrations?.length ?? 0) + 1;
}

/** Pass `id` for a member of a collection, and omit it for a document. */
export function buildKey<T>(type: RecordType<T>, id?: string): string {
  return id === undefined ? type.name : `${type.name}/${id}`;
}

export function buildEntry<T>(
  type: RecordType<T>,
  data: T,
  id?: string,
): StorageEntry {
  return {
    key: buildKey(type, id),
    value: JSON.stringify({ version: getCurrentVersion(type), data }),
  };
}

/** Migrates and validates a stored value. Throws when it is unreadable. */
export function decodeValue<T>(type: RecordType<T>, value: string): T {
  const { version, data } = envelopeSchema.parse(JSON.parse(value));
  const currentVersion = getCurrentVersion(type);
  if (version > currentVersion) {
    throw new RangeError(
      `${type.name} has version ${version}; the latest known is ${currentVersion}`,
    );
  }
  const pendingMigrations = (type.migrations ?? []).slice(version - 1);
  return type.schema.parse(
    pendingMigrations.reduce((result, migrate) => migrate(result), data),
  );
}
