import type { Combination } from '../combination';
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

export interface VariationValues {
  id: string;
  tempC: number | null;
  seconds: number | null;
  computed: boolean;
}

export interface VariationErrors {
  tempC?: InputErrorKey;
  seconds?: InputErrorKey;
}

/** Returns null when a value is missing or `base` cannot be compensated. */
export function computeVariationSeconds(
  base: VariationBase,
  tempC: number | null,
): number | null {
  const { baseSeconds, baseTempC } = base;
  return canCompensateTemperature(base) &&
    baseSeconds !== null &&
    baseTempC !== null &&
    tempC !== null &&
    isWithinLimit('tempC', tempC) &&
    isWithinLimit('tempC', baseTempC)
    ? computeCompensatedSeconds(baseSeconds, baseTempC, tempC)
    : null;
}

/** Gives each computed variation the time that follows from `base`. */
export function recomputeVariations<T extends VariationValues>(
  base: VariationBase,
  variations: T[],
): T[] {
  return variations.map(variation => {
    const seconds = computeVariationSeconds(base, variation.tempC);
    return variation.computed && seconds !== null
      ? { ...variation, seconds }
      : variation;
  });
}

/** Checks a recomputed `variation` against `base` and the other `variations`. */
export function findVariationErrors(
  base: VariationBase,
  variations: VariationValues[],
  { id, tempC, seconds, computed }: VariationValues,
): VariationErrors {
  const errors: VariationErrors = {};
  if (tempC === null || !isWithinLimit('tempC', tempC)) {
    errors.tempC = 'tempC';
  } else if (
    tempC === base.baseTempC ||
    variations.some(other => other.id !== id && other.tempC === tempC)
  ) {
    errors.tempC = 'duplicateTemperature';
  }
  if (computed && !canCompensateTemperature(base)) {
    errors.seconds = 'notComputable';
  } else if (seconds === null || !isWithinLimit('variationSeconds', seconds)) {
    errors.seconds = 'variationSeconds';
  }
  return errors;
}
