import { useMemo } from 'react';
import type { Combination } from '../../domain/combination';
import {
  applyCommunityQuery,
  type CommunityQuery,
} from '../../domain/community/communityQuery';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSearchIndex } from '../../redux/catalogue/selectors';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';
import {
  selectCommunityEntries,
  selectSharedCombinations,
} from '../../redux/slices/communitySlice';
import type { CommunityList } from './useCommunityList';

/** Returns the loaded records, or the cache's answer to `query` after an error. */
export function useListedCombinations(
  query: CommunityQuery,
  { pages, error }: CommunityList,
): Combination[] {
  const entriesById = useAppSelector(selectCommunityEntries);
  const cached = useAppSelector(selectSharedCombinations);
  const index = useAppSelector(selectSearchIndex);
  const reference = useAppSelector(selectCatalogueReference);
  return useMemo(
    () =>
      error === undefined
        ? (pages?.ids ?? []).flatMap(id => entriesById[id]?.combination ?? [])
        : applyCommunityQuery(index, reference, cached, query),
    [error, pages, entriesById, index, reference, cached, query],
  );
}
