import { createSelector } from '@reduxjs/toolkit';
import {
  buildQueueKey,
  listUserEntries,
  type QueueEntry,
} from '../../services/sync/queueEntry';
import { selectUserId } from '../slices/accountSlice';
import { selectIsConnected } from '../slices/appSlice';
import { selectPersonalCombinations } from '../slices/personalSlice';
import type { SyncFailure } from '../slices/syncSlice';
import type { RootState } from '../types';

/**
 * Returns the signed-in user's unsent change of one record, if any. The entry
 * has a `rejection` after the server refused it.
 */
export function selectPendingEntry(
  state: RootState,
  kind: 'combination' | 'share' | 'rating',
  combinationId: string,
): QueueEntry | undefined {
  const userId = selectUserId(state);
  return userId === undefined
    ? undefined
    : state.sync.queue[buildQueueKey(userId, kind, combinationId)];
}

/** Returns the `shared` value that waits for the server, unless it was refused. */
export function selectPendingShare(
  state: RootState,
  combinationId: string,
): boolean | undefined {
  const entry = selectPendingEntry(state, 'share', combinationId);
  return entry?.operation.kind === 'share' && !entry.rejection
    ? entry.operation.isShared
    : undefined;
}

/** Returns the stars that wait for the server, unless they were refused. */
export function selectPendingStars(
  state: RootState,
  combinationId: string,
): number | undefined {
  const entry = selectPendingEntry(state, 'rating', combinationId);
  return entry?.operation.kind === 'rating' && !entry.rejection
    ? entry.operation.stars
    : undefined;
}

/** The signed-in user's pending changes. A counted run is not the user's change. */
export const selectPendingChanges = createSelector(
  (state: RootState) => state.sync.queue,
  selectUserId,
  (queue, userId) =>
    userId === undefined
      ? []
      : listUserEntries(queue, userId).filter(
          entry => entry.operation.kind !== 'use',
        ),
);

export function selectLastSyncedAtMs(state: RootState): number | undefined {
  const userId = selectUserId(state);
  return userId === undefined
    ? undefined
    : state.sync.checkpoints[userId]?.lastSyncedAtMs;
}

export type SyncStatus =
  'offline' | 'syncing' | SyncFailure | 'incomplete' | 'upToDate';

export function selectSyncStatus(state: RootState): SyncStatus {
  if (!selectIsConnected(state)) {
    return 'offline';
  }
  if (state.sync.isSyncing) {
    return 'syncing';
  }
  const hasPendingChanges = selectPendingChanges(state).length > 0;
  return state.sync.failure ?? (hasPendingChanges ? 'incomplete' : 'upToDate');
}

/** Counts the combinations on this phone that only another account syncs. */
export function selectForeignCombinationCount(state: RootState): number {
  const userId = selectUserId(state);
  return selectPersonalCombinations(state).filter(
    ({ ownerId }) => ownerId !== null && ownerId !== userId,
  ).length;
}
