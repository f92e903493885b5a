import type { Combination } from '../../domain/combination';
import {
  buildCatalogueRecord,
  extractAttribution,
} from '../../domain/curation/catalogueRecord';
import {
  applyCombinationInput,
  buildNewRecordMetadata,
} from '../../domain/editing/createCombination';
import { getCombination } from '../../services/api/communityApi';
import {
  deleteCatalogueRecord,
  putCatalogueRecord,
} from '../../services/api/curationApi';
import { refreshCatalogue } from '../catalogue/catalogueThunks';
import {
  type CombinationEdit,
  duplicateToMine,
  mergeEdit,
} from '../editor/combinationThunks';
import { catalogueReplaced } from '../slices/catalogueSlice';
import type { AppThunk, RootState } from '../types';

/** Shows the server's version at once, and caches it through a refresh. */
function replaceRecord(id: string, record: Combination | undefined): AppThunk {
  return (dispatch, getState) => {
    const { catalogue } = getState();
    const recordsById = { ...catalogue.recordsById };
    if (record) {
      recordsById[id] = record;
    } else {
      delete recordsById[id];
    }
    dispatch(catalogueReplaced({ ...catalogue, recordsById }));
    dispatch(refreshCatalogue());
  };
}

function applyEdit(
  state: RootState,
  id: string,
  edit: CombinationEdit,
  stored?: Combination,
): Combination {
  const editedAttribution = edit.changes.attribution && edit.input.attribution;
  return buildCatalogueRecord({
    stored,
    edited: stored
      ? mergeEdit(state, stored, edit)
      : applyCombinationInput(buildNewRecordMetadata(id), edit.input),
    attribution: editedAttribution ?? extractAttribution(stored),
    caution: 'caution' in edit.changes ? edit.input.caution : undefined,
    defaultSteps: state.preferences.defaultSteps,
  });
}

/**
 * Adds the record `id`, or applies `edit` to the server's latest version, so
 * that another curator's changes to other fields stay.
 */
export function saveCatalogueEdit(
  id: string,
  edit: CombinationEdit,
  { isNew }: { isNew: boolean },
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const stored = isNew
      ? undefined
      : (await getCombination(api, id)).combination;
    const record = applyEdit(getState(), id, edit, stored);
    dispatch(replaceRecord(id, await putCatalogueRecord(api, id, record)));
  };
}

/** Keeps a refused edit as a personal record, and resolves to its id. */
export function duplicateCatalogueEdit(
  id: string,
  edit: CombinationEdit,
): AppThunk<Promise<string>> {
  return (dispatch, getState) => {
    const state = getState();
    return dispatch(
      duplicateToMine(
        applyEdit(state, id, edit, state.catalogue.recordsById[id]),
      ),
    );
  };
}

/** Resolves to the record's last known version, if a refresh has not removed it. */
export function retireCatalogueRecord(
  id: string,
): AppThunk<Promise<Combination | undefined>> {
  return async (dispatch, getState, { api }) => {
    const record = getState().catalogue.recordsById[id];
    await deleteCatalogueRecord(api, id);
    dispatch(replaceRecord(id, undefined));
    return record;
  };
}

export function restoreCatalogueRecord(
  record: Combination,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const restored = await putCatalogueRecord(api, record.id, record);
    dispatch(replaceRecord(record.id, restored));
  };
}
