import { z } from 'zod';
import { STEP_KINDS } from '../combination';
import { sum } from '../numbers';
import { agitationPatternSchema } from '../recordSchemas';
import { runSettingsSchema } from '../setup/runSettings';

const runStepSchema = z.object({
  /** As stored; `translateStepName` displays it. */
  name: z.string(),
  kind: z.enum(STEP_KINDS),
  seconds: z.number().positive(),
  tempC: z.number().optional(),
  tempCMax: z.number().optional(),
  note: z.string().optional(),
  /** Null for a step without agitation cues. */
  agitation: agitationPatternSchema.nullable(),
  /** Inversions per interval, where the scheme counts them. */
  inversionCount: z.number().positive().optional(),
  /** Shows a steady label. `agitation` is ignored. */
  isRotary: z.boolean().optional(),
  /** Makes the step one fill of a counted wash. `agitation` is ignored. */
  countedInversions: z.int().positive().optional(),
  /** What to do with the drained bath. Absent when it is not known. */
  disposal: z.enum(['keep', 'discard']).optional(),
});

export const runPlanSchema = z.object({
  combinationId: z.string(),
  film: z.string(),
  ei: z.number(),
  developer: z.string(),
  dilution: z.string(),
  variationId: z.string().nullable(),
  tempC: z.number(),
  steps: z.array(runStepSchema).min(1),
  betweenSteps: z.enum(['continue', 'pour', 'wait']),
  pourSeconds: z.number().positive(),
  /** 0 starts the first step at once. */
  startDelaySeconds: z.number().nonnegative(),
  /** 0 turns the warning off. */
  drainWarningSeconds: z.number().nonnegative(),
  /** What Timer setup needs to repeat the run. The timer only stores it. */
  settings: runSettingsSchema,
});

export type RunStep = z.infer<typeof runStepSchema>;

/** Everything that a run needs, copied so that later edits cannot change it. */
export type RunPlan = z.infer<typeof runPlanSchema>;

export interface FinishedRun {
  sessionId: string;
  plan: RunPlan;
  startedAtMs: number;
  finishedAtMs: number;
  /** The whole seconds that each step of `plan` ran; 0 for a skipped step. */
  actualSeconds: number[];
}

/** What precedes a step: a start delay, a pour countdown or a wait for a tap. */
type Gap =
  { phase: 'startDelay' | 'pour'; seconds: number } | { phase: 'wait' };

/** Returns null when the step at `stepIndex` starts at once. */
export function getGapBefore(plan: RunPlan, stepIndex: number): Gap | null {
  if (stepIndex === 0) {
    return plan.startDelaySeconds > 0
      ? { phase: 'startDelay', seconds: plan.startDelaySeconds }
      : null;
  }
  // Inversions can only be counted once the tank is filled and closed.
  const isCounted = plan.steps[stepIndex]?.countedInversions !== undefined;
  if (plan.betweenSteps === 'wait' || isCounted) {
    return { phase: 'wait' };
  }
  return plan.betweenSteps === 'pour'
    ? { phase: 'pour', seconds: plan.pourSeconds }
    : null;
}

/** Returns the length of the run with its countdowns, but without its waits. */
export function computePlanSeconds(plan: RunPlan): number {
  return sum(
    plan.steps.map((step, index) => {
      const gap = getGapBefore(plan, index);
      return step.seconds + (gap && gap.phase !== 'wait' ? gap.seconds : 0);
    }),
  );
}
