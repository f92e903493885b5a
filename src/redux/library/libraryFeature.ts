import { catalogueReplaced } from '../slices/catalogueSlice';
import { entriesReceived, entryWithdrawn } from '../slices/communitySlice';
import type { Feature } from '../types';
import {
  applyAuthorVersions,
  applyCatalogueCorrections,
  markSavedAsWithdrawn,
  restoreSavedCombinations,
} from './libraryThunks';

export const libraryFeature: Feature = {
  restore: restoreSavedCombinations,
  start({ dispatch, startListening }) {
    startListening({
      actionCreator: catalogueReplaced,
      effect: () => dispatch(applyCatalogueCorrections()),
    });
    startListening({
      actionCreator: entriesReceived,
      effect: ({ payload }) => dispatch(applyAuthorVersions(payload)),
    });
    startListening({
      actionCreator: entryWithdrawn,
      effect: ({ payload }) => dispatch(markSavedAsWithdrawn(payload)),
    });
  },
};
