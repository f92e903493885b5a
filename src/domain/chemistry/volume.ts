import { roundToTenth } from '../numbers';
import type { Preferences } from '../preferences';

type VolumeUnit = Preferences['volumeUnit'];

const ML_PER_US_FLUID_OUNCE = 29.5735;

export const VOLUME_RANGE_ML = { min: 50, max: 20000 };

export function isValidVolume(volumeMl: number | null): volumeMl is number {
  return (
    volumeMl !== null &&
    volumeMl >= VOLUME_RANGE_ML.min &&
    volumeMl <= VOLUME_RANGE_ML.max
  );
}

/** Converts an entered value to the stored form: ml with one decimal. */
export function convertToMillilitres(value: number, unit: VolumeUnit): number {
  return roundToTenth(unit === 'ml' ? value : value * ML_PER_US_FLUID_OUNCE);
}

/** Converts a stored volume for display: 0.1 ml or 0.01 fl oz. */
export function convertFromMillilitres(ml: number, unit: VolumeUnit): number {
  return unit === 'ml'
    ? roundToTenth(ml)
    : Math.round((ml / ML_PER_US_FLUID_OUNCE) * 100) / 100;
}
