import { setupRecord } from '../../services/storage/setupRecord';
import { persistDocument } from '../persistDocument';
import { selectSetupDraft, setupReplaced } from '../slices/setupSlice';
import type { Feature } from '../types';

/** Remembers the last choices of Timer setup. */
export const setupFeature: Feature = {
  restore:
    () =>
    async (dispatch, _getState, { database }) => {
      dispatch(setupReplaced(await database.readDocument(setupRecord)));
    },
  start: context => persistDocument(context, setupRecord, selectSetupDraft),
};
