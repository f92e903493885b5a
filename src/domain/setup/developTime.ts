import type { Combination } from '../combination';
import { type ListedTime, listTimesByTemperature } from '../listedTimes';
import { clamp } from '../numbers';
import type { TemperatureUnit } from '../preferences';
import {
  canCompensateTemperature,
  convertFromCelsius,
  convertToCelsius,
  estimateDevelopSeconds,
  findKnownTime,
  listKnownTimes,
} from '../temperature';

/** The temperatures for which Timer setup estimates a time. */
export const ESTIMATE_RANGE_C = { min: 5, max: 45 };

const STEP_DEGREES: Record<TemperatureUnit, number> = { C: 0.5, F: 1 };

export interface DevelopTime extends Omit<ListedTime, 'kind'> {
  /** `computed` is a variation that follows the base time by formula. */
  origin: 'listed' | 'computed' | 'estimate';
}

/** Returns the base time and every variation, coldest first. */
export function listDevelopTimes(combination: Combination): DevelopTime[] {
  return listTimesByTemperature(combination).map(({ kind, ...time }) => ({
    ...time,
    origin: kind === 'computed' ? 'computed' : 'listed',
  }));
}

/**
 * Returns the time at `tempC`. A record that cannot be compensated returns its
 * nearest listed temperature instead.
 */
export function resolveDevelopTime(
  combination: Combination,
  tempC: number,
): DevelopTime {
  const times = listDevelopTimes(combination);
  const nearest = times.reduce((best, time) =>
    Math.abs(time.tempC - tempC) < Math.abs(best.tempC - tempC) ? time : best,
  );
  if (nearest.tempC === tempC || !canCompensateTemperature(combination)) {
    return nearest;
  }
  const listed = findKnownTime(
    times.filter(time => time.origin === 'listed'),
    tempC,
  );
  if (listed) {
    return { ...listed, tempC };
  }
  return {
    tempC,
    seconds: estimateDevelopSeconds(listKnownTimes(combination), tempC),
    origin: 'estimate',
    variationId: null,
  };
}

/** Returns the next warmer (1) or colder (-1) temperature, or null at the end. */
export function findAdjacentTemperature(
  combination: Combination,
  tempC: number,
  direction: 1 | -1,
  unit: TemperatureUnit,
): number | null {
  const isBeyond = (candidate: number) => (candidate - tempC) * direction > 0;
  if (!canCompensateTemperature(combination)) {
    const candidates = listDevelopTimes(combination)
      .map(time => time.tempC)
      .filter(isBeyond);
    return candidates.at(direction === 1 ? 0 : -1) ?? null;
  }
  const stepDegrees = STEP_DEGREES[unit];
  const round = direction === 1 ? Math.floor : Math.ceil;
  const stepIndex = round(convertFromCelsius(tempC, unit) / stepDegrees);
  const adjacent = clamp(
    convertToCelsius((stepIndex + direction) * stepDegrees, unit),
    ESTIMATE_RANGE_C.min,
    ESTIMATE_RANGE_C.max,
  );
  return isBeyond(adjacent) ? adjacent : null;
}
