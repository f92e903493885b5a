import { createSelector } from '@reduxjs/toolkit';
import type { Combination } from '../../domain/combination';
import { sortCatalogue } from '../../domain/search/catalogueOrder';
import { createSearchIndex } from '../../domain/search/searchIndex';
import {
  selectCatalogueCombinations,
  selectCatalogueReference,
} from '../slices/catalogueSlice';
import type { RootState } from '../types';

/** One index serves the catalogue and the Library. */
export const selectSearchIndex = createSelector(
  selectCatalogueReference,
  createSearchIndex,
);

export const selectSortedCatalogue = createSelector(
  selectSearchIndex,
  selectCatalogueCombinations,
  sortCatalogue,
);

export function selectIsCatalogueOffline(state: RootState): boolean {
  return !state.app.isConnected || state.catalogue.hasRefreshFailed;
}

/** True for a saved copy of a record that the catalogue no longer has. */
export function selectIsRetired(
  { catalogue }: RootState,
  combination: Combination,
): boolean {
  return (
    combination.source === 'catalogue' &&
    catalogue.status === 'ready' &&
    !(combination.id in catalogue.recordsById)
  );
}
