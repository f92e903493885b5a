import type { Combination } from './combination';

/** Returns, for example, `Kentmere Pan 400`, but not `Foma Fomapan 100`. */
export function formatFilmName({
  manufacturer,
  film,
}: Pick<Combination, 'manufacturer' | 'film'>): string {
  return film.toLowerCase().startsWith(manufacturer.toLowerCase())
    ? film
    : `${manufacturer} ${film}`;
}
