import { z } from 'zod';

export const tankSchema = z.object({
  /** Null for a volume that the user typed. */
  presetId: z.string().nullable(),
  volumeMl: z.number().positive(),
});

/** Everything chosen in Timer setup: enough to log a run and to repeat it. */
export const runSettingsSchema = z.object({
  tempC: z.number(),
  /**
   * Times typed by the user, which replace every calculation. An override
   * applies to the step at `stepIndex` while that has `stepName`, and otherwise
   * to the only step with `stepName`.
   */
  stepOverrides: z.array(
    z.object({
      stepIndex: z.int().nonnegative(),
      stepName: z.string(),
      seconds: z.int().positive(),
    }),
  ),
  tank: tankSchema.nullable(),
  rollCount: z.int().positive(),
  /** `name` keeps a log entry readable after the batch is deleted. */
  batch: z.object({ id: z.string(), name: z.string() }).nullable(),
  adjustments: z.object({
    rotary: z.boolean(),
    /** Applies only while `rotary` is true. */
    rotaryReductionPercent: z.number().nonnegative(),
    /** Signed change of the develop time: -20 shortens it by a fifth. */
    percent: z.number().gt(-100),
    /** A kit's published push (positive) or pull (negative). 0 is neither. */
    pushStops: z.number(),
  }),
  /** Replaces the final wash with fills of 5, 10 and 20 inversions. */
  countedWash: z.boolean(),
});

export type RunSettings = z.infer<typeof runSettingsSchema>;
export type Adjustments = RunSettings['adjustments'];
export type Tank = z.infer<typeof tankSchema>;

export const NO_ADJUSTMENTS: Adjustments = {
  rotary: false,
  rotaryReductionPercent: 0,
  percent: 0,
  pushStops: 0,
};
