import { createSelector } from '@reduxjs/toolkit';
import {
  type BackupRecords,
  omitDeletedRecords,
} from '../../domain/backup/backupRecords';
import { planRestore, type RestorePlan } from '../../domain/backup/planRestore';
import { transferToAccount } from '../../domain/backup/transferToAccount';
import { listRecords } from '../../domain/recordTable';
import { createId } from '../../services/ids';
import { selectSavedCombinations } from '../library/selectors';
import { selectUserId } from '../slices/accountSlice';
import { selectBatches } from '../slices/batchesSlice';
import type { RootState } from '../types';

/** Includes deleted records. Complete only while the log's status is `ready`. */
const selectLocalRecords = createSelector(
  (state: RootState) => state.personal,
  selectSavedCombinations,
  (state: RootState) => state.log.entriesById,
  selectBatches,
  (personal, saved, entriesById, batches): BackupRecords => ({
    combinations: listRecords(personal.combinations),
    schemes: Object.values(personal.schemes),
    saved,
    logEntries: Object.values(entriesById),
    batches,
  }),
);

export const selectExportedRecords = createSelector(
  selectLocalRecords,
  omitDeletedRecords,
);

/** Signed out, the backup's records keep their ids and their owners. */
export const selectRestorePlan = createSelector(
  [
    selectLocalRecords,
    selectUserId,
    (_state: RootState, backup: BackupRecords) => backup,
  ],
  (local, userId, backup): RestorePlan => {
    const records = omitDeletedRecords(backup);
    const localIds = new Set(
      [...local.combinations, ...local.schemes].map(record => record.id),
    );
    return planRestore(
      userId === undefined
        ? records
        : transferToAccount(records, { userId, localIds, createId }),
      local,
    );
  },
);
