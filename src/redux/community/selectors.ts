import type { Combination } from '../../domain/combination';
import { selectIsRetired } from '../catalogue/selectors';
import { selectUserId } from '../slices/accountSlice';
import type { RootState } from '../types';

/** True for a public record of someone else, which can be rated or reported. */
export function selectCanRespond(
  state: RootState,
  combination: Combination,
): boolean {
  return (
    combination.source !== 'mine' &&
    combination.ownerId !== selectUserId(state) &&
    (combination.source === 'catalogue' || combination.shared) &&
    !selectIsRetired(state, combination)
  );
}
