import type { Combination } from '../combination';
import { formatFilmName } from '../filmName';
import type { FilterName, FilterOption, Filters } from '../search/filters';
import { searchCombinations } from '../search/search';
import type { SearchIndex } from '../search/searchIndex';
import { compactText } from '../search/text';

export const COMMUNITY_SORTS = ['rating', 'newest', 'used'] as const;

export type CommunitySort = (typeof COMMUNITY_SORTS)[number];

/** The parameters of `GET /community`. */
export interface CommunityQuery {
  sort: CommunitySort;
  q?: string;
  film?: string;
  developer?: string;
  ei?: number;
}

/** The server ranks a record as if it had these further votes. */
const PRIOR_VOTE_COUNT = 5;
const PRIOR_STARS = 3;

const SORT_KEY_READERS: Record<CommunitySort, (record: Combination) => number> =
  {
    rating: ({ ratingAvg, ratingCount }) =>
      (ratingAvg * ratingCount + PRIOR_STARS * PRIOR_VOTE_COUNT) /
      (ratingCount + PRIOR_VOTE_COUNT),
    newest: ({ updatedAt }) => Date.parse(updatedAt),
    used: ({ useCount }) => useCount,
  };

export function buildCommunityQuery(
  sort: CommunitySort,
  searchText: string,
  { film, developer, ei }: Filters,
): CommunityQuery {
  return {
    sort,
    q: searchText || undefined,
    film: film?.value,
    developer: developer?.value,
    ei: ei && Number(ei.value),
  };
}

function matchesName(name: string, filter: string | undefined): boolean {
  return filter === undefined || compactText(name) === compactText(filter);
}

/** Answers `query` from `combinations`, without the server. */
export function applyCommunityQuery(
  index: SearchIndex,
  combinations: Combination[],
  { sort, q = '', film, developer, ei }: CommunityQuery,
): Combination[] {
  const readSortKey = SORT_KEY_READERS[sort];
  return searchCombinations(index, combinations, q)
    .map(({ combination }) => combination)
    .filter(
      record =>
        matchesName(record.film, film) &&
        matchesName(record.developer, developer) &&
        (ei === undefined || record.ei === ei),
    )
    .sort((a, b) => readSortKey(b) - readSortKey(a));
}

function buildOption(record: Combination, name: FilterName): FilterOption {
  if (name === 'film') {
    return { value: record.film, label: formatFilmName(record) };
  }
  const value = name === 'developer' ? record.developer : String(record.ei);
  return { value, label: value };
}

/**
 * Lists the films, developers or EIs of `combinations`. The server filters by
 * a film's name without its manufacturer, so that name is the option's value.
 */
export function listCommunityFilterOptions(
  combinations: Combination[],
  name: FilterName,
): FilterOption[] {
  const options = combinations.map(record => buildOption(record, name));
  const optionsByLabel = new Map(options.map(item => [item.label, item]));
  const optionsByKey = new Map<string, FilterOption>();
  for (const option of optionsByLabel.values()) {
    const key = compactText(option.value);
    const first = optionsByKey.get(key);
    // A name that two manufacturers use is listed without either.
    optionsByKey.set(key, first ? { ...first, label: first.value } : option);
  }
  const distinctOptions = [...optionsByKey.values()];
  return name === 'ei'
    ? distinctOptions.sort((a, b) => Number(a.value) - Number(b.value))
    : distinctOptions;
}
