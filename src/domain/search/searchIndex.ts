import type { CatalogueReference } from '../catalogue';
import type { Combination } from '../combination';
import {
  findDilutionLetter,
  isStandDevelopment,
  listFormats,
} from '../combinationTraits';
import { parseDilution } from '../dilution';
import { computePushStops, findFilm } from '../exposure';
import { formatFilmName } from '../filmName';
import { findProduct } from '../products';
import { splitQuery } from './query';
import { buildTerms, compactText } from './text';
import { createVocabulary, type Field } from './vocabulary';

/** The number of new records that `getEntries` indexes within about a frame. */
export const INDEXING_BATCH_SIZE = 50;

/** A match in the film's name outweighs any other. */
const FILM_WEIGHT = 4;
const DEFAULT_WEIGHT = 2;

const FORMAT_NAMES = {
  '35mm': ['35mm', '135'],
  '120': ['120', 'medium'],
  sheet: ['sheet', 'large', '4x5', '5x7', '8x10'],
  other: [],
};
const PROCESS_NAMES = { bw: ['bw'], c41: ['c41'], e6: ['e6', 'slide'] };
const STOCK_NAMES = ['stock', 'undiluted', '1+0', 'Stammlösung'];

/** A film or developer, under its catalogue name where it has one. */
export interface ProductField extends Field {
  label: string;
  /** Equal for every spelling of one product. */
  key: string;
}

/** A record as its fields. Records with equal values share a field. */
export interface SearchEntry {
  combination: Combination;
  film: ProductField & { boxIso?: number };
  developer: ProductField;
  dilution: Field;
  exposure: Field;
  traits: Field;
}

export type SearchIndex = ReturnType<typeof createSearchIndex>;

function memoize<Value>(
  getKey: (combination: Combination) => string,
  build: (combination: Combination) => Value,
): (combination: Combination) => Value {
  const valuesByKey = new Map<string, Value>();
  return combination => {
    const key = getKey(combination);
    const value = valuesByKey.get(key) ?? build(combination);
    valuesByKey.set(key, value);
    return value;
  };
}

function listDilutionTerms(combination: Combination): string[] {
  const parsed = parseDilution(combination.developer, combination.dilution);
  const parts = parsed ? [...parsed.concentrateParts, parsed.waterParts] : [];
  return [
    combination.dilution,
    parts.join('+'),
    findDilutionLetter(combination) ?? '',
    ...(parsed?.waterParts === 0 ? STOCK_NAMES : []),
  ].flatMap(splitQuery);
}

function listExposureTerms(ei: number, boxIso = ei): string[] {
  const stops = computePushStops(ei, boxIso);
  if (stops === 0) {
    return [String(ei)];
  }
  const direction = stops > 0 ? 'push' : 'pull';
  const stopCount = Number.isInteger(stops) ? Math.abs(stops) : '';
  return [String(ei), `${direction}ed`, ...buildTerms(direction + stopCount)];
}

function listTraitTerms(combination: Combination): string[] {
  return [
    ...listFormats(combination).flatMap(format => FORMAT_NAMES[format]),
    ...PROCESS_NAMES[combination.process],
    ...(combination.publication?.rotary ? ['rotary'] : []),
    ...(isStandDevelopment(combination) ? ['stand'] : []),
  ];
}

/** Indexes each record on first use, so an edit costs one record's work. */
export function createSearchIndex({ films, developers }: CatalogueReference) {
  const vocabulary = createVocabulary();

  function addProduct(label: string, names: string[], weight: number) {
    const field = vocabulary.addField(names.flatMap(buildTerms), weight);
    return { ...field, label, key: compactText(label) };
  }

  const getFilmField = memoize(
    ({ manufacturer, film }) => `${manufacturer}\n${film}`,
    combination => {
      const typedName = formatFilmName(combination);
      const film = findFilm(films, combination);
      const label = film
        ? formatFilmName({ manufacturer: film.manufacturer, film: film.name })
        : typedName;
      const names = [
        typedName,
        `${label} ${film?.boxIso ?? ''}`,
        ...(film?.aliases ?? []),
      ];
      return { ...addProduct(label, names, FILM_WEIGHT), boxIso: film?.boxIso };
    },
  );

  const getDeveloperField = memoize(
    ({ developer }) => developer,
    ({ developer: typedName }) => {
      const developer = findProduct(developers, typedName);
      const names = developer
        ? [developer.name, developer.manufacturer, ...developer.aliases]
        : [];
      return addProduct(
        developer?.name ?? typedName,
        [typedName, ...names],
        DEFAULT_WEIGHT,
      );
    },
  );

  const getDilutionField = memoize(
    ({ developer, dilution }) => `${developer}\n${dilution}`,
    combination =>
      vocabulary.addField(listDilutionTerms(combination), DEFAULT_WEIGHT),
  );

  const getExposureField = memoize(
    combination => `${combination.ei}\n${getFilmField(combination).boxIso}`,
    combination =>
      vocabulary.addField(
        listExposureTerms(combination.ei, getFilmField(combination).boxIso),
        DEFAULT_WEIGHT,
      ),
  );

  const getTraitsField = memoize(
    combination => listTraitTerms(combination).join(),
    // Traits narrow the results without reordering them.
    combination => vocabulary.addField(listTraitTerms(combination), 0),
  );

  const entriesByRecord = new WeakMap<Combination, SearchEntry>();
  const entriesByList = new WeakMap<Combination[], SearchEntry[]>();

  function addEntry(combination: Combination): SearchEntry {
    const entry = {
      combination,
      film: getFilmField(combination),
      developer: getDeveloperField(combination),
      dilution: getDilutionField(combination),
      exposure: getExposureField(combination),
      traits: getTraitsField(combination),
    };
    entriesByRecord.set(combination, entry);
    return entry;
  }

  function getEntries(combinations: Combination[]): SearchEntry[] {
    const entries =
      entriesByList.get(combinations) ??
      combinations.map(
        combination =>
          entriesByRecord.get(combination) ?? addEntry(combination),
      );
    entriesByList.set(combinations, entries);
    return entries;
  }

  return { vocabulary, getEntries };
}
