import type { Combination } from './combination';
import type { TemperatureUnit } from './preferences';
import {
  convertToCelsius,
  estimateDevelopSeconds,
  findKnownTime,
  isInReliableRange,
  type KnownTime,
  listKnownTimes,
  RELIABLE_RANGE_C,
} from './temperature';

/** Whole values in each unit that lie within the reliable range. */
const AXIS_TEMPERATURES = { C: [18, 20, 22, 24, 26], F: [65, 68, 72, 75, 78] };

export interface ChartPoint extends KnownTime {
  isEstimate: boolean;
}

interface TemperatureChartData {
  /** One point per labelled temperature. */
  ticks: ChartPoint[];
  /** The ticks and the known times between them, coldest first. */
  points: ChartPoint[];
}

/** Returns the times that Timer setup uses across the reliable range. */
export function buildTemperatureChart(
  combination: Combination,
  unit: TemperatureUnit,
): TemperatureChartData {
  const knownTimes = listKnownTimes(combination);
  const buildPoint = (tempC: number): ChartPoint => ({
    tempC,
    seconds: estimateDevelopSeconds(knownTimes, tempC),
    isEstimate: findKnownTime(knownTimes, tempC) === undefined,
  });
  const ticks = AXIS_TEMPERATURES[unit].map(value =>
    buildPoint(convertToCelsius(value, unit)),
  );
  const otherPoints = knownTimes
    .filter(
      ({ tempC }) => isInReliableRange(tempC) && !findKnownTime(ticks, tempC),
    )
    .map(({ tempC }) => buildPoint(tempC));
  return {
    ticks,
    points: [...ticks, ...otherPoints].sort((a, b) => a.tempC - b.tempC),
  };
}

/** Returns 0 at the cold end of the reliable range and 1 at its warm end. */
export function computeRangeFraction(tempC: number): number {
  const { min, max } = RELIABLE_RANGE_C;
  return (tempC - min) / (max - min);
}
