import { isContinuous } from '../agitation';
import type { AgitationPattern } from '../agitationScheme';
import type { CatalogueReference, PushPullTime } from '../catalogue';
import { isDeveloperNamed } from '../chemistry/developerName';
import type { Combination } from '../combination';
import { findFilm } from '../exposure';
import { canCompensateTemperature } from '../temperature';

/** Ilford's upper bound. Kodak publishes no reduction. */
export const MAX_ROTARY_REDUCTION_PERCENT = 15;

export const PERCENT_RANGE = { min: -50, max: 200 };

/** A time for rotary or continuous agitation already includes the reduction. */
export function canReduceForRotary(
  combination: Combination,
  developPattern: AgitationPattern | undefined,
): boolean {
  const isForContinuousAgitation =
    combination.publication?.rotary ||
    (developPattern !== undefined && isContinuous(developPattern));
  return canCompensateTemperature(combination) && !isForContinuousAgitation;
}

/**
 * Returns the kit's published pushes and pulls at `tempC`. A record that is
 * itself a push or a pull has none.
 */
export function listPushPullTimes(
  combination: Combination,
  tempC: number,
  { kits, films }: Pick<CatalogueReference, 'kits' | 'films'>,
): PushPullTime[] {
  const kit = kits.find(({ developer }) =>
    isDeveloperNamed(combination.developer, [developer]),
  );
  if (!kit) {
    return [];
  }
  const boxIso = findFilm(films, combination)?.boxIso;
  const kitSeconds = kit.steps.find(step => step.kind === 'develop')?.seconds;
  // Without a box speed, only the kit's own time shows a normal process.
  const isNormalProcess =
    boxIso === undefined
      ? combination.baseSeconds === kitSeconds
      : combination.ei === boxIso;
  return kit.pushPullTimes
    .filter(time => isNormalProcess && time.tempC === tempC)
    .sort((a, b) => a.stops - b.stops);
}

/** Returns the exposure index that a push or pull of `stops` develops for. */
export function computePushedEi(ei: number, stops: number): number {
  return Math.round(ei * 2 ** stops);
}
