import { draftsRecord } from '../../services/storage/draftsRecord';
import { persistDocument } from '../persistDocument';
import { draftsRestored, selectDrafts } from '../slices/editorSlice';
import type { Feature } from '../types';

export const editorFeature: Feature = {
  restore:
    () =>
    async (dispatch, _getState, { database }) => {
      dispatch(
        draftsRestored((await database.readDocument(draftsRecord)) ?? {}),
      );
    },
  start: context => persistDocument(context, draftsRecord, selectDrafts),
};
