import { INDEXING_BATCH_SIZE } from '../../domain/search/searchIndex';
import { yieldToEventLoop } from '../../services/yieldToEventLoop';
import { selectLibraryCombinations } from '../library/selectors';
import {
  catalogueReplaced,
  selectCatalogueCombinations,
} from '../slices/catalogueSlice';
import { hasComeOnline } from '../sync/onlineState';
import type { AppThunk, Feature } from '../types';
import { loadCatalogue, refreshCatalogue } from './catalogueThunks';
import { selectSearchIndex, selectSortedCatalogue } from './selectors';

/** Indexes in short tasks, so that the first search finds the work done. */
function prepareSearch(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const index = selectSearchIndex(state);
    const records = [
      ...selectLibraryCombinations(state),
      ...selectCatalogueCombinations(state),
    ];
    for (let start = 0; start < records.length; start += INDEXING_BATCH_SIZE) {
      await yieldToEventLoop(services.clock);
      index.getEntries(records.slice(start, start + INDEXING_BATCH_SIZE));
    }
    await yieldToEventLoop(services.clock);
    index.getEntries(selectSortedCatalogue(state));
  };
}

/** Has no `restore`, so that the first screen never waits for the catalogue. */
export const catalogueFeature: Feature = {
  start({ dispatch, services, startListening, onStop }) {
    onStop(services.clock.scheduleTimeout(() => dispatch(loadCatalogue()), 0));
    startListening({
      actionCreator: catalogueReplaced,
      effect: () => dispatch(prepareSearch()),
    });
    startListening({
      predicate: (_action, state, previousState) =>
        hasComeOnline(state, previousState),
      effect: () => dispatch(refreshCatalogue()),
    });
  },
};
