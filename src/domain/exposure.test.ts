import snapshot from '../assets/catalogue/snapshot.json';
import { computePushStops, findFilm, formatStops } from './exposure';

const { films } = snapshot.reference;

it.each([
  [1600, 400, '+2'],
  [12500, 3200, '+2'],
  [200, 125, '+⅔'],
  [50, 125, '−1⅓'],
])('describes EI %i on ISO %i film as %s stops', (ei, boxIso, expected) => {
  expect(formatStops(computePushStops(ei, boxIso))).toBe(expected);
});

it('finds every catalogue film by its own name', () => {
  expect(
    films.map(({ manufacturer, name }) =>
      findFilm(films, { manufacturer, film: name }),
    ),
  ).toEqual(films);
});

it('does not mistake another maker’s film of the same name', () => {
  expect(
    findFilm(films, { manufacturer: 'Ilford', film: 'Pan 400' }),
  ).toBeUndefined();
});
