import type { Combination } from './combination';

/** Returns, for example, `ID-11 1+1`. */
export function formatDeveloper(
  combination: Pick<Combination, 'developer' | 'dilution'>,
): string {
  return `${combination.developer} ${combination.dilution}`.trim();
}

/** Returns, for example, `HP5 Plus · ID-11 1+1`. */
export function formatCombinationTitle(
  combination: Pick<Combination, 'film' | 'developer' | 'dilution'>,
): string {
  return `${combination.film} · ${formatDeveloper(combination)}`;
}
