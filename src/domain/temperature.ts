import type { Combination } from './combination';
import { roundToTenth } from './numbers';
import type { TemperatureUnit } from './preferences';

export const RELIABLE_RANGE_C = { min: 18, max: 26 };

const COMPENSATION_PER_DEGREE = 0.081;
const ESTIMATE_ROUNDING_SECONDS = 5;
const KNOWN_TIME_TOLERANCE_C = 0.2;

export interface KnownTime {
  tempC: number;
  seconds: number;
}

function roundEstimate(seconds: number): number {
  return (
    Math.round(seconds / ESTIMATE_ROUNDING_SECONDS) * ESTIMATE_ROUNDING_SECONDS
  );
}

export function computeCompensatedSeconds(
  baseSeconds: number,
  baseTempC: number,
  tempC: number,
): number {
  return roundEstimate(
    baseSeconds * Math.exp(-COMPENSATION_PER_DEGREE * (tempC - baseTempC)),
  );
}

export function isInReliableRange(tempC: number): boolean {
  return tempC >= RELIABLE_RANGE_C.min && tempC <= RELIABLE_RANGE_C.max;
}

export function canCompensateTemperature(
  combination: Pick<Combination, 'process' | 'temperatureCompensated'>,
): boolean {
  return combination.process === 'bw' && combination.temperatureCompensated;
}

/** Returns the base time and the variations that were not computed. */
export function listKnownTimes(combination: Combination): KnownTime[] {
  return [
    { tempC: combination.baseTempC, seconds: combination.baseSeconds },
    ...combination.variations.filter(variation => !variation.computed),
  ];
}

function sortByDistance<T extends KnownTime>(times: T[], tempC: number): T[] {
  return [...times].sort(
    (a, b) => Math.abs(a.tempC - tempC) - Math.abs(b.tempC - tempC),
  );
}

/** Returns the nearest time if it lies within 0.2 °C of `tempC`. */
export function findKnownTime<T extends KnownTime>(
  knownTimes: T[],
  tempC: number,
): T | undefined {
  return sortByDistance(knownTimes, tempC).find(
    time =>
      roundToTenth(Math.abs(time.tempC - tempC)) <= KNOWN_TIME_TOLERANCE_C,
  );
}

/**
 * Returns a known time as it is. Between two known times it interpolates the
 * logarithm of time; beyond them it compensates from the nearest.
 */
export function estimateDevelopSeconds(
  knownTimes: KnownTime[],
  tempC: number,
): number {
  const match = findKnownTime(knownTimes, tempC);
  if (match) {
    return match.seconds;
  }
  const byDistance = sortByDistance(knownTimes, tempC);
  const colder = byDistance.find(time => time.tempC < tempC);
  const warmer = byDistance.find(time => time.tempC > tempC);
  if (colder && warmer) {
    const fraction = (tempC - colder.tempC) / (warmer.tempC - colder.tempC);
    return roundEstimate(
      colder.seconds * (warmer.seconds / colder.seconds) ** fraction,
    );
  }
  const nearest = colder ?? warmer;
  if (!nearest) {
    throw new RangeError('knownTimes must contain at least one time');
  }
  return computeCompensatedSeconds(nearest.seconds, nearest.tempC, tempC);
}

/** Converts an entered value to the stored form: °C with one decimal. */
export function convertToCelsius(value: number, unit: TemperatureUnit): number {
  return roundToTenth(unit === 'F' ? ((value - 32) * 5) / 9 : value);
}

/**
 * Converts a stored temperature for display. A whole or half °F value is
 * preferred when it is stored as `tempC`, so 71 °F does not return as 71.1 °F.
 */
export function convertFromCelsius(
  tempC: number,
  unit: TemperatureUnit,
): number {
  if (unit === 'C') {
    return tempC;
  }
  const fahrenheit = (tempC * 9) / 5 + 32;
  const nearestHalf = Math.round(fahrenheit * 2) / 2;
  return convertToCelsius(nearestHalf, 'F') === tempC
    ? nearestHalf
    : roundToTenth(fahrenheit);
}
