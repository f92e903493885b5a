import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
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
import { selectSavedCombinations, selectSchemeById } from './selectors';

function selectSchemesOf(
  state: RootState,
  combination: Combination,
): AgitationScheme[] {
  return [...new Set(listSchemeIds(combination))].flatMap(
    id => selectSchemeById(state, id) ?? [],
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
 * `schemes` defaults to the record's schemes as `selectSchemeById` finds them.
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

/** Replaces the saved copies that differ from the catalogue's records. */
export function applyCatalogueCorrections(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    // Parsing gives both sides the same key order.
    const serialize = (item: SavedCombination) =>
      JSON.stringify(savedCombinationRecord.schema.parse(item));

    const corrected = selectSavedCombinations(state).flatMap(saved => {
      const combination = state.catalogue.recordsById[saved.combination.id];
      if (!combination) {
        return [];
      }
      const schemes = selectSchemesOf(state, combination);
      const current = { ...saved, combination, schemes };
      return serialize(current) === serialize(saved) ? [] : [current];
    });
    if (corrected.length > 0) {
      // Library shows the correction even if the write fails; the next launch
      // then finds the difference again.
      await dispatch(storeSavedCombinations(corrected)).catch(() =>
        dispatch(savedCombinationsStored(corrected)),
      );
    }
  };
}
