import { catalogueReplaced } from '../slices/catalogueSlice';
import type { Feature } from '../types';
import {
  applyCatalogueCorrections,
  restoreSavedCombinations,
} from './libraryThunks';

export const libraryFeature: Feature = {
  restore: restoreSavedCombinations,
  start({ dispatch, startListening }) {
    startListening({
      actionCreator: catalogueReplaced,
      effect: () => dispatch(applyCatalogueCorrections()),
    });
  },
};
