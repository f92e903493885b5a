import { z } from 'zod';
import type { CatalogueReference } from '../../domain/catalogue';
import {
  catalogueReferenceSchema,
  publishedCombinationSchema,
} from '../../domain/catalogueSchemas';
import type { Combination } from '../../domain/combination';
import type { DeviceServices } from '../device/types';
import { yieldToEventLoop } from '../yieldToEventLoop';
import {
  buildEntry,
  buildKey,
  decodeValue,
  type RecordType,
  type StorageEntry,
} from './recordType';

/** Keeps each chunk under 500 KB at ten times the bundled catalogue's size. */
const CHUNK_COUNT = 64;
const CHUNK_INDEXES = Array.from({ length: CHUNK_COUNT }, (_, index) => index);

export interface Catalogue {
  recordsById: Record<string, Combination>;
  reference: CatalogueReference;
  /** The `since` of the next sync; null until a sync is cached. */
  cursor: string | null;
}

const manifestRecord: RecordType<{
  appVersion: string;
  cursor: string | null;
  reference: CatalogueReference;
}> = {
  name: 'catalogue/manifest',
  schema: z.object({
    appVersion: z.string(),
    cursor: z.string().nullable(),
    reference: catalogueReferenceSchema,
  }),
};

const chunkRecord: RecordType<Combination[]> = {
  name: 'catalogue/chunk',
  schema: z.array(publishedCombinationSchema),
};

/** A record never moves between chunks, so a change rewrites only its own. */
function getChunkIndex(id: string): number {
  return parseInt(id.slice(0, 2), 16) % CHUNK_COUNT;
}

/** Without `changedIds`, returns the entries of the whole cache. */
export function buildCatalogueEntries(
  { recordsById, reference, cursor }: Catalogue,
  appVersion: string,
  changedIds?: string[],
): StorageEntry[] {
  const chunks = new Map<number, Combination[]>(
    (changedIds?.map(getChunkIndex) ?? CHUNK_INDEXES).map(index => [index, []]),
  );
  for (const record of Object.values(recordsById)) {
    chunks.get(getChunkIndex(record.id))?.push(record);
  }
  return [
    buildEntry(manifestRecord, { appVersion, cursor, reference }),
    ...Array.from(chunks, ([index, records]) =>
      buildEntry(chunkRecord, records, String(index)),
    ),
  ];
}

/**
 * Resolves to null when the cache is absent or unreadable. It bypasses
 * `Database`, which would report a disposable cache as lost user data.
 */
export async function readCatalogueCache(
  { storage, clock }: Pick<DeviceServices, 'storage' | 'clock'>,
  appVersion: string,
): Promise<Catalogue | null> {
  async function readValue<T>(type: RecordType<T>, id?: string): Promise<T> {
    const key = buildKey(type, id);
    const values = await storage.getMany([key]);
    return decodeValue(type, values[key] ?? '');
  }

  try {
    const manifest = await readValue(manifestRecord);
    const recordsById: Catalogue['recordsById'] = {};
    for (const index of CHUNK_INDEXES) {
      await yieldToEventLoop(clock);
      for (const record of await readValue(chunkRecord, String(index))) {
        recordsById[record.id] = record;
      }
    }
    return {
      recordsById,
      reference: manifest.reference,
      // Another version may have dropped fields, so the next sync is complete.
      cursor: manifest.appVersion === appVersion ? manifest.cursor : null,
    };
  } catch {
    return null;
  }
}
