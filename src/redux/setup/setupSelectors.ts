import { createSelector } from '@reduxjs/toolkit';
import { prepareRun } from '../../domain/setup/prepareRun';
import {
  selectCombinationById,
  selectSchemesForRecord,
} from '../library/selectors';
import { selectBatches } from '../slices/batchesSlice';
import { selectCatalogueReference } from '../slices/catalogueSlice';
import { selectPreferences } from '../slices/preferencesSlice';
import { selectSetupDraft } from '../slices/setupSlice';
import type { RootState } from '../types';

function selectChosenCombination(state: RootState) {
  const draft = selectSetupDraft(state);
  return draft ? selectCombinationById(state, draft.combinationId) : undefined;
}

/** Returns null while no combination is chosen or the chosen one is absent. */
export const selectPreparedRun = createSelector(
  selectSetupDraft,
  selectChosenCombination,
  selectPreferences,
  (state: RootState) =>
    selectSchemesForRecord(state, selectSetupDraft(state)?.combinationId),
  selectCatalogueReference,
  selectBatches,
  (draft, combination, preferences, schemesById, reference, batches) => {
    if (!draft || !combination) {
      return null;
    }
    const { tempC, stepOverrides, batch, adjustments } = draft;
    const { tank, rollCount, countedWash } = preferences;
    return prepareRun({
      combination,
      settings: {
        tempC,
        stepOverrides,
        batch,
        adjustments,
        tank,
        rollCount,
        countedWash,
      },
      preferences,
      schemesById,
      reference,
      batches,
    });
  },
);
