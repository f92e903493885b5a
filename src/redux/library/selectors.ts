import { createSelector } from '@reduxjs/toolkit';
import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
import type { Recipe } from '../../domain/community/recipeChanges';
import { indexById } from '../../domain/indexById';
import { findRecord } from '../../domain/recordTable';
import { selectCatalogueReference } from '../slices/catalogueSlice';
import {
  selectCommunityEntries,
  selectIsWithdrawn,
} from '../slices/communitySlice';
import { selectPersonalCombinations } from '../slices/personalSlice';
import type { RootState } from '../types';

export const selectSavedCombinations = createSelector(
  (state: RootState) => state.library.savedById,
  savedById => Object.values(savedById),
);

export function selectIsSaved(state: RootState, id: string): boolean {
  return id in state.library.savedById;
}

function selectCachedCombination(state: RootState, id: string) {
  const combination = selectCommunityEntries(state)[id]?.combination;
  return combination?.source === 'community' && !selectIsWithdrawn(state, id)
    ? combination
    : undefined;
}

/**
 * A saved community record takes precedence over its author's latest version.
 * Returns undefined for a deleted record, and for an unsaved catalogue record
 * while the catalogue status is `loading`.
 */
export function selectCombinationById(
  state: RootState,
  id: string,
): Combination | undefined {
  const combination =
    findRecord(state.personal.combinations, id) ??
    state.catalogue.recordsById[id] ??
    state.library.savedById[id]?.combination ??
    selectCachedCombination(state, id);
  return combination?.deleted ? undefined : combination;
}

/** Of several versions of one scheme, the latest wins. */
function indexSchemes(recipes: Recipe[]): Record<string, AgitationScheme> {
  return indexById(
    recipes
      .flatMap(({ schemes }) => schemes)
      .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt)),
  );
}

/** Includes deleted personal schemes, which a record may still refer to. */
const selectSchemesById = createSelector(
  selectCommunityEntries,
  selectSavedCombinations,
  selectCatalogueReference,
  (state: RootState) => state.personal.schemes,
  (
    entriesById,
    saved,
    reference,
    personalSchemes,
  ): Record<string, AgitationScheme> => ({
    ...indexSchemes(Object.values(entriesById)),
    ...indexSchemes(saved),
    ...indexById(reference.schemes),
    ...personalSchemes,
  }),
);

function selectCommunitySchemes(state: RootState, id: string | undefined) {
  return id !== undefined &&
    selectCombinationById(state, id)?.source === 'community'
    ? (state.library.savedById[id] ?? selectCommunityEntries(state)[id])
        ?.schemes
    : undefined;
}

/**
 * `selectSchemesById` for one record. Two community records can hold different
 * versions of their author's scheme; each is shown and run with its own.
 */
export const selectSchemesForRecord = createSelector(
  selectSchemesById,
  selectCommunitySchemes,
  (schemesById, ownSchemes = []): Record<string, AgitationScheme> => ({
    ...schemesById,
    ...indexById(ownSchemes.filter(({ ownerId }) => ownerId !== null)),
  }),
);

export function selectSchemeById(
  state: RootState,
  id: string,
): AgitationScheme | undefined {
  return selectSchemesById(state)[id];
}

/** Personal and saved records; the most recently edited or saved is first. */
export const selectLibraryCombinations = createSelector(
  selectPersonalCombinations,
  selectSavedCombinations,
  (state: RootState) => state.personal.combinations,
  (personal, saved, personalTable) =>
    [
      ...personal.map(combination => ({
        combination,
        savedAt: combination.updatedAt,
      })),
      // A saved community record may be the user's own, restored by a sign-in.
      ...saved.filter(
        ({ combination }) => !findRecord(personalTable, combination.id),
      ),
    ]
      .sort((a, b) => (a.savedAt < b.savedAt ? 1 : -1))
      .map(({ combination }) => combination),
);
