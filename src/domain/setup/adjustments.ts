import { isContinuous } from '../agitation';
import type { AgitationPattern } from '../agitationScheme';
import type { CatalogueReference, PushPullTime } from '../catalogue';
import { isDeveloperNamed } from '../chemistry/developerName';
import type { Combination } from '../combination';
import { findFilm } from '../exposure';
import { canCompensateTemperature, type KnownTime } from '../temperature';

/** Ilford's upper bound. Kodak publishes no reduction. */
export const MAX_ROTARY_REDUCTION_PERCENT = 15;

export const PERCENT_RANGE = { min: -50, max: 200 };

export function isForContinuousAgitation(
  combination: Combination,
  developPattern: AgitationPattern | undefined,
): boolean {
  return (
    !!combination.publication?.rotary ||
    (developPattern !== undefined && isContinuous(developPattern))
  );
}

/** A time for rotary or continuous agitation already includes the reduction. */
export function canReduceForRotary(
  combination: Combination,
  developPattern: AgitationPattern | undefined,
): boolean {
  return (
    canCompensateTemperature(combination) &&
    !isForContinuousAgitation(combination, developPattern)
  );
}

export function computePushedSeconds(
  normalSeconds: number,
  push: PushPullTime,
): number {
  return push.seconds ?? normalSeconds + (push.deltaSeconds ?? 0);
}

/**
 * Returns the kit's published pushes that lengthen `normalTime` and pulls that
 * shorten it. A record that is itself a push or a pull has none.
 */
export function listPushPullTimes(
  combination: Combination,
  normalTime: KnownTime,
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
  if (!isNormalProcess) {
    return [];
  }
  const { tempC, seconds } = normalTime;
  return kit.pushPullTimes
    .filter(
      time =>
        time.tempC === tempC &&
        Math.sign(computePushedSeconds(seconds, time) - seconds) ===
          Math.sign(time.stops),
    )
    .sort((a, b) => a.stops - b.stops);
}

/** Returns the exposure index that a push or pull of `stops` develops for. */
export function computePushedEi(ei: number, stops: number): number {
  return Math.round(ei * 2 ** stops);
}
