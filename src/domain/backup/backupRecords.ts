import type { AgitationScheme } from '../agitationScheme';
import type { Batch } from '../chemistry/batch';
import type { Combination } from '../combination';
import { listSchemeIds } from '../editing/schemeReferences';
import type { LogEntry } from '../log/logEntry';

/** The records that a backup holds, which are also those that a phone holds. */
export interface BackupRecords {
  combinations: Combination[];
  schemes: AgitationScheme[];
  saved: {
    combination: Combination;
    schemes: AgitationScheme[];
    savedAt: string;
  }[];
  logEntries: LogEntry[];
  batches: Batch[];
}

export const RECORD_KINDS = [
  'combinations',
  'schemes',
  'saved',
  'logEntries',
  'batches',
] as const satisfies (keyof BackupRecords)[];

export type RecordKind = (typeof RECORD_KINDS)[number];

/** Leaves out deleted records, except the schemes that are still referenced. */
export function omitDeletedRecords(records: BackupRecords): BackupRecords {
  const combinations = records.combinations.filter(record => !record.deleted);
  const referencedIds = new Set(combinations.flatMap(listSchemeIds));
  return {
    ...records,
    combinations,
    schemes: records.schemes
      .filter(scheme => !scheme.deleted || referencedIds.has(scheme.id))
      .map(scheme => ({ ...scheme, deleted: false })),
    logEntries: records.logEntries.filter(entry => !entry.deleted),
  };
}
