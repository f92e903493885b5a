import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
import {
  findRecipeChanges,
  type Recipe,
} from '../../domain/community/recipeChanges';
import { listSchemeIds } from '../../domain/editing/schemeReferences';
import { buildEntry, buildKey } from '../../services/storage/recordType';
import {
  type SavedCombination,
  savedCombinationRecord,
} from '../../services/storage/savedCombinationRecord';
import {
  savedCombinationRemoved,
  savedCombinationsStored,
} from '../slices/librarySlice';
import type { AppThunk, RootState } from '../types';
import { selectSavedCombinations, selectSchemesForRecord } from './selectors';

function selectSchemesOf(
  state: RootState,
  combination: Combination,
): AgitationScheme[] {
  const schemesById = selectSchemesForRecord(state, combination.id);
  return [...new Set(listSchemeIds(combination))].flatMap(
    id => schemesById[id] ?? [],
  );
}

export function restoreSavedCombinations(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const saved = await database.readCollection(savedCombinationRecord);
    dispatch(savedCombinationsStored(saved));
  };
}

function storeSavedCombinations(
  saved: SavedCombination[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await database.write(
      saved.map(item =>
        buildEntry(savedCombinationRecord, item, item.combination.id),
      ),
    );
    dispatch(savedCombinationsStored(saved));
  };
}

/**
 * Stores a copy of a catalogue or community record, or replaces the copy.
 * `schemes` defaults to the record's schemes in `selectSchemesForRecord`.
 * Rejects, with the state unchanged, when the write fails.
 */
export function saveToLibrary(
  combination: Combination,
  schemes?: AgitationScheme[],
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) =>
    dispatch(
      storeSavedCombinations([
        {
          combination,
          schemes: schemes ?? selectSchemesOf(getState(), combination),
          savedAt:
            getState().library.savedById[combination.id]?.savedAt ??
            new Date(services.clock.getNowMs()).toISOString(),
        },
      ]),
    );
}

/** Resolves to a function that puts the removed copy back. */
export function removeFromLibrary(
  id: string,
): AppThunk<Promise<() => Promise<void>>> {
  return async (dispatch, getState, { database }) => {
    const saved = getState().library.savedById[id];
    await database.remove([buildKey(savedCombinationRecord, id)]);
    dispatch(savedCombinationRemoved(id));
    return () => dispatch(storeSavedCombinations(saved ? [saved] : []));
  };
}

/** Stores the result of `revise` for each saved copy that it changes. */
function reviseSavedCombinations(
  revise: (saved: SavedCombination, state: RootState) => SavedCombination,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    // Parsing gives both sides the same key order.
    const serialize = (item: SavedCombination) =>
      JSON.stringify(savedCombinationRecord.schema.parse(item));

    const revised = selectSavedCombinations(state).flatMap(saved => {
      const current = revise(saved, state);
      return current === saved || serialize(current) === serialize(saved)
        ? []
        : [current];
    });
    if (revised.length > 0) {
      // Library shows the revision even if the write fails; the next launch
      // then finds the difference again.
      await dispatch(storeSavedCombinations(revised)).catch(() =>
        dispatch(savedCombinationsStored(revised)),
      );
    }
  };
}

/** Replaces the saved copies that differ from the catalogue's records. */
export function applyCatalogueCorrections(): AppThunk<Promise<void>> {
  return reviseSavedCombinations((saved, state) => {
    const combination = state.catalogue.recordsById[saved.combination.id];
    return combination
      ? { ...saved, combination, schemes: selectSchemesOf(state, combination) }
      : saved;
  });
}

/**
 * Brings saved community records up to date. A version that would change a run
 * waits in `update` for `acceptAuthorUpdate`.
 */
export function applyAuthorVersions(
  versions: Recipe[],
): AppThunk<Promise<void>> {
  return reviseSavedCombinations(saved => {
    const { combination, schemes, savedAt } = saved;
    const latest = versions.find(
      item => item.combination.id === combination.id,
    );
    if (latest?.combination.source !== 'community') {
      return saved;
    }
    const update = { combination: latest.combination, schemes: latest.schemes };
    if (!findRecipeChanges(saved, update)) {
      return { ...update, savedAt };
    }
    const { shared, ratingAvg, ratingCount, useCount } = update.combination;
    return {
      combination: { ...combination, shared, ratingAvg, ratingCount, useCount },
      schemes,
      savedAt,
      update,
    };
  });
}

export function markSavedAsWithdrawn(id: string): AppThunk<Promise<void>> {
  return reviseSavedCombinations(saved =>
    saved.combination.id === id && saved.combination.source === 'community'
      ? { ...saved, combination: { ...saved.combination, shared: false } }
      : saved,
  );
}

/** Replaces a saved copy with its pending `update`. Rejects on a failed write. */
export function acceptAuthorUpdate(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const saved = getState().library.savedById[id];
    if (saved?.update) {
      const { combination, schemes } = saved.update;
      const { shared } = saved.combination;
      await dispatch(saveToLibrary({ ...combination, shared }, schemes));
    }
  };
}
