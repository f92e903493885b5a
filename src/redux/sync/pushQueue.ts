import { findRecord } from '../../domain/recordTable';
import { ApiError } from '../../services/api/apiError';
import type { ApiSchemas } from '../../services/api/types';
import {
  buildQueueKey,
  isQueued,
  listUserEntries,
  type QueueEntry,
  type Rejection,
} from '../../services/sync/queueEntry';
import type { PersonalRecords } from '../slices/personalSlice';
import type { AppThunk, RootState } from '../types';
import { commitChanges } from './commitChanges';
import { mergeRemoteRecords } from './mergeRemoteRecords';
import { ratingConfirmed, runCounted, shareConfirmed } from './syncActions';
import type { SyncContext } from './syncContext';

/** These concern the session or the server, so the next entry would fail too. */
const SYNC_ENDING_CODES: ApiSchemas['ErrorCode'][] = [
  'unauthorized',
  'account_deleted',
  'rate_limited',
  'unavailable',
];

/** Returns the rejection of one entry, or null when `error` ends the sync. */
function findRejection(error: unknown): Rejection | null {
  return error instanceof ApiError &&
    error.code !== undefined &&
    !SYNC_ENDING_CODES.includes(error.code)
    ? { code: error.code, fields: error.fields }
    : null;
}

/** A record is not shared before the server has its latest version. */
function isWaitingForRecord(
  { sync }: RootState,
  { userId, operation }: QueueEntry,
): boolean {
  return (
    operation.kind === 'share' &&
    operation.isShared &&
    buildQueueKey(userId, 'combination', operation.recordId) in sync.queue
  );
}

/** False for a rejection that leaves the user nothing to correct. */
function isReportable(
  { personal }: RootState,
  { operation }: QueueEntry,
  { code }: Rejection,
): boolean {
  const record =
    operation.kind === 'scheme'
      ? personal.schemes[operation.recordId]
      : findRecord(personal.combinations, operation.recordId);
  return code === 'internal' || (operation.kind !== 'use' && !record?.deleted);
}

/** Resolves to the records in the response. An unreadable record sends nothing. */
function sendEntry(
  { syncApi }: SyncContext,
  { operation, mutationId }: QueueEntry,
  personal: RootState['personal'],
): AppThunk<Promise<PersonalRecords>> {
  return async dispatch => {
    const { recordId } = operation;
    switch (operation.kind) {
      case 'scheme': {
        const scheme = personal.schemes[recordId];
        return {
          schemes: scheme && [await syncApi.pushScheme(scheme, mutationId)],
        };
      }
      case 'combination': {
        const combination = findRecord(personal.combinations, recordId);
        return {
          combinations: combination && [
            await syncApi.pushCombination(combination, mutationId),
          ],
        };
      }
      case 'share': {
        const { isShared } = operation;
        const combination = await syncApi.setShared(recordId, isShared);
        dispatch(shareConfirmed({ combinationId: recordId, isShared }));
        return { combinations: [combination] };
      }
      case 'rating': {
        const rating = await syncApi.rateCombination(recordId, operation.stars);
        dispatch(ratingConfirmed({ combinationId: recordId, ...rating }));
        return {};
      }
      case 'use': {
        const uses = await syncApi.recordUse(recordId, operation.sessionId);
        dispatch(runCounted({ combinationId: recordId, ...uses }));
        return {};
      }
    }
  };
}

function acknowledgeEntry(
  { user, signal }: SyncContext,
  entry: QueueEntry,
  remote: PersonalRecords,
): AppThunk<Promise<void>> {
  return commitChanges(state => {
    const changes = mergeRemoteRecords(
      state,
      user.id,
      remote,
      entry.mutationId,
    );
    const { removedEntries } = changes;
    return isQueued(state.sync.queue, entry)
      ? { ...changes, removedEntries: [...removedEntries, entry] }
      : changes;
  }, signal);
}

function rejectEntry(
  { signal }: SyncContext,
  entry: QueueEntry,
  rejection: Rejection,
): AppThunk<Promise<void>> {
  return commitChanges(state => {
    if (!isQueued(state.sync.queue, entry)) {
      return {};
    }
    return isReportable(state, entry, rejection)
      ? { queuedEntries: [{ ...entry, rejection }] }
      : { removedEntries: [entry] };
  }, signal);
}

/**
 * Sends the user's entries as they are now, rejected ones included. Resolves
 * to this pass's rejections, and rejects on a failure that ends the sync.
 */
export function pushQueue(
  context: SyncContext,
): AppThunk<Promise<Rejection[]>> {
  return async (dispatch, getState) => {
    // One snapshot keeps each record with its mutation id and its schemes.
    const { personal, sync } = getState();
    const rejections: Rejection[] = [];
    for (const entry of listUserEntries(sync.queue, context.user.id)) {
      if (isWaitingForRecord(getState(), entry)) {
        continue;
      }
      try {
        const remote = await dispatch(sendEntry(context, entry, personal));
        await dispatch(acknowledgeEntry(context, entry, remote));
      } catch (error) {
        const rejection = findRejection(error);
        if (!rejection) {
          throw error;
        }
        rejections.push(rejection);
        await dispatch(rejectEntry(context, entry, rejection));
      }
    }
    return rejections;
  };
}
