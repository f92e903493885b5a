import { countSession } from '../../domain/chemistry/batch';
import type { FinishedRun } from '../../domain/timer/runPlan';
import {
  batchRecord,
  buildBatchEntry,
} from '../../services/storage/batchRecord';
import {
  documentSaveFailed,
  documentSaveRecovered,
  saveRetryRequested,
} from '../slices/appSlice';
import {
  batchesStored,
  selectBatches,
  selectBatchesById,
} from '../slices/batchesSlice';
import { runFinished } from '../timer/runEvents';
import type { AppThunk, Feature } from '../types';

/** Writes the batches as the store has them, and reports a failure for a retry. */
function persistBatches(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    try {
      await database.write(selectBatches(getState()).map(buildBatchEntry));
      dispatch(documentSaveRecovered(batchRecord.name));
    } catch {
      dispatch(documentSaveFailed(batchRecord.name));
    }
  };
}

function addRunToBatch({
  sessionId,
  plan: { settings },
  finishedAtMs,
}: FinishedRun): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const batch =
      settings.batch && selectBatchesById(getState())[settings.batch.id];
    if (!batch) {
      return;
    }
    const counted = countSession(batch, sessionId, settings.rollCount);
    if (counted !== batch) {
      // The store changes first, so that the next run's time is right even when
      // the write fails.
      const updatedAt = new Date(finishedAtMs).toISOString();
      dispatch(batchesStored([{ ...counted, updatedAt }]));
      await dispatch(persistBatches());
    }
  };
}

/** Must start before the timer feature, which repeats `runFinished` on launch. */
export const batchesFeature: Feature = {
  restore:
    () =>
    async (dispatch, _getState, { database }) => {
      dispatch(batchesStored(await database.readCollection(batchRecord)));
    },
  start({ startListening, dispatch }) {
    startListening({
      actionCreator: runFinished,
      effect: action => dispatch(addRunToBatch(action.payload)),
    });
    startListening({
      predicate: (action, state) =>
        saveRetryRequested.match(action) &&
        state.app.unsavedDocuments.includes(batchRecord.name),
      effect: () => dispatch(persistBatches()),
    });
  },
};
