import type { Combination, FilmFormat } from './combination';
import { isSameDilution, parseDilution } from './dilution';

const HC_110_LETTERS = [...'ABCDEFGH'];
const MIN_STAND_SECONDS = 30 * 60;

export function listFormats(combination: Combination): FilmFormat[] {
  return combination.applicableFormats ?? [combination.format];
}

export function isStandDevelopment(combination: Combination): boolean {
  return (
    combination.process === 'bw' &&
    !combination.temperatureCompensated &&
    combination.baseSeconds >= MIN_STAND_SECONDS
  );
}

/** Returns `B` for HC-110 at `1+31`. Other developers have no letters. */
export function findDilutionLetter({
  developer,
  dilution,
}: Pick<Combination, 'developer' | 'dilution'>): string | undefined {
  return parseDilution(developer, 'A')
    ? HC_110_LETTERS.find(letter => isSameDilution(developer, letter, dilution))
    : undefined;
}

/** Returns, for example, `ID-11 1+1` or `HC-110 B (1+31)`. */
export function formatDeveloperWithLetter(combination: Combination): string {
  const { developer, dilution } = combination;
  const letter = /^\d[^(]*$/.test(dilution) && findDilutionLetter(combination);
  return `${developer} ${letter ? `${letter} (${dilution})` : dilution}`.trim();
}
