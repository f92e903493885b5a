import { buildAgitationEvents } from '../agitation';
import type { AgitationEvent } from '../agitationScheme';
import type { RunPlan, RunStep } from './runPlan';

/** Ilford's four inversions in 10 s. */
export const DEFAULT_SECONDS_PER_INVERSION = 2.5;

/** Returns the agitation of `step` when it lasts `stepSeconds`. */
export function listStepAgitations(
  step: RunStep,
  stepSeconds: number,
): AgitationEvent[] {
  if (step.countedInversions !== undefined) {
    return [{ offsetSeconds: 0, seconds: Math.min(step.seconds, stepSeconds) }];
  }
  return step.agitation && !step.isRotary
    ? buildAgitationEvents(step.agitation, stepSeconds)
    : [];
}

export function getSecondsPerInversion(step: RunStep): number {
  if (step.countedInversions !== undefined) {
    return step.seconds / step.countedInversions;
  }
  return step.inversionCount && step.agitation?.agitateSeconds
    ? step.agitation.agitateSeconds / step.inversionCount
    : DEFAULT_SECONDS_PER_INVERSION;
}

/** Returns the offset of the step's drain warning, or null when it has none. */
export function getDrainOffsetSeconds(
  plan: RunPlan,
  step: RunStep,
  stepSeconds: number,
): number | null {
  const offsetSeconds = stepSeconds - plan.drainWarningSeconds;
  const hasWarning =
    plan.drainWarningSeconds > 0 &&
    offsetSeconds > 0 &&
    step.countedInversions === undefined;
  return hasWarning ? offsetSeconds : null;
}
