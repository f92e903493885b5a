import { ApiError } from '../../services/api/apiError';
import {
  combinationRecord,
  schemeRecord,
} from '../../services/storage/personalRecords';
import {
  buildEntry,
  buildKey,
  type StorageEntry,
} from '../../services/storage/recordType';
import {
  checkpointRecord,
  queueEntryRecord,
} from '../../services/storage/syncRecords';
import { getEntryKey } from '../../services/sync/queueEntry';
import {
  type PersonalRecords,
  personalRecordsStored,
} from '../slices/personalSlice';
import { type SyncStateChanges, syncStateStored } from '../slices/syncSlice';
import type { AppThunk, RootState } from '../types';

interface Changes extends PersonalRecords, SyncStateChanges {
  /** Other stored values for the same batch. The caller puts them in the store. */
  extraEntries?: StorageEntry[];
}

function listStorageEntries({
  combinations = [],
  schemes = [],
  queuedEntries = [],
  checkpoints = [],
  extraEntries = [],
}: Changes) {
  return [
    ...extraEntries,
    ...combinations.map(record =>
      buildEntry(combinationRecord, record, record.id),
    ),
    ...schemes.map(record => buildEntry(schemeRecord, record, record.id)),
    ...queuedEntries.map(entry =>
      buildEntry(queueEntryRecord, entry, getEntryKey(entry)),
    ),
    ...checkpoints.map(checkpoint =>
      buildEntry(checkpointRecord, checkpoint, checkpoint.userId),
    ),
  ];
}

function listRemovedKeys({
  removedEntries = [],
  removedCheckpoints = [],
}: Changes) {
  return [
    ...removedEntries.map(entry =>
      buildKey(queueEntryRecord, getEntryKey(entry)),
    ),
    ...removedCheckpoints.map(({ userId }) =>
      buildKey(checkpointRecord, userId),
    ),
  ];
}

/**
 * The one writer of personal records, the queue and the checkpoints. Commits
 * run one at a time, so `buildChanges` sees every earlier commit. Rejects
 * without a change when `signal` is aborted.
 *
 * All writes are one batch. Removals follow it: an entry that outlives a crash
 * is only sent again, which its mutation id makes harmless.
 */
export function commitChanges(
  buildChanges: (state: RootState) => Changes,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { database }) =>
    database.runExclusive(async () => {
      if (signal?.aborted) {
        throw new ApiError('cancelled');
      }
      const changes = buildChanges(getState());
      const storageEntries = listStorageEntries(changes);
      const removedKeys = listRemovedKeys(changes);
      if (storageEntries.length > 0) {
        await database.write(storageEntries);
      }
      if (removedKeys.length > 0) {
        await database.remove(removedKeys);
      }
      const { combinations = [], schemes = [], ...syncState } = changes;
      if (combinations.length + schemes.length > 0) {
        dispatch(personalRecordsStored({ combinations, schemes }));
      }
      dispatch(syncStateStored(syncState));
    });
}
