import { buildEntry, type RecordType } from '../services/storage/recordType';
import {
  documentSaveFailed,
  documentSaveRecovered,
  saveRetryRequested,
} from './slices/appSlice';
import type { FeatureContext, RootState } from './types';

/**
 * Writes the value of `selectDocument` whenever it changes. A failed write is
 * reported in the app state until a retry or a later change succeeds.
 */
export function persistDocument<T>(
  { startListening, dispatch, getState, database }: FeatureContext,
  type: RecordType<T>,
  selectDocument: (state: RootState) => T,
): void {
  const isUnsaved = () => getState().app.unsavedDocuments.includes(type.name);

  startListening({
    predicate: (action, state, previousState) =>
      selectDocument(state) !== selectDocument(previousState) ||
      (saveRetryRequested.match(action) && isUnsaved()),
    effect: async () => {
      try {
        await database.write([buildEntry(type, selectDocument(getState()))]);
        if (isUnsaved()) {
          dispatch(documentSaveRecovered(type.name));
        }
      } catch {
        dispatch(documentSaveFailed(type.name));
      }
    },
  });
}
