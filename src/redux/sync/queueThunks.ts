import type { Combination } from '../../domain/combination';
import { formatCombinationTitle } from '../../domain/combinationLabels';
import { findRecord } from '../../domain/recordTable';
import { ApiError } from '../../services/api/apiError';
import {
  createQueueEntry,
  isQueued,
  type Operation,
  type QueueEntry,
} from '../../services/sync/queueEntry';
import { selectUserId } from '../slices/accountSlice';
import type { AppThunk } from '../types';
import { commitChanges } from './commitChanges';
import { syncRequested } from './syncActions';

/** Resolves once `operation` is stored; it is sent when the server is reachable. */
function enqueueOperation(operation: Operation): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId === undefined) {
      throw new ApiError('refused', { code: 'unauthorized' });
    }
    const entry = createQueueEntry(userId, operation);
    await dispatch(commitChanges(() => ({ queuedEntries: [entry] })));
    dispatch(syncRequested());
  };
}

/**
 * Queues a share or unshare. The record's `shared` changes once the server
 * confirms it. Rejects for a record of another account on this phone.
 */
export function setCombinationShared(
  combinationId: string,
  isShared: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const ownerId = findRecord(
      getState().personal.combinations,
      combinationId,
    )?.ownerId;
    if (ownerId !== null && ownerId !== selectUserId(getState())) {
      throw new ApiError('refused', { code: 'forbidden' });
    }
    await dispatch(
      enqueueOperation({ kind: 'share', recordId: combinationId, isShared }),
    );
  };
}

/** Queues a rating, replacing a pending one of the same record. */
export function rateCombination(
  combination: Combination,
  stars: number,
): AppThunk<Promise<void>> {
  return enqueueOperation({
    kind: 'rating',
    recordId: combination.id,
    stars,
    title: formatCombinationTitle(combination),
  });
}

export function countFinishedRun(
  combinationId: string,
  sessionId: string,
): AppThunk<Promise<void>> {
  return enqueueOperation({ kind: 'use', recordId: combinationId, sessionId });
}

/** Gives up a rejected share or rating, unless a later one has replaced it. */
export function discardEntry(entry: QueueEntry): AppThunk<Promise<void>> {
  return commitChanges(({ sync }) =>
    isQueued(sync.queue, entry) ? { removedEntries: [entry] } : {},
  );
}
