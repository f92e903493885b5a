import { createSelector } from '@reduxjs/toolkit';
import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
import {
  DEFAULT_SCHEME_ID,
  type EditingContext,
} from '../../domain/editing/createCombination';
import type { CombinationDraft } from '../../domain/editing/draft';
import { listSchemeIds } from '../../domain/editing/schemeReferences';
import { findRecord } from '../../domain/recordTable';
import { createId } from '../../services/ids';
import { selectSchemeById } from '../library/selectors';
import { selectDrafts } from '../slices/editorSlice';
import {
  selectPersonalCombinations,
  selectPersonalSchemes,
} from '../slices/personalSlice';
import type { RootState } from '../types';

export const selectEditingContext = createSelector(
  (state: RootState) => state.preferences.defaultSteps,
  (defaultSteps): EditingContext => ({ createId, defaultSteps }),
);

/** Returns undefined for a deleted record and for one that is not the user's. */
export function selectOwnCombination(
  state: RootState,
  id: string | undefined,
): Combination | undefined {
  const combination =
    id === undefined ? undefined : findRecord(state.personal.combinations, id);
  return combination?.deleted ? undefined : combination;
}

/** Returns a draft of a new or an existing personal record. */
export function selectResumableDraft(
  state: RootState,
): CombinationDraft | undefined {
  return Object.values(selectDrafts(state)).find(
    ({ target, combinationId }) =>
      target === undefined &&
      (combinationId === undefined ||
        selectOwnCombination(state, combinationId)),
  );
}

export const selectSortedPersonalSchemes = createSelector(
  selectPersonalSchemes,
  schemes => [...schemes].sort((a, b) => a.name.localeCompare(b.name)),
);

/** Maps the id of each scheme in use to the personal records that use it. */
export const selectSchemeUsage = createSelector(
  selectPersonalCombinations,
  combinations => {
    const usage = new Map<string, Combination[]>();
    for (const combination of combinations) {
      for (const schemeId of new Set(listSchemeIds(combination))) {
        const users = usage.get(schemeId) ?? [];
        users.push(combination);
        usage.set(schemeId, users);
      }
    }
    return usage;
  },
);

/** Returns the scheme that a save would keep: the default replaces a deleted one. */
export function selectEffectiveScheme(
  state: RootState,
  id: string,
): AgitationScheme | undefined {
  const scheme = selectSchemeById(state, id);
  return scheme?.deleted ? selectSchemeById(state, DEFAULT_SCHEME_ID) : scheme;
}
