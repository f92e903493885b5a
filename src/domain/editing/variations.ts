import type { Combination, Variation } from '../combination';
import {
  canCompensateTemperature,
  computeCompensatedSeconds,
} from '../temperature';
import { isWithinLimit } from './limits';
import type { InputErrorKey } from './rules';

/** What a variation depends on. A number is null while its field is empty. */
export interface VariationBase extends Pick<
  Combination,
  'process' | 'temperatureCompensated'
> {
  baseSeconds: number | null;
  baseTempC: number | null;
}

/** Returns null when `base` is incomplete or cannot be compensated. */
export function computeVariationSeconds(
  base: VariationBase,
  tempC: number,
): number | null {
  const { baseSeconds, baseTempC } = base;
  return canCompensateTemperature(base) &&
    baseSeconds !== null &&
    baseTempC !== null
    ? computeCompensatedSeconds(baseSeconds, baseTempC, tempC)
    : null;
}

/** Recomputes the computed variations, and sorts all by temperature. */
export function resolveVariations(
  base: VariationBase,
  variations: Variation[],
): Variation[] {
  return variations
    .map(variation => ({
      ...variation,
      seconds:
        (variation.computed
          ? computeVariationSeconds(base, variation.tempC)
          : null) ?? variation.seconds,
    }))
    .sort((a, b) => a.tempC - b.tempC);
}

/** Checks a resolved `variation` against `base` and the record's `variations`. */
export function findVariationError(
  base: VariationBase,
  variations: Variation[],
  variation: Variation,
): InputErrorKey | undefined {
  const isDuplicate =
    variation.tempC === base.baseTempC ||
    variations.some(
      other => other.id !== variation.id && other.tempC === variation.tempC,
    );
  if (isDuplicate) {
    return 'duplicateTemperature';
  }
  if (variation.computed && !canCompensateTemperature(base)) {
    return 'notComputable';
  }
  return isWithinLimit('variationSeconds', variation.seconds)
    ? undefined
    : 'variationSeconds';
}
