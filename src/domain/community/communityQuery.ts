import type { CatalogueReference, Developer, Film } from '../catalogue';
import type { Combination } from '../combination';
import { formatFilmName } from '../filmName';
import { findProduct } from '../products';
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

function matchesProduct(
  products: (Film | Developer)[],
  name: string,
  filter: string | undefined,
): boolean {
  const resolveName = (text: string) =>
    findProduct(products, text) ?? compactText(text);
  return filter === undefined || resolveName(name) === resolveName(filter);
}

/** Answers `query` from `combinations`, without the server. */
export function applyCommunityQuery(
  index: SearchIndex,
  { films, developers }: CatalogueReference,
  combinations: Combination[],
  { sort, q = '', film, developer, ei }: CommunityQuery,
): Combination[] {
  const readSortKey = SORT_KEY_READERS[sort];
  return searchCombinations(index, combinations, q)
    .map(({ combination }) => combination)
    .filter(
      record =>
        matchesProduct(films, record.film, film) &&
        matchesProduct(developers, record.developer, developer) &&
        (ei === undefined || record.ei === ei),
    )
    .sort((a, b) => readSortKey(b) - readSortKey(a));
}

function buildOption(
  { films, developers }: CatalogueReference,
  record: Combination,
  name: FilterName,
): FilterOption {
  if (name === 'film') {
    const known = findProduct(films, record.film);
    const film = known?.name ?? record.film;
    const manufacturer = record.manufacturer || (known?.manufacturer ?? '');
    return { value: film, label: formatFilmName({ manufacturer, film }) };
  }
  const value =
    name === 'developer'
      ? (findProduct(developers, record.developer)?.name ?? record.developer)
      : String(record.ei);
  return { value, label: value };
}

/**
 * Lists the films, developers or EIs of `combinations`. The server filters by
 * a film's name without its manufacturer, so that name is the option's value.
 */
export function listCommunityFilterOptions(
  reference: CatalogueReference,
  combinations: Combination[],
  name: FilterName,
): FilterOption[] {
  const options = combinations.map(record =>
    buildOption(reference, record, name),
  );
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
