import { listFormats } from '../combinationTraits';
import type { SearchEntry } from './searchIndex';

/** For each filter, the values of it that a record has. */
const VALUE_READERS = {
  source: ({ combination }) => [combination.source],
  film: ({ film }) => [film.key],
  developer: ({ developer }) => [developer.key],
  ei: ({ combination }) => [String(combination.ei)],
  manufacturer: ({ combination }) => [combination.manufacturer],
  format: ({ combination }) => listFormats(combination),
  process: ({ combination }) => [combination.process],
} satisfies Record<string, (entry: SearchEntry) => string[]>;

export type FilterName = keyof typeof VALUE_READERS;

export interface FilterOption {
  value: string;
  /** Equals `value`, except for a film or a developer. */
  label: string;
}

export type Filters = Partial<Record<FilterName, FilterOption>> & {
  /** Keeps the times published by the maker of the film or the developer. */
  manufacturerOnly?: boolean;
};

const FILTER_NAMES = Object.keys(VALUE_READERS) as FilterName[];

export function hasActiveFilter(filters: Filters): boolean {
  return Object.values(filters).some(Boolean);
}

export function filterEntries(
  entries: SearchEntry[],
  filters: Filters,
): SearchEntry[] {
  let matches = entries;
  for (const name of FILTER_NAMES) {
    const readValues: (entry: SearchEntry) => string[] = VALUE_READERS[name];
    const option = filters[name];
    if (option) {
      matches = matches.filter(entry =>
        readValues(entry).includes(option.value),
      );
    }
  }
  return filters.manufacturerOnly
    ? matches.filter(entry => entry.combination.publication?.byManufacturer)
    : matches;
}

export interface CountedOption extends FilterOption {
  recordCount: number;
}

/** EIs are in numerical order; other options follow the order of `entries`. */
export function listFilterOptions(
  entries: SearchEntry[],
  name: FilterName,
): CountedOption[] {
  const optionsByValue = new Map<string, CountedOption>();
  for (const entry of entries) {
    for (const value of VALUE_READERS[name](entry)) {
      const label =
        name === 'film' || name === 'developer' ? entry[name].label : value;
      const recordCount = (optionsByValue.get(value)?.recordCount ?? 0) + 1;
      optionsByValue.set(value, { value, label, recordCount });
    }
  }
  const options = [...optionsByValue.values()];
  return name === 'ei'
    ? options.sort((a, b) => Number(a.value) - Number(b.value))
    : options;
}
