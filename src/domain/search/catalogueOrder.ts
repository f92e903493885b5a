import type { Combination } from '../combination';
import { listFormats } from '../combinationTraits';
import type { ProductField, SearchEntry, SearchIndex } from './searchIndex';
import { compactText } from './text';

// An editorial choice of widely sold products. Others follow alphabetically.
const COMMON_FILMS = [
  'Ilford HP5 Plus',
  'Kodak Tri-X 400',
  'Kentmere Pan 400',
  'Fomapan 100 Classic',
  'Ilford FP4 Plus',
  'Kodak Portra 400',
  'Kodak Gold 200',
  'Kodak T-Max 400',
  'Kodak T-Max 100',
  'Ilford Delta 400',
  'Ilford Delta 100',
  'Fomapan 400 Action',
  'Kentmere Pan 100',
  'Ilford Delta 3200',
  'Fomapan 200 Creative',
  'Ilford Pan F Plus',
  'Fujifilm Neopan 100 Acros II',
  'Kodak T-Max P3200',
  'Kodak UltraMax 400',
  'Kodak Ektar 100',
  'CineStill 800T',
  'Kodak Ektachrome E100',
];
const COMMON_DEVELOPERS = [
  'D-76',
  'ID-11',
  'Rodinal',
  'HC-110',
  'XTOL',
  'Ilfotec DD-X',
  'Ilfosol 3',
  'Df96 Monobath',
  'Microphen',
  'T-Max Developer',
  'Perceptol',
  'Ilfotec HC',
  'Ilfotec LC29',
  'CineStill Cs41',
  'Adox C-TEC 41',
  'Bellini C-41',
  'Unicolor C-41',
];

function createProductComparator(commonNames: string[]) {
  const ranksByKey = new Map(
    commonNames.map((name, rank) => [compactText(name), rank]),
  );
  const getRank = ({ key }: ProductField) =>
    ranksByKey.get(key) ?? commonNames.length;
  return (a: ProductField, b: ProductField): number =>
    a.key === b.key ? 0 : getRank(a) - getRank(b) || (a.key < b.key ? -1 : 1);
}

const compareFilms = createProductComparator(COMMON_FILMS);
const compareDevelopers = createProductComparator(COMMON_DEVELOPERS);

/** 0 for roll film in a small tank at box speed; higher for rarer uses. */
function computeRarity({ combination, film }: SearchEntry): number {
  const isSheetOnly = listFormats(combination).every(
    format => format === 'sheet',
  );
  return (
    (combination.publication?.rotary ? 4 : 0) +
    (isSheetOnly ? 2 : 0) +
    (combination.ei === film.boxIso ? 0 : 1)
  );
}

export interface FilmGroup {
  film: ProductField;
  entries: SearchEntry[];
}

/** Groups and their entries keep the order in which they first appear. */
export function groupByFilm(entries: SearchEntry[]): FilmGroup[] {
  const groupsByKey = new Map<string, FilmGroup>();
  let group: FilmGroup | undefined;
  entries.forEach(entry => {
    const { film } = entry;
    if (group?.film !== film) {
      group = groupsByKey.get(film.key) ?? { film, entries: [] };
      groupsByKey.set(film.key, group);
    }
    group.entries.push(entry);
  });
  return [...groupsByKey.values()];
}

function sortFilmGroup({ entries }: FilmGroup): Combination[] {
  return entries
    .map(entry => ({ entry, rarity: computeRarity(entry) }))
    .sort(
      (a, b) =>
        a.rarity - b.rarity ||
        compareDevelopers(a.entry.developer, b.entry.developer) ||
        a.entry.combination.ei - b.entry.combination.ei ||
        a.entry.combination.baseSeconds - b.entry.combination.baseSeconds,
    )
    .map(({ entry }) => entry.combination);
}

/** Puts common films first and, within a film, its most common use. */
export function sortCatalogue(
  index: SearchIndex,
  combinations: Combination[],
): Combination[] {
  return groupByFilm(index.getEntries(combinations))
    .sort((a, b) => compareFilms(a.film, b.film))
    .flatMap(sortFilmGroup);
}
