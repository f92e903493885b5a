import snapshot from '../../assets/catalogue/snapshot.json';
import { buildCombination } from '../../testing/builders';
import type { Combination } from '../combination';
import { groupByFilm, sortCatalogue } from './catalogueOrder';
import { type Filters, listFilterOptions } from './filters';
import { searchCombinations } from './search';
import { createSearchIndex, type SearchEntry } from './searchIndex';

const index = createSearchIndex(snapshot.reference);
const catalogue = sortCatalogue(index, snapshot.items);

function searchCatalogue(query: string, filters?: Filters): SearchEntry[] {
  return searchCombinations(index, catalogue, query, filters);
}

function searchRecords(
  records: Combination[],
  query: string,
  filters?: Filters,
): Combination[] {
  return searchCombinations(index, records, query, filters).map(
    entry => entry.combination,
  );
}

function formatFirstResult(query: string): string | undefined {
  const [first] = searchRecords(catalogue, query);
  return (
    first && `${first.film} @${first.ei} ${first.developer} ${first.dilution}`
  );
}

function listDilutions(query: string): string[] {
  const records = searchRecords(catalogue, query);
  return [...new Set(records.map(record => record.dilution))];
}

const FIRST_RESULTS = [
  ['hp5 id11 1:1', 'HP5 Plus @400 ID-11 1+1'],
  ['1 + 1 ID-11 hp 5', 'HP5 Plus @400 ID-11 1+1'],
  ['trix 1600 d76', 'Tri-X 400 @1600 D-76 stock'],
  ['trix1600', 'Tri-X 400 @1600 D-76 stock'],
  ['tri x 400 rodinal 1 50', 'Tri-X 400 @400 Rodinal 1+50'],
  ['400tx', 'Tri-X 400 @400 D-76 stock'],
  ['kentmere 400', 'Pan 400 @400 D-76 stock'],
  ['kentmeer 400', 'Pan 400 @400 D-76 stock'],
  ['hc110 b', 'HP5 Plus @400 HC-110 1+31'],
  ['hc110b', 'HP5 Plus @400 HC-110 1+31'],
  ['hc-110 dil b tri-x', 'Tri-X 400 @400 HC-110 1+31'],
  ['HP5+ @ 1600 in DD-X', 'HP5 Plus @1600 Ilfotec DD-X 1+4'],
  ['hp5 400 pushed to 1600 ddx', 'HP5 Plus @1600 Ilfotec DD-X 1+4'],
  ['hp5 push +2', 'HP5 Plus @1600 D-76 stock'],
  ['hp5 +2', 'HP5 Plus @1600 D-76 stock'],
  ['hp5 pushed 2 stops', 'HP5 Plus @1600 D-76 stock'],
  ['trix 1,600', 'Tri-X 400 @1600 D-76 stock'],
  ['hp5 35 mm d76 1 to 1', 'HP5 Plus @400 D-76 1+1'],
  ['hp5 medium format 24 degrees', 'HP5 Plus @400 D-76 stock'],
  ['hp5 id11 stammlösung', 'HP5 Plus @400 ID-11 stock'],
  ['ei800 hp5', 'HP5 Plus @800 D-76 stock'],
  ['t max 100', 'T-Max 100 @100 D-76 stock'],
  ['delta 400 3200', 'Delta 400 @3200 D-76 stock'],
  ['delta 3200 400', 'Delta 3200 @400 D-76 stock'],
  ['foma 100 r09 1/50', 'Fomapan 100 Classic @100 Fomadon R09 1+50'],
  ['microfen delta', 'Delta 400 @400 Microphen stock'],
  ['acros 2', 'Neopan 100 Acros II @100 D-76 stock'],
  ['pan f', 'Pan F Plus @50 D-76 stock'],
  ['fantôme hc110', 'Fantome Kino 8 @8 HC-110 1+31'],
  ['pancro pmk 1:2:100', 'Pancro 400 @400 PMK 1+2+100'],
  ['portra 400 c-41', 'Portra 400 @400 CineStill Cs41 stock'],
] as const;

