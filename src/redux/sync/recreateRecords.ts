import { replaceSchemeIds } from '../../domain/editing/schemeReferences';
import { createId } from '../../services/ids';
import type { QueueEntry } from '../../services/sync/queueEntry';
import { saveLogEntry } from '../log/logThunks';
import { savePersonalRecords } from '../personal/personalThunks';
import { selectLogEntries } from '../slices/logSlice';
import {
  selectPersonalCombinations,
  selectPersonalSchemes,
} from '../slices/personalSlice';
import type { AppThunk } from '../types';
import { selectPendingChanges } from './syncSelectors';

/** True when another account has the record's id, as after restoring its backup. */
export function hasIdConflict({ operation, rejection }: QueueEntry): boolean {
  return (
    (operation.kind === 'combination' || operation.kind === 'scheme') &&
    rejection?.code === 'forbidden'
  );
}

/** Points the log entries of each key of `newIds` to its value. */
function relinkLogEntries(
  newIds: Map<string, string>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const entry of selectLogEntries(getState())) {
      const combinationId = newIds.get(entry.combinationId);
      if (combinationId !== undefined) {
        await dispatch(saveLogEntry({ ...entry, combinationId }));
      }
    }
  };
}

/** Replaces every record with an id conflict by a copy with a new id. */
export function recreateConflictingRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const newIds = new Map(
      selectPendingChanges(state)
        .filter(hasIdConflict)
        .map(({ operation }) => [operation.recordId, createId()]),
    );

    function replaceRecord<T extends { id: string; deleted: boolean }>(
      record: T,
    ): T[] {
      const id = newIds.get(record.id);
      return id
        ? [
            { ...record, deleted: true },
            { ...record, id },
          ]
        : [];
    }

    const combinations = selectPersonalCombinations(state).flatMap(record => {
      let usesNewScheme = false;
      const updated = replaceSchemeIds(record, id => {
        usesNewScheme ||= newIds.has(id);
        return newIds.get(id) ?? id;
      });
      return usesNewScheme && !newIds.has(record.id)
        ? [updated]
        : replaceRecord(updated);
    });
    const schemes = selectPersonalSchemes(state).flatMap(replaceRecord);
    await dispatch(savePersonalRecords({ combinations, schemes }));
    await dispatch(relinkLogEntries(newIds));
  };
}
