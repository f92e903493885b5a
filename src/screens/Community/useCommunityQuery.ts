import { useEffect, useMemo, useState } from 'react';
import {
  buildCommunityQuery,
  type CommunitySort,
} from '../../domain/community/communityQuery';
import type { Filters } from '../../domain/search/filters';
import { useEnvironment } from '../../hooks/useEnvironment';

const SEARCH_DEBOUNCE_MS = 250;

export type QueryControls = ReturnType<typeof useCommunityQuery>;

/** Holds the sort, filters and search text. `query` follows typing after a pause. */
export function useCommunityQuery() {
  const { clock } = useEnvironment().services;
  const [sort, setSort] = useState<CommunitySort>('rating');
  const [filters, setFilters] = useState<Filters>({});
  const [searchText, setSearchText] = useState('');
  const [appliedText, setAppliedText] = useState('');

  useEffect(
    () =>
      clock.scheduleTimeout(
        () => setAppliedText(searchText.trim()),
        SEARCH_DEBOUNCE_MS,
      ),
    [clock, searchText],
  );

  const query = useMemo(
    () => buildCommunityQuery(sort, appliedText, filters),
    [sort, appliedText, filters],
  );

  return useMemo(
    () => ({
      query,
      filters,
      searchText,
      setSort,
      setFilters,
      setSearchText,
      clearSearchAndFilters() {
        setSearchText('');
        setAppliedText('');
        setFilters({});
      },
    }),
    [query, filters, searchText],
  );
}
