import { buildCombination } from '../../testing/builders';
import type { CatalogueReference } from '../catalogue';
import { createSearchIndex } from '../search/searchIndex';
import {
  applyCommunityQuery,
  type CommunityQuery,
  listCommunityFilterOptions,
} from './communityQuery';

const { reference } = jest.requireActual<{ reference: CatalogueReference }>(
  '../../assets/catalogue/snapshot.json',
);
const BY_NAME = buildCombination({ film: 'HP5 Plus', developer: 'Rodinal' });
const BY_ALIAS = buildCombination({
  film: 'hp5+',
  manufacturer: '',
  developer: 'Adonal',
});
const UNKNOWN = buildCombination({ film: 'HP5 Cine', developer: 'Home brew' });
const RECORDS = [BY_NAME, BY_ALIAS, UNKNOWN];

function applyFilters(filters: Omit<CommunityQuery, 'sort'>) {
  const index = createSearchIndex(reference);
  const query = { sort: 'used', ...filters } as const;
  return new Set(applyCommunityQuery(index, reference, RECORDS, query));
}

test.each([{ film: 'HP5 Plus' }, { developer: 'Rodinal' }])(
  'the filter %j matches every spelling of the product',
  filters => {
    expect(applyFilters(filters)).toEqual(new Set([BY_NAME, BY_ALIAS]));
  },
);

test('a name outside the catalogue matches in any case and spacing', () => {
  expect(applyFilters({ developer: 'homebrew' })).toEqual(new Set([UNKNOWN]));
});

test.each([
  ['film', ['Ilford HP5 Plus', 'Ilford HP5 Cine']],
  ['developer', ['Rodinal', 'Home brew']],
] as const)('a %s is listed once, by its catalogue name', (name, labels) => {
  const options = listCommunityFilterOptions(reference, RECORDS, name);

  expect(options.map(({ label }) => label)).toEqual(labels);
});
