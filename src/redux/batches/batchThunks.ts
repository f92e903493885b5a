import type { Batch } from '../../domain/chemistry/batch';
import {
  batchRecord,
  buildBatchEntry,
} from '../../services/storage/batchRecord';
import { buildKey } from '../../services/storage/recordType';
import { batchesStored, batchRemoved } from '../slices/batchesSlice';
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

/** Like `storeBatches`, for one edited batch: sets its `updatedAt`. */
export function saveBatch(
  batch: Omit<Batch, 'updatedAt'>,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    const updatedAt = new Date(services.clock.getNowMs()).toISOString();
    return dispatch(storeBatches([{ ...batch, updatedAt }]));
  };
}

export function deleteBatch(batchId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await database.remove([buildKey(batchRecord, batchId)]);
    dispatch(batchRemoved(batchId));
  };
}
