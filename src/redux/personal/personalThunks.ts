import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
import { findRecord, type RecordTable } from '../../domain/recordTable';
import {
  combinationRecord,
  schemeRecord,
} from '../../services/storage/personalRecords';
import {
  createQueueEntry,
  type QueueEntry,
} from '../../services/sync/queueEntry';
import {
  computeUpdatedAt,
  pickServerFields,
  UNPUBLISHED_FIELDS,
} from '../../services/sync/recordVersions';
import { selectUserId } from '../slices/accountSlice';
import {
  type PersonalRecords,
  personalRecordsStored,
} from '../slices/personalSlice';
import { commitChanges } from '../sync/commitChanges';
import { createRecordEntries } from '../sync/ownership';
import { syncRequested } from '../sync/syncActions';
import type { AppThunk } from '../types';

export function restorePersonalRecords(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const [combinations, schemes] = await Promise.all([
      database.readCollection(combinationRecord),
      database.readCollection(schemeRecord),
    ]);
    dispatch(personalRecordsStored({ combinations, schemes }));
  };
}

/** A deletion unshares on the server, so undoing it has to share again. */
function createReshareEntries(
  storedCombinations: RecordTable<Combination>,
  { combinations = [] }: PersonalRecords,
): QueueEntry[] {
  return combinations.flatMap(({ id, shared, deleted }) => {
    const stored = findRecord(storedCombinations, id);
    return shared && !deleted && stored?.deleted && stored.ownerId !== null
      ? createQueueEntry(stored.ownerId, {
          kind: 'share',
          recordId: id,
          isShared: true,
        })
      : [];
  });
}

/**
 * Creates, edits or soft-deletes personal records, and queues their upload in
 * the same write. It sets `updatedAt`, the owner and the server-owned fields,
 * whatever `records` holds. Rejects, with the state unchanged, when the write
 * fails.
 */
export function savePersonalRecords(
  records: PersonalRecords,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState()) ?? null;
    const nowMs = services.clock.getNowMs() + getState().sync.clockOffsetMs;
    const buildVersion = (stored?: Combination | AgitationScheme) => ({
      ownerId: stored?.ownerId ?? userId,
      updatedAt: computeUpdatedAt(stored, nowMs),
    });

    await dispatch(
      commitChanges(({ personal }) => {
        const combinations = (records.combinations ?? []).map(record => {
          const stored = findRecord(personal.combinations, record.id);
          return {
            ...record,
            ...(stored ? pickServerFields(stored) : UNPUBLISHED_FIELDS),
            ...buildVersion(stored),
          };
        });
        const schemes = (records.schemes ?? []).map(record => ({
          ...record,
          ...buildVersion(personal.schemes[record.id]),
        }));
        const queuedEntries = [
          ...createRecordEntries({ combinations, schemes }),
          ...createReshareEntries(personal.combinations, records),
        ];
        return { combinations, schemes, queuedEntries };
      }),
    );
    dispatch(syncRequested());
  };
}
