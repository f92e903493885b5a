import type { CatalogueSnapshot } from '../catalogue';
import { parseQueryFields } from './parseQueryFields';

const { reference } = jest.requireActual<CatalogueSnapshot>(
  '../../assets/catalogue/snapshot.json',
);

test.each([
  ['hp5 id11 1:1', 'HP5 Plus', 400, 'ID-11', '1+1'],
  ['d76 trix 1600', 'Tri-X 400', 1600, 'D-76', ''],
  ['kentmere 400 ei 800 hc110 b', 'Pan 400', 800, 'HC-110', 'B'],
  ['Svema 125 rodinal 1+50', 'Svema 125', 125, 'Rodinal', '1+50'],
  ['fp4 Caffenol C', 'FP4 Plus', 125, 'Caffenol C', ''],
  ['', '', null, '', ''],
])('reads "%s"', (query, film, ei, developer, dilution) => {
  expect(parseQueryFields(query, reference)).toMatchObject({
    film,
    ei,
    developer,
    dilution,
  });
});

test('the developer decides the process of a cross-processed film', () => {
  expect(parseQueryFields('velvia 50 cs41', reference).process).toBe('c41');
});
