import { createSelector } from '@reduxjs/toolkit';
import type { LogEntry } from '../../domain/log/logEntry';
import { findRecord } from '../../domain/recordTable';
import { selectCombinationById } from '../library/selectors';
import { selectCatalogueStatus } from '../slices/catalogueSlice';
import { selectLogEntries } from '../slices/logSlice';
import type { RootState } from '../types';

export const selectLogEntriesOf = createSelector(
  [selectLogEntries, (_state: RootState, id: string) => id],
  (entries, combinationId) =>
    entries.filter(entry => entry.combinationId === combinationId),
);

/** While the catalogue loads, an unknown id counts as one of its records. */
export function selectIsRepeatable(
  state: RootState,
  { combinationId }: LogEntry,
): boolean {
  return (
    selectCombinationById(state, combinationId) !== undefined ||
    (selectCatalogueStatus(state) === 'loading' &&
      !findRecord(state.personal.combinations, combinationId))
  );
}

export function selectLatestRepeatableEntry(
  state: RootState,
): LogEntry | undefined {
  return selectLogEntries(state).find(entry =>
    selectIsRepeatable(state, entry),
  );
}
