import type { Film } from './catalogue';
import type { Combination } from './combination';
import { formatFilmName } from './filmName';
import { findProduct } from './products';

const FRACTIONS = ['', '⅓', '⅔'];

export function findFilm(
  films: Film[],
  combination: Pick<Combination, 'manufacturer' | 'film'>,
): Film | undefined {
  return findProduct(films, formatFilmName(combination));
}

/** Returns the push (positive) or pull (negative) to a third of a stop. */
export function computePushStops(ei: number, boxIso: number): number {
  return Math.round(Math.log2(ei / boxIso) * 3) / 3;
}

/** Returns, for example, `+2`, `+1⅓` or `−⅔`. `stops` must not be 0. */
export function formatStops(stops: number): string {
  const thirds = Math.round(Math.abs(stops) * 3);
  const whole = Math.floor(thirds / 3) || '';
  return `${stops > 0 ? '+' : '−'}${whole}${FRACTIONS[thirds % 3]}`;
}