describe('catalogue search', () => {
  it.each(FIRST_RESULTS)('puts first for "%s": %s', (query, expected) => {
    expect(formatFirstResult(query)).toBe(expected);
  });

  it.each(['hp5 id11 1:1', 'trix 1600 d76', 'kentmere 400', 'hc110 dil b'])(
    'has results after every keystroke of "%s"',
    query => {
      const prefixes = [...query].map((_, end) => query.slice(0, end + 1));
      expect(
        prefixes.filter(prefix => searchCatalogue(prefix).length === 0),
      ).toEqual([]);
    },
  );

  it('does not read 1+1 as the start of 1+14', () => {
    expect(listDilutions('hp5 1+1')).toEqual(['1+1']);
  });

  it('reads a letter as a dilution of HC-110', () => {
    expect(listDilutions('hc110 b')).toEqual(['1+31']);
  });

  it('does not read a letter as a dilution of another developer', () => {
    expect(searchCatalogue('ilfotec hc b hp5')).toEqual([]);
  });

  it('matches a number against the EI as well as the name', () => {
    const groups = groupByFilm(searchCatalogue('kentmere 400'));
    expect(groups.map(group => group.film.label)).toContain('Kentmere Pan 200');
  });

  it('never corrects a digit', () => {
    expect(searchCatalogue('hp4')).toEqual([]);
  });

  it('ignores a temperature', () => {
    expect(searchCatalogue('hp5 ddx 20°C')).toEqual(searchCatalogue('hp5 ddx'));
  });

  it('treats punctuation alone as an empty query', () => {
    expect(searchCatalogue('.*[(\\')).toHaveLength(catalogue.length);
  });

  it('finds nothing for more words than it can match', () => {
    expect(searchCatalogue('hp5 '.repeat(40))).toEqual([]);
  });
});

describe('catalogue order', () => {
  it('starts with a common film and developer at box speed', () => {
    expect(formatFirstResult('')).toBe('HP5 Plus @400 D-76 stock');
  });

  it('lists small-tank times before rotary ones', () => {
    const records = searchRecords(catalogue, 'trix 1600 d76');
    expect(records.map(record => record.publication?.rotary)).toEqual([
      false,
      false,
      true,
      true,
    ]);
  });

  it('lists roll film before sheet film', () => {
    const sheet = buildCombination({ format: 'sheet', baseSeconds: 300 });
    const roll = buildCombination({ format: '120' });
    expect(sortCatalogue(index, [sheet, roll])).toEqual([roll, sheet]);
  });
});

describe('search of personal records', () => {
  it('finds a record by the aliases of its catalogue film', () => {
    const record = buildCombination({ manufacturer: '', film: 'TriX' });
    expect(searchRecords([record], 'kodak 400tx')).toEqual([record]);
  });

  it('finds an HC-110 letter by its ratio', () => {
    const record = buildCombination({ developer: 'hc110', dilution: 'Dil. B' });
    expect(searchRecords([record], '1:31')).toEqual([record]);
  });

  it.each([
    ['Свема Фото 100', 'свема'],
    ['Weißfilm Spécial', 'weissfilm special'],
  ])('finds %s by "%s"', (film, query) => {
    const record = buildCombination({ film });
    expect(searchRecords([record], query)).toEqual([record]);
  });

  it('does not find an edited record by its former developer', () => {
    const record = buildCombination({ developer: 'Caffenol' });
    searchRecords([record], 'caffenol');
    expect(
      searchRecords([{ ...record, developer: 'D-23' }], 'caffenol'),
    ).toEqual([]);
  });
});

describe('filters', () => {
  it('matches any applicable format of a record', () => {
    const roll = buildCombination({ applicableFormats: ['35mm', '120'] });
    const format = { value: '120', label: '120' };
    expect(searchRecords([roll, buildCombination()], '', { format })).toEqual([
      roll,
    ]);
  });

  it('hides additions from other sources with manufacturer-only', () => {
    const [published, added] = [true, false].map(byManufacturer =>
      buildCombination({
        publication: { byManufacturer, rotary: false, agitationStated: true },
      }),
    );
    expect(
      searchRecords([published!, added!], '', { manufacturerOnly: true }),
    ).toEqual([published]);
  });

  it('offers one option for all spellings of a film', () => {
    const entries = index.getEntries([
      buildCombination(),
      buildCombination({ manufacturer: '', film: 'hp5+' }),
    ]);
    expect(listFilterOptions(entries, 'film')).toMatchObject([
      { label: 'Ilford HP5 Plus', recordCount: 2 },
    ]);
  });

  it('offers EIs in numerical order', () => {
    const entries = index.getEntries(
      [1600, 50, 400].map(ei => buildCombination({ ei })),
    );
    expect(listFilterOptions(entries, 'ei').map(({ value }) => value)).toEqual([
      '50',
      '400',
      '1600',
    ]);
  });
});
