import { useMemo, useState } from 'react';
import { groupByFilm } from '../../domain/search/catalogueOrder';
import {
  type FilterName,
  type Filters,
  hasActiveFilter,
  listFilterOptions,
} from '../../domain/search/filters';
import { searchCombinations } from '../../domain/search/search';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectSearchIndex,
  selectSortedCatalogue,
} from '../../redux/catalogue/selectors';
import { selectLibraryCombinations } from '../../redux/library/selectors';
import { buildGroupedItems, buildRecordItem } from './listItems';

export type SearchScope = 'library' | 'catalogue';

/** Holds the query and filters of a list, and derives the list's items. */
export function useCombinationSearch(scope: SearchScope, initialQuery: string) {
  const index = useAppSelector(selectSearchIndex);
  const combinations = useAppSelector(
    scope === 'library' ? selectLibraryCombinations : selectSortedCatalogue,
  );
  const [query, setQuery] = useState(initialQuery);
  const [filters, setFilters] = useState<Filters>({});
  const [expandedFilmKeys, setExpandedFilmKeys] = useState<string[]>([]);
  // Not deferred: FlashList changes its layouts while it renders, and throws on
  // a layout event that arrives during an interrupted render.
  const appliedQuery = query.trim();

  const items = useMemo(() => {
    const search = () =>
      searchCombinations(index, combinations, appliedQuery, filters);
    if (scope === 'catalogue') {
      return buildGroupedItems(groupByFilm(search()), expandedFilmKeys);
    }
    // The unfiltered Library needs no index, which keeps it out of the launch.
    return appliedQuery === '' && !hasActiveFilter(filters)
      ? combinations.map(buildRecordItem)
      : search().map(entry => buildRecordItem(entry.combination));
  }, [scope, index, combinations, appliedQuery, filters, expandedFilmKeys]);

  return {
    items,
    query,
    appliedQuery,
    filters,
    setFilters,
    setQuery(text: string) {
      setQuery(text);
      setExpandedFilmKeys(keys => (keys.length > 0 ? [] : keys));
    },
    expandFilm: (filmKey: string) =>
      setExpandedFilmKeys(keys => [...keys, filmKey]),
    /** Lists the options that have results under the query and other filters. */
    listOptions: (name: FilterName) =>
      listFilterOptions(
        searchCombinations(index, combinations, appliedQuery, {
          ...filters,
          [name]: undefined,
        }),
        name,
      ),
  };
}
