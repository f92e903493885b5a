import type { AgitationScheme } from '../../domain/agitationScheme';
import type { BackupRecords } from '../../domain/backup/backupRecords';
import { BackupSizeError } from '../../domain/backup/fileError';
import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_MEGABYTES,
} from '../../domain/backup/fileLimits';
import type { Combination } from '../../domain/combination';
import { findRecord } from '../../domain/recordTable';
import type { KeyValueStorage } from '../../services/device/types';
import {
  type Backup,
  serializeBackup,
} from '../../services/storage/backupFile';
import { buildBatchEntry } from '../../services/storage/batchRecord';
import { UNREADABLE_PREFIX } from '../../services/storage/database';
import { logEntryRecord } from '../../services/storage/logRecords';
import { preferencesRecord } from '../../services/storage/preferencesRecord';
import {
  buildEntry,
  type StorageEntry,
} from '../../services/storage/recordType';
import { savedCombinationRecord } from '../../services/storage/savedCombinationRecord';
import {
  computeUpdatedAt,
  pickServerFields,
  UNPUBLISHED_FIELDS,
} from '../../services/sync/recordVersions';
import { batchesStored } from '../slices/batchesSlice';
import { savedCombinationsStored } from '../slices/librarySlice';
import { logEntriesStored } from '../slices/logSlice';
import { preferencesChanged } from '../slices/preferencesSlice';
import { commitChanges } from '../sync/commitChanges';
import { createRecordEntries } from '../sync/ownership';
import { syncRequested } from '../sync/syncActions';
import type { AppThunk, RootState } from '../types';
import { selectExportedRecords, selectRestorePlan } from './backupSelectors';

async function readUnreadableValues(
  storage: KeyValueStorage,
): Promise<Backup['unreadable']> {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(UNREADABLE_PREFIX),
  );
  return Object.fromEntries(
    Object.entries(await storage.getMany(keys)).map(([key, value]) => [
      key.slice(UNREADABLE_PREFIX.length),
      value ?? '',
    ]),
  );
}

/**
 * Resolves to the text of a backup file, or rejects with a `BackupSizeError`.
 * The log must be loaded.
 */
export function createBackup(): AppThunk<Promise<string>> {
  return async (_dispatch, getState, { services }) => {
    const text = serializeBackup({
      exportedAt: new Date(services.clock.getNowMs()).toISOString(),
      unreadable: await readUnreadableValues(services.storage),
      preferences: getState().preferences,
      ...selectExportedRecords(getState()),
    });
    const byteCount = new TextEncoder().encode(text).length;
    if (byteCount > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new BackupSizeError(MAX_BACKUP_MEGABYTES);
    }
    return text;
  };
}

/**
 * A record keeps the backup's `updatedAt`, so that it loses against a later
 * edit on the server. Only a record that replaces a deletion gets a new one.
 */
function buildPersonalChanges(
  { personal }: RootState,
  records: BackupRecords,
  nowMs: number,
) {
  function buildVersion<T extends Combination | AgitationScheme>(
    record: T,
    stored: T | undefined,
  ) {
    return {
      ownerId: (stored ?? record).ownerId,
      updatedAt: stored?.deleted
        ? computeUpdatedAt(stored, nowMs)
        : record.updatedAt,
    };
  }
  const combinations = records.combinations.map(record => {
    const stored = findRecord(personal.combinations, record.id);
    return {
      ...record,
      source: 'mine' as const,
      ...(stored ? pickServerFields(stored) : UNPUBLISHED_FIELDS),
      ...buildVersion(record, stored),
    };
  });
  const schemes = records.schemes.map(record => ({
    ...record,
    ...buildVersion(record, personal.schemes[record.id]),
  }));
  const queuedEntries = createRecordEntries({ combinations, schemes });
  return { combinations, schemes, queuedEntries };
}

function buildLocalEntries(records: BackupRecords): StorageEntry[] {
  return [
    ...records.saved.map(item =>
      buildEntry(savedCombinationRecord, item, item.combination.id),
    ),
    ...records.logEntries.map(entry =>
      buildEntry(logEntryRecord, entry, entry.id),
    ),
    ...records.batches.map(buildBatchEntry),
  ];
}

/**
 * Applies the restore plan of `backup` in one write, and its preferences unless
 * they are null. The log must be loaded. Rejects, with the state unchanged,
 * when the write fails.
 */
export function restoreBackup(backup: Backup): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { preferences } = backup;
    const localUnreadable = await readUnreadableValues(services.storage);
    const unreadableEntries = Object.entries(backup.unreadable)
      .filter(([key]) => !Object.hasOwn(localUnreadable, key))
      .map(([key, value]) => ({ key: UNREADABLE_PREFIX + key, value }));

    let { changes } = selectRestorePlan(getState(), backup);
    await dispatch(
      commitChanges(state => {
        // A sync may have committed records while this commit was waiting.
        changes = selectRestorePlan(state, backup).changes;
        const nowMs = services.clock.getNowMs() + state.sync.clockOffsetMs;
        return {
          ...buildPersonalChanges(state, changes, nowMs),
          extraEntries: [
            ...buildLocalEntries(changes),
            ...unreadableEntries,
            ...(preferences
              ? [buildEntry(preferencesRecord, preferences)]
              : []),
          ],
        };
      }),
    );
    dispatch(savedCombinationsStored(changes.saved));
    dispatch(logEntriesStored(changes.logEntries));
    dispatch(batchesStored(changes.batches));
    if (preferences) {
      dispatch(preferencesChanged(preferences));
    }
    dispatch(syncRequested());
  };
}
