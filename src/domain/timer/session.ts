import { z } from 'zod';
import { clamp } from '../numbers';
import {
  type FinishedRun,
  type RunPlan,
  runPlanSchema,
  type RunStep,
} from './runPlan';

/** In a start delay, a pour or a wait, `stepIndex` is the step that follows. */
const progressSchema = z.discriminatedUnion('state', [
  z.object({
    state: z.literal('running'),
    phase: z.enum(['startDelay', 'pour', 'step']),
    stepIndex: z.int().nonnegative(),
    /** The length of the phase, with the time that the user added or removed. */
    durationMs: z.number(),
    endAtMs: z.number(),
  }),
  z.object({
    state: z.literal('paused'),
    stepIndex: z.int().nonnegative(),
    durationMs: z.number(),
    remainingMs: z.number(),
  }),
  z.object({
    state: z.literal('waiting'),
    stepIndex: z.int().nonnegative(),
    sinceMs: z.number(),
  }),
  z.object({ state: z.literal('finished'), finishedAtMs: z.number() }),
]);

const checkpointSchema = z.object({
  progress: progressSchema,
  /** The time spent in each step, without the phase in progress. */
  actualMs: z.array(z.number()),
});

export const timerSessionSchema = checkpointSchema
  .extend({
    id: z.string(),
    plan: runPlanSchema,
    startedAtMs: z.number(),
    /** Undo restores the last of `checkpoints`. */
    undo: z
      .object({
        checkpoints: z.array(checkpointSchema),
        expiresAtMs: z.number(),
      })
      .nullable(),
    /** The development note, as typed so far. */
    note: z.string(),
  })
  .refine(
    ({ plan, progress }) =>
      progress.state === 'finished' || progress.stepIndex < plan.steps.length,
    'progress.stepIndex must be an index of plan.steps',
  );

export type TimerSession = z.infer<typeof timerSessionSchema>;
export type Progress = TimerSession['progress'];
export type RunningProgress = Extract<Progress, { state: 'running' }>;
export type PausedProgress = Extract<Progress, { state: 'paused' }>;
export type ActiveProgress = Exclude<Progress, { state: 'finished' }>;

/** A session that has not finished. */
export type ActiveSession = TimerSession & { progress: ActiveProgress };

export function isActiveSession(
  session: TimerSession | null,
): session is ActiveSession {
  return session !== null && session.progress.state !== 'finished';
}

export function getStep(plan: RunPlan, stepIndex: number): RunStep {
  const step = plan.steps[stepIndex];
  if (!step) {
    throw new RangeError(
      `stepIndex ${stepIndex} is outside a plan of ${plan.steps.length} steps`,
    );
  }
  return step;
}

/** True while a step runs or is paused; false before and between steps. */
export function isInStep(
  progress: Progress,
): progress is (RunningProgress & { phase: 'step' }) | PausedProgress {
  return (
    progress.state === 'paused' ||
    (progress.state === 'running' && progress.phase === 'step')
  );
}

export function getPhaseStartMs(progress: RunningProgress): number {
  return progress.endAtMs - progress.durationMs;
}

export function getRemainingMs(
  progress: RunningProgress | PausedProgress,
  nowMs: number,
): number {
  return progress.state === 'paused'
    ? progress.remainingMs
    : clamp(progress.endAtMs - nowMs, 0, progress.durationMs);
}

/** Returns the time spent in the current step, which is 0 until it starts. */
export function getStepElapsedMs(progress: Progress, nowMs: number): number {
  return isInStep(progress)
    ? progress.durationMs - getRemainingMs(progress, nowMs)
    : 0;
}

export function getStepDurationMs({ plan, progress }: ActiveSession): number {
  return isInStep(progress)
    ? progress.durationMs
    : getStep(plan, progress.stepIndex).seconds * 1000;
}

/** Returns null until the session has finished. */
export function summarizeSession(session: TimerSession): FinishedRun | null {
  const { id, plan, startedAtMs, progress, actualMs } = session;
  if (progress.state !== 'finished') {
    return null;
  }
  return {
    sessionId: id,
    plan,
    startedAtMs,
    finishedAtMs: progress.finishedAtMs,
    actualSeconds: actualMs.map(ms => Math.round(ms / 1000)),
  };
}
