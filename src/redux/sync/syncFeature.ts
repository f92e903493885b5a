import { isAnyOf } from '@reduxjs/toolkit';
import {
  checkpointRecord,
  clockOffsetRecord,
  queueEntryRecord,
} from '../../services/storage/syncRecords';
import { persistDocument } from '../persistDocument';
import { selectUser, selectUserId } from '../slices/accountSlice';
import { clockOffsetChanged, syncStateStored } from '../slices/syncSlice';
import { runFinished } from '../timer/runEvents';
import type { AppThunk, Feature, FeatureContext } from '../types';
import { hasComeOnline } from './onlineState';
import { countFinishedRun } from './queueThunks';
import {
  liveUpdatesConnected,
  syncEventReceived,
  syncRequested,
} from './syncActions';
import { createSyncScheduler, type SyncScheduler } from './syncScheduler';

const isSyncTrigger = isAnyOf(
  syncRequested,
  syncEventReceived,
  liveUpdatesConnected,
);

function restoreSyncState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const [queuedEntries, checkpoints, clockOffsetMs] = await Promise.all([
      database.readCollection(queueEntryRecord),
      database.readCollection(checkpointRecord),
      database.readDocument(clockOffsetRecord),
    ]);
    dispatch(syncStateStored({ queuedEntries, checkpoints }));
    dispatch(clockOffsetChanged(clockOffsetMs ?? 0));
  };
}

/** Keeps one scheduler for as long as a user is signed in. */
function startSyncing(context: FeatureContext): void {
  let scheduler: SyncScheduler | undefined;

  function replaceScheduler(): void {
    scheduler?.stop();
    const user = selectUser(context.getState());
    scheduler = user && createSyncScheduler(context, user);
    scheduler?.requestSync();
  }

  context.startListening({
    predicate: (_action, state, previousState) =>
      selectUserId(state) !== selectUserId(previousState),
    effect: replaceScheduler,
  });
  context.startListening({
    predicate: (action, state, previousState) =>
      isSyncTrigger(action) || hasComeOnline(state, previousState),
    effect: () => scheduler?.requestSync(),
  });
  context.onStop(() => scheduler?.stop());
  replaceScheduler();
}

export const syncFeature: Feature = {
  restore: restoreSyncState,
  start(context) {
    persistDocument(
      context,
      clockOffsetRecord,
      state => state.sync.clockOffsetMs,
    );
    startSyncing(context);
    context.startListening({
      actionCreator: runFinished,
      effect: ({ payload }) =>
        context
          .dispatch(
            countFinishedRun(payload.plan.combinationId, payload.sessionId),
          )
          // Signed out, or with storage full, the run is not counted.
          .catch(() => undefined),
    });
  },
};
