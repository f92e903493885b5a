interface Limit {
  min: number;
  max: number;
  /** Selects the error text. `duration` is in seconds and shown as m:ss. */
  unit: 'characters' | 'items' | 'integer' | 'seconds' | 'duration' | 'celsius';
}

/** The inclusive limits of the editors' inputs, which equal the API's. */
export const INPUT_LIMITS = {
  film: { min: 1, max: 60, unit: 'characters' },
  manufacturer: { min: 0, max: 60, unit: 'characters' },
  ei: { min: 1, max: 12800, unit: 'integer' },
  developer: { min: 1, max: 60, unit: 'characters' },
  dilution: { min: 0, max: 20, unit: 'characters' },
  baseSeconds: { min: 10, max: 7200, unit: 'duration' },
  tempC: { min: 0, max: 100, unit: 'celsius' },
  notes: { min: 0, max: 500, unit: 'characters' },
  citation: { min: 0, max: 200, unit: 'characters' },
  caution: { min: 0, max: 500, unit: 'characters' },
  variations: { min: 0, max: 50, unit: 'items' },
  variationSeconds: { min: 5, max: 7200, unit: 'duration' },
  steps: { min: 0, max: 15, unit: 'items' },
  stepName: { min: 1, max: 30, unit: 'characters' },
  stepSeconds: { min: 5, max: 7200, unit: 'duration' },
  stepNote: { min: 0, max: 500, unit: 'characters' },
  schemeName: { min: 1, max: 60, unit: 'characters' },
  initialSeconds: { min: 0, max: 120, unit: 'seconds' },
  intervalSeconds: { min: 0, max: 600, unit: 'seconds' },
  agitateSeconds: { min: 0, max: 60, unit: 'seconds' },
  inversionCount: { min: 0, max: 100, unit: 'integer' },
  customEvents: { min: 0, max: 60, unit: 'items' },
  eventOffsetSeconds: { min: 0, max: 7200, unit: 'duration' },
  eventSeconds: { min: 1, max: 7200, unit: 'seconds' },
} satisfies Record<string, Limit>;

export type LimitName = keyof typeof INPUT_LIMITS;

export function isLimitName(name: string): name is LimitName {
  return Object.hasOwn(INPUT_LIMITS, name);
}

export function isWithinLimit(name: LimitName, value: number): boolean {
  return value >= INPUT_LIMITS[name].min && value <= INPUT_LIMITS[name].max;
}

/** Counts code points, as the server does: an emoji is not two characters. */
export function countCharacters(text: string): number {
  return [...text].length;
}
