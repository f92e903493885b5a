import { z } from 'zod';
import { tankSchema } from './setup/runSettings';
import { defaultStepsSchema, INITIAL_DEFAULT_STEPS } from './steps';

export const RUN_COLORS = ['red', 'amber', 'dimWhite'] as const;
export const ALERT_SOUNDS = ['chime', 'beep', 'bell'] as const;
export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const ACCENTS = ['orange', 'green', 'blue', 'purple', 'pink'] as const;
export const BETWEEN_STEPS_MODES = ['continue', 'pour', 'wait'] as const;
export const LANGUAGES = ['en', 'de', 'fr', 'es'] as const;

export type RunColor = (typeof RUN_COLORS)[number];
export type AlertSound = (typeof ALERT_SOUNDS)[number];
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];
export type Accent = (typeof ACCENTS)[number];
export type Language = (typeof LANGUAGES)[number];

/** The inclusive limits of the numeric preferences and of their controls. */
export const PREFERENCE_RANGES = {
  brightness: { min: 20, max: 100 },
  fontScale: { min: 1, max: 2 },
  volume: { min: 0, max: 100 },
  leadInSeconds: { min: 0, max: 10 },
  pourSeconds: { min: 5, max: 60 },
  startDelaySeconds: { min: 0, max: 60 },
  drainWarningSeconds: { min: 0, max: 30 },
};

function createRangeSchema({ min, max }: { min: number; max: number }) {
  return z.number().min(min).max(max);
}

/** A field that is absent from stored data takes its default. */
export const preferencesSchema = z.object({
  color: z.enum(RUN_COLORS).default('red'),
  /** Percentage by which the Run palette is scaled. */
  brightness: createRangeSchema(PREFERENCE_RANGES.brightness)
    .int()
    .default(100),
  fontScale: createRangeSchema(PREFERENCE_RANGES.fontScale).default(1),
  sound: z.enum(ALERT_SOUNDS).default('chime'),
  volume: createRangeSchema(PREFERENCE_RANGES.volume).int().default(80),
  vibrate: z.boolean().default(true),
  alertInSilent: z.boolean().default(true),
  /** Off for users who do not want a locked screen to light up. */
  notifyInBackground: z.boolean().default(true),
  leadInSeconds: createRangeSchema(PREFERENCE_RANGES.leadInSeconds)
    .int()
    .default(5),
  unit: z.enum(TEMPERATURE_UNITS).default('C'),
  language: z.enum(['system', ...LANGUAGES]).default('system'),
  themeMode: z.enum(THEME_MODES).default('system'),
  accent: z.enum(ACCENTS).default('orange'),

  defaultSteps: defaultStepsSchema.default(INITIAL_DEFAULT_STEPS),

  betweenSteps: z.enum(BETWEEN_STEPS_MODES).default('continue'),
  pourSeconds: createRangeSchema(PREFERENCE_RANGES.pourSeconds)
    .int()
    .default(15),
  startDelaySeconds: createRangeSchema(PREFERENCE_RANGES.startDelaySeconds)
    .int()
    .default(0),
  /** 0 turns the warning off. */
  drainWarningSeconds: createRangeSchema(PREFERENCE_RANGES.drainWarningSeconds)
    .int()
    .default(10),
  inversionTicks: z.boolean().default(false),
  volumeUnit: z.enum(['ml', 'flOz']).default('ml'),
  tank: tankSchema.nullable().default(null),
  rollCount: z.int().min(1).default(1),
  countedWash: z.boolean().default(false),
  closedTankNoticeSeen: z.boolean().default(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
