import { computePlanSeconds } from './runPlan';
import {
  type ActiveSession,
  getRemainingMs,
  getStep,
  getStepDurationMs,
  getStepElapsedMs,
} from './session';
import {
  getDrainOffsetSeconds,
  getSecondsPerInversion,
  listStepAgitations,
} from './stepSchedule';

interface Countdown {
  /** Whole seconds, rounded up. */
  seconds: number;
  /** The part of the countdown that is left, from 1 to 0. */
  fraction: number;
}

/** The one thing that the user has to do now. */
export type Instruction =
  | ({ kind: 'pour' | 'drain' | 'agitate' | 'rest' | 'stand' } & Countdown)
  | ({ kind: 'invert'; inversion: number; inversionCount: number } & Countdown)
  | { kind: 'wait'; overtimeSeconds: number }
  | { kind: 'rotate' };

function buildCountdown(
  startSeconds: number,
  endSeconds: number,
  elapsedSeconds: number,
): Countdown {
  // Whole milliseconds, so that a floating-point error is never rounded up.
  const remainingMs = Math.round((endSeconds - elapsedSeconds) * 1000);
  return {
    seconds: Math.ceil(remainingMs / 1000),
    fraction:
      remainingMs > 0 ? remainingMs / 1000 / (endSeconds - startSeconds) : 0,
  };
}

function getStepInstruction(
  session: ActiveSession,
  nowMs: number,
): Instruction {
  const step = getStep(session.plan, session.progress.stepIndex);
  const stepSeconds = getStepDurationMs(session) / 1000;
  const elapsed = getStepElapsedMs(session.progress, nowMs) / 1000;
  const events = listStepAgitations(step, stepSeconds);
  const last = events.filter(event => event.offsetSeconds <= elapsed).at(-1);
  const next = events.find(event => event.offsetSeconds > elapsed);
  const lastEnd = last ? last.offsetSeconds + last.seconds : 0;
  const current = elapsed < lastEnd ? last : undefined;

  // Of an agitation and the drain warning, the one that began later is shown.
  const drainOffset = getDrainOffsetSeconds(session.plan, step, stepSeconds);
  if (
    drainOffset !== null &&
    drainOffset <= elapsed &&
    (!current || current.offsetSeconds < drainOffset)
  ) {
    return {
      kind: 'drain',
      ...buildCountdown(drainOffset, stepSeconds, elapsed),
    };
  }
  if (current) {
    const countdown = buildCountdown(current.offsetSeconds, lastEnd, elapsed);
    return step.countedInversions === undefined
      ? { kind: 'agitate', ...countdown }
      : {
          kind: 'invert',
          inversion: Math.floor(elapsed / getSecondsPerInversion(step)) + 1,
          inversionCount: step.countedInversions,
          ...countdown,
        };
  }
  if (step.isRotary) {
    return { kind: 'rotate' };
  }
  return {
    kind: next ? 'rest' : 'stand',
    ...buildCountdown(lastEnd, next?.offsetSeconds ?? stepSeconds, elapsed),
  };
}

export function getInstruction(
  session: ActiveSession,
  nowMs: number,
): Instruction {
  const { progress } = session;
  if (progress.state === 'waiting') {
    const overtimeMs = Math.max(nowMs - progress.sinceMs, 0);
    return { kind: 'wait', overtimeSeconds: Math.floor(overtimeMs / 1000) };
  }
  if (progress.state === 'running' && progress.phase !== 'step') {
    const elapsedMs = progress.durationMs - getRemainingMs(progress, nowMs);
    return {
      kind: 'pour',
      ...buildCountdown(0, progress.durationMs / 1000, elapsedMs / 1000),
    };
  }
  return getStepInstruction(session, nowMs);
}

/** Rounded up: the display reaches 0:00 at the moment the step ends. */
export function getStepRemainingSeconds(
  session: ActiveSession,
  nowMs: number,
): number {
  const elapsedMs = getStepElapsedMs(session.progress, nowMs);
  return Math.ceil((getStepDurationMs(session) - elapsedMs) / 1000);
}

/** Assumes that a pause or a wait ends at `nowMs`, and later waits at once. */
export function estimateFinishMs(
  { plan, progress }: ActiveSession,
  nowMs: number,
): number {
  const steps = plan.steps.slice(progress.stepIndex);
  const restMs =
    computePlanSeconds({ ...plan, steps, startDelaySeconds: 0 }) * 1000;
  if (progress.state === 'waiting') {
    return nowMs + restMs;
  }
  const isCountdown = progress.state === 'running' && progress.phase !== 'step';
  const begunMs = isCountdown
    ? 0
    : getStep(plan, progress.stepIndex).seconds * 1000;
  return nowMs + getRemainingMs(progress, nowMs) + restMs - begunMs;
}
