import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
import {
  type CombinationInput,
  combinationFormSchema,
  type CombinationValues,
} from '../../domain/editing/combinationInput';
import { extractCombinationValues } from '../../domain/editing/combinationValues';
import {
  applyCombinationInput,
  buildNewRecordMetadata,
  DEFAULT_SCHEME_ID,
} from '../../domain/editing/createCombination';
import { duplicateCombination } from '../../domain/editing/duplicateCombination';
import {
  copySchemes,
  replaceSchemeIds,
} from '../../domain/editing/schemeReferences';
import { i18n } from '../../i18n';
import { createId } from '../../services/ids';
import { selectSchemesForRecord } from '../library/selectors';
import { savePersonalRecords } from '../personal/personalThunks';
import { selectUserId } from '../slices/accountSlice';
import { selectCatalogueReference } from '../slices/catalogueSlice';
import type { AppThunk, RootState } from '../types';
import { selectEditingContext, selectOwnCombination } from './selectors';

export interface CombinationEdit {
  /** Every field, as the form shows it. */
  input: CombinationInput;
  /** The fields that the user changed. */
  changes: Partial<CombinationValues>;
}

/** A draft or a deleted record can outlive a scheme that it references. */
function replaceDeletedSchemes(
  state: RootState,
  combination: Combination,
): Combination {
  return replaceSchemeIds(combination, id =>
    state.personal.schemes[id]?.deleted ? DEFAULT_SCHEME_ID : id,
  );
}

/** Lists other accounts' schemes, which the server refuses as a reference. */
function listForeignSchemes(
  state: RootState,
  combinationId: string,
): AgitationScheme[] {
  const userId = selectUserId(state);
  const schemesById = selectSchemesForRecord(state, combinationId);
  return Object.values(schemesById).filter(({ id, ownerId }) => {
    const isOwn =
      userId === undefined ? id in state.personal.schemes : ownerId === userId;
    return ownerId !== null && !isOwn;
  });
}

/** Keeps what sync changed in the other fields, unless the mix is invalid. */
export function mergeEdit(
  state: RootState,
  stored: Combination,
  { input, changes }: CombinationEdit,
): Combination {
  const merged = combinationFormSchema.safeParse({
    ...extractCombinationValues(stored, selectEditingContext(state)),
    ...changes,
  });
  return applyCombinationInput(stored, merged.data ?? input);
}

/** Creates the record `id`, or applies `edit` to its latest version. */
export function saveCombinationEdit(
  id: string,
  edit: CombinationEdit,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const stored = selectOwnCombination(state, id);
    const edited = stored
      ? mergeEdit(state, stored, edit)
      : applyCombinationInput(buildNewRecordMetadata(id), edit.input);
    // Another account's record keeps the references to that account's schemes.
    const isUsersRecord =
      edited.ownerId === null || edited.ownerId === selectUserId(state);
    const { combination, schemes } = copySchemes(
      replaceDeletedSchemes(state, edited),
      isUsersRecord ? listForeignSchemes(state, id) : [],
      createId,
    );
    return dispatch(
      savePersonalRecords({ combinations: [combination], schemes }),
    );
  };
}

function describeCredit(
  state: RootState,
  { publication, authorName, source }: Combination,
): string | undefined {
  const document = selectCatalogueReference(state).sources.find(
    ({ id }) => id === publication?.sourceId,
  );
  const origin = document
    ? `${document.publisher}, ${document.title}`
    : (publication?.citation ?? (source === 'community' && authorName));
  return origin ? i18n.t('editor.credit', { origin }) : undefined;
}

/** Saves a personal copy of any record, and resolves to the copy's id. */
export function duplicateToMine(
  original: Combination,
): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const state = getState();
    const { combination, schemes } = duplicateCombination(original, {
      ...selectEditingContext(state),
      foreignSchemes: listForeignSchemes(state, original.id),
      credit: describeCredit(state, original),
    });
    await dispatch(
      savePersonalRecords({ combinations: [combination], schemes }),
    );
    return combination.id;
  };
}

export function deleteCombination(
  combination: Combination,
): AppThunk<Promise<void>> {
  return savePersonalRecords({
    combinations: [{ ...combination, deleted: true }],
  });
}

/** Takes the record as it was, because a synced tombstone has no content. */
export function restoreCombination(
  combination: Combination,
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      savePersonalRecords({
        combinations: [replaceDeletedSchemes(getState(), combination)],
      }),
    );
}
