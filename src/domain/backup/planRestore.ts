import type { BackupRecords, RecordKind } from './backupRecords';

/**
 * How a backup's record relates to the phone's: absent there, a later version,
 * deleted there, the same version, or an earlier version.
 */
export const RESTORE_STATUSES = [
  'new',
  'newer',
  'deleted',
  'unchanged',
  'older',
] as const;

type RestoreStatus = (typeof RESTORE_STATUSES)[number];

export interface RestorePlan {
  counts: Record<RecordKind, Record<RestoreStatus, number>>;
  /** The backup's records with the status `new`, `newer` or `deleted`. */
  changes: BackupRecords;
}

interface Version {
  id: string;
  updatedAt: string;
  deleted?: boolean;
}

function compareVersions(backup: Version, local?: Version): RestoreStatus {
  if (!local) {
    return 'new';
  }
  if (local.deleted) {
    return 'deleted';
  }
  const leadMs = Date.parse(backup.updatedAt) - Date.parse(local.updatedAt);
  if (leadMs === 0) {
    return 'unchanged';
  }
  return leadMs > 0 ? 'newer' : 'older';
}

function planRecords<T>(
  backupRecords: T[],
  localRecords: T[],
  getVersion: (record: T) => Version,
) {
  const indexRecords = (records: T[]) =>
    new Map(records.map(record => [getVersion(record).id, record]));
  const localById = indexRecords(localRecords);
  const counts = { new: 0, newer: 0, deleted: 0, unchanged: 0, older: 0 };
  const changes: T[] = [];
  for (const [id, record] of indexRecords(backupRecords)) {
    const local = localById.get(id);
    const status = compareVersions(
      getVersion(record),
      local && getVersion(local),
    );
    counts[status] += 1;
    if (status !== 'unchanged' && status !== 'older') {
      changes.push(record);
    }
  }
  return { counts, changes };
}

/** `local` includes the phone's deleted records. A restore deletes nothing. */
export function planRestore(
  backup: BackupRecords,
  local: BackupRecords,
): RestorePlan {
  const planVersioned = <T extends Version>(records: T[], localRecords: T[]) =>
    planRecords(records, localRecords, record => record);
  const combinations = planVersioned(backup.combinations, local.combinations);
  const schemes = planVersioned(backup.schemes, local.schemes);
  const logEntries = planVersioned(backup.logEntries, local.logEntries);
  const batches = planVersioned(backup.batches, local.batches);
  const saved = planRecords(
    backup.saved,
    local.saved,
    item => item.combination,
  );
  return {
    counts: {
      combinations: combinations.counts,
      schemes: schemes.counts,
      saved: saved.counts,
      logEntries: logEntries.counts,
      batches: batches.counts,
    },
    changes: {
      combinations: combinations.changes,
      schemes: schemes.changes,
      saved: saved.changes,
      logEntries: logEntries.changes,
      batches: batches.changes,
    },
  };
}
