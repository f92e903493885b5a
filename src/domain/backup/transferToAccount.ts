import { replaceSchemeIds } from '../editing/schemeReferences';
import type { BackupRecords } from './backupRecords';

/** The positions of a UUID's hyphens, version digit and variant digit. */
const FIXED_UUID_INDEXES = [8, 13, 14, 18, 19, 23];

/**
 * Returns the UUID that `id` has in the account `userId`: the digit-wise sum of
 * the two. It is the same at every restore, and differs between accounts.
 */
function deriveId(id: string, userId: string): string {
  return [...id]
    .map((digit, index) =>
      FIXED_UUID_INDEXES.includes(index)
        ? digit
        : (
            (parseInt(digit, 16) + parseInt(userId.charAt(index), 16)) %
            16
          ).toString(16),
    )
    .join('');
}

interface TransferOptions {
  userId: string;
  /** Combinations and schemes on the phone, which keep their id and owner. */
  localIds: Set<string>;
  createId: () => string;
}

/**
 * Gives the account `userId` its own copy of each combination and scheme that
 * is not its own. An unowned record gets a new id too, because it may have
 * joined another account since the backup was made.
 */
export function transferToAccount(
  records: BackupRecords,
  { userId, localIds, createId }: TransferOptions,
): BackupRecords {
  const newIds = new Map(
    [...records.combinations, ...records.schemes]
      .filter(({ id, ownerId }) => ownerId !== userId && !localIds.has(id))
      .map(({ id }) => [id, deriveId(id, userId)]),
  );
  const mapId = (id: string) => newIds.get(id) ?? id;
  const renewId = <T>(child: T) => ({ ...child, id: createId() });

  return {
    ...records,
    combinations: records.combinations.map(original => {
      const record = replaceSchemeIds(original, mapId);
      return newIds.has(record.id)
        ? {
            ...record,
            id: mapId(record.id),
            ownerId: userId,
            variations: record.variations.map(renewId),
            steps: record.steps.map(renewId),
          }
        : record;
    }),
    schemes: records.schemes.map(scheme =>
      newIds.has(scheme.id)
        ? { ...scheme, id: mapId(scheme.id), ownerId: userId }
        : scheme,
    ),
    logEntries: records.logEntries.map(entry => ({
      ...entry,
      combinationId: mapId(entry.combinationId),
    })),
  };
}
