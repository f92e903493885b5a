import { z } from 'zod';
import type { BackupRecords } from '../../domain/backup/backupRecords';
import { FileError } from '../../domain/backup/fileError';
import type { Recipe } from '../../domain/community/recipeChanges';
import { combinationInputSchema } from '../../domain/editing/combinationInput';
import { schemeInputSchema } from '../../domain/editing/schemeInput';
import { type Preferences, preferencesSchema } from '../../domain/preferences';
import { batchRecord } from './batchRecord';
import { logEntryRecord } from './logRecords';
import { combinationRecord, schemeRecord } from './personalRecords';
import { migrateVersion1Preferences } from './preferencesRecord';
import type { RecordType } from './recordType';
import { savedCombinationRecord } from './savedCombinationRecord';

const FORMAT_NAME = 'wetside-backup';
const FORMAT_VERSION = 2;

export interface Backup extends BackupRecords {
  /** ISO 8601 in UTC. */
  exportedAt: string;
  /** Null when the file's preferences are damaged. */
  preferences: Preferences | null;
  /** Stored values that the phone could not read, by their original key. */
  unreadable: Record<string, string>;
}

export interface ParsedBackup extends Backup {
  /** Records of the file that are invalid, and were left out. */
  damagedCount: number;
}

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().min(1),
});

/** Records are validated one by one, so that a damaged one spares the others. */
const bodySchema = z.object({
  exportedAt: z.iso.datetime(),
  combinations: z.array(z.unknown()),
  schemes: z.array(z.unknown()),
  saved: z.array(z.unknown()),
  logEntries: z.array(z.unknown()),
  batches: z.array(z.unknown()),
  preferences: z.unknown().optional(),
  unreadable: z.record(z.string(), z.string()).catch({}),
});

const versionSchema = z.object({
  id: z.guid(),
  updatedAt: z.iso.datetime({ offset: true }),
});

/** Has no rule across fields. A record without steps runs the default steps. */
const combinationLimitsSchema = z.object({
  ...combinationInputSchema.shape,
  steps: combinationInputSchema.shape.steps.or(z.tuple([])),
});

function isSatisfied(schema: z.ZodType, value: unknown): boolean {
  return schema.safeParse(value).success;
}

function isRecipeWithinLimits({ combination, schemes }: Recipe): boolean {
  return (
    isSatisfied(combinationLimitsSchema, combination) &&
    schemes.every(scheme => isSatisfied(schemeInputSchema, scheme))
  );
}

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...backup,
  });
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new FileError('notBackup');
  }
}

/** Throws a `FileError` when `text` as a whole is not a known backup. */
export function parseBackup(text: string): ParsedBackup {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (header && header.version > FORMAT_VERSION) {
    throw new FileError('newerVersion');
  }
  const body = header && bodySchema.safeParse(json).data;
  if (!body) {
    throw new FileError('notBackup');
  }

  let damagedCount = 0;
  function parseRecords<T>(
    type: RecordType<T>,
    values: unknown[],
    isValid: (record: T) => boolean,
  ): T[] {
    const records = values
      .flatMap(value => type.schema.safeParse(value).data ?? [])
      .filter(isValid);
    damagedCount += values.length - records.length;
    return records;
  }
  const hasVersion = (record: unknown) => isSatisfied(versionSchema, record);

  // The editors' limits apply, because the server and the timer rely on them.
  const records: BackupRecords = {
    combinations: parseRecords(
      combinationRecord,
      body.combinations,
      record =>
        hasVersion(record) && isSatisfied(combinationLimitsSchema, record),
    ),
    schemes: parseRecords(
      schemeRecord,
      body.schemes,
      record => hasVersion(record) && isSatisfied(schemeInputSchema, record),
    ),
    saved: parseRecords(
      savedCombinationRecord,
      body.saved,
      item =>
        hasVersion(item.combination) &&
        isRecipeWithinLimits(item) &&
        (!item.update || isRecipeWithinLimits(item.update)),
    ),
    logEntries: parseRecords(logEntryRecord, body.logEntries, hasVersion),
    batches: parseRecords(batchRecord, body.batches, hasVersion),
  };
  const { data: preferences = null } = preferencesSchema.safeParse(
    header.version === 1
      ? migrateVersion1Preferences(body.preferences)
      : body.preferences,
  );
  return { ...body, ...records, preferences, damagedCount };
}
