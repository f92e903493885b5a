import {
  combinationRecord,
  schemeRecord,
} from '../../services/storage/personalRecords';
import { buildEntry } from '../../services/storage/recordType';
import {
  type PersonalRecords,
  personalRecordsStored,
} from '../slices/personalSlice';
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

/**
 * Creates, edits or soft-deletes personal records in one write, and sets their
 * `updatedAt`. Rejects, with the state unchanged, when the write fails.
 */
export function savePersonalRecords(
  records: PersonalRecords,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    const updatedAt = new Date(services.clock.getNowMs()).toISOString();
    const combinations = (records.combinations ?? []).map(record => ({
      ...record,
      updatedAt,
    }));
    const schemes = (records.schemes ?? []).map(record => ({
      ...record,
      updatedAt,
    }));
    await database.write([
      ...combinations.map(record =>
        buildEntry(combinationRecord, record, record.id),
      ),
      ...schemes.map(record => buildEntry(schemeRecord, record, record.id)),
    ]);
    dispatch(personalRecordsStored({ combinations, schemes }));
  };
}
