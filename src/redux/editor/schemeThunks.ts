import type { AgitationScheme } from '../../domain/agitationScheme';
import type { SchemeInput } from '../../domain/editing/schemeInput';
import { replaceSchemeIds } from '../../domain/editing/schemeReferences';
import { savePersonalRecords } from '../personal/personalThunks';
import type { AppThunk } from '../types';
import { selectSchemeUsage } from './selectors';

/** Creates the scheme `id`, or replaces its name and pattern. */
export function saveScheme(
  id: string,
  input: SchemeInput,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { ownerId = null, updatedAt = new Date(0).toISOString() } =
      getState().personal.schemes[id] ?? {};
    return dispatch(
      savePersonalRecords({
        schemes: [{ id, ownerId, updatedAt, deleted: false, ...input }],
      }),
    );
  };
}

/** Moves the combinations that use `scheme` to `replacementId` in the same write. */
export function deleteScheme(
  scheme: AgitationScheme,
  replacementId: string,
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const combinations = selectSchemeUsage(getState()).get(scheme.id) ?? [];
    return dispatch(
      savePersonalRecords({
        schemes: [{ ...scheme, deleted: true }],
        combinations: combinations.map(combination =>
          replaceSchemeIds(combination, id =>
            id === scheme.id ? replacementId : id,
          ),
        ),
      }),
    );
  };
}
