import { replaceSchemeIds } from '../../domain/editing/schemeReferences';
import { createId } from '../../services/ids';
import type { QueueEntry } from '../../services/sync/queueEntry';
import { savePersonalRecords } from '../personal/personalThunks';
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

/** Replaces every record with an id conflict by a copy with a new id. */
export function recreateConflictingRecords(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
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
    return dispatch(savePersonalRecords({ combinations, schemes }));
  };
}
