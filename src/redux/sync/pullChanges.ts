import { hasErrorCode } from '../../services/api/apiError';
import { getEntryKey } from '../../services/sync/queueEntry';
import type { AppThunk } from '../types';
import { measureClockOffset } from './clockOffset';
import { commitChanges } from './commitChanges';
import { mergeRemoteRecords } from './mergeRemoteRecords';
import { createRecordEntries, listOwnedRecords } from './ownership';
import { syncRequested } from './syncActions';
import type { SyncContext } from './syncContext';

/** Stores one page together with its cursor. Resolves to `hasMore`. */
function pullPage({
  user,
  syncApi,
  signal,
}: SyncContext): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { clock } }) => {
    const checkpoint = getState().sync.checkpoints[user.id];
    const { items, schemes, nextCursor, hasMore } = await dispatch(
      measureClockOffset(() => syncApi.listChanges(checkpoint?.cursor)),
    );
    const nextCheckpoint = {
      userId: user.id,
      email: user.email,
      cursor: nextCursor,
      lastSyncedAtMs: hasMore ? checkpoint?.lastSyncedAtMs : clock.getNowMs(),
    };
    await dispatch(
      commitChanges(
        state => ({
          ...mergeRemoteRecords(state, user.id, {
            combinations: items,
            schemes,
          }),
          checkpoints: [nextCheckpoint],
        }),
        signal,
      ),
    );
    return hasMore;
  };
}

/**
 * The server refuses a cursor after it was restored from a backup. It may then
 * lack records, so all of them are offered again before a full pull.
 */
function resetCursor({ user, signal }: SyncContext): AppThunk<Promise<void>> {
  return commitChanges(
    state => ({
      queuedEntries: createRecordEntries(
        listOwnedRecords(state, user.id),
      ).filter(entry => !state.sync.queue[getEntryKey(entry)]),
      checkpoints: [{ userId: user.id, email: user.email }],
    }),
    signal,
  );
}

export function pullChanges(context: SyncContext): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      let hasMore = true;
      while (hasMore) {
        hasMore = await dispatch(pullPage(context));
      }
    } catch (error) {
      const cursor = getState().sync.checkpoints[context.user.id]?.cursor;
      if (cursor === undefined || !hasErrorCode(error, 'invalid_cursor')) {
        throw error;
      }
      await dispatch(resetCursor(context));
      dispatch(syncRequested());
    }
  };
}
