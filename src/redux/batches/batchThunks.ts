import type { Batch } from '../../domain/chemistry/batch';
import {
  applyBatchInput,
  type BatchInput,
} from '../../domain/chemistry/batchInput';
import {
  batchRecord,
  buildBatchEntry,
} from '../../services/storage/batchRecord';
import { buildKey } from '../../services/storage/recordType';
import {
  batchesStored,
  batchRemoved,
  selectBatchesById,
} from '../slices/batchesSlice';
import type { AppThunk } from '../types';

/**
 * Creates or replaces `batches` in one write, as they are given. Rejects, with
 * the state unchanged, when the write fails.
 */
export function storeBatches(batches: Batch[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await database.write(batches.map(buildBatchEntry));
    dispatch(batchesStored(batches));
  };
}

/**
 * Creates the batch `id`, or edits it. The roll count changes by its difference
 * from `initialRollCount`, so that a run counted during the edit stays counted.
 */
export function saveBatchInput(
  id: string,
  input: BatchInput,
  initialRollCount: number,
): AppThunk<Promise<Batch>> {
  return async (dispatch, getState, { services }) => {
    const stored = selectBatchesById(getState())[id];
    const countedSince = stored
      ? stored.developedRollCount - initialRollCount
      : 0;
    const batch: Batch = {
      ...applyBatchInput(input),
      id,
      developedRollCount: Math.max(0, input.developedRollCount + countedSince),
      countedSessionIds: stored?.countedSessionIds ?? [],
      updatedAt: new Date(services.clock.getNowMs()).toISOString(),
    };
    await dispatch(storeBatches([batch]));
    return batch;
  };
}

export function deleteBatch(batchId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await database.remove([buildKey(batchRecord, batchId)]);
    dispatch(batchRemoved(batchId));
  };
}
