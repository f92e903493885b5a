import { getGapBefore, type RunPlan } from './runPlan';
import {
  getPhaseStartMs,
  getStep,
  getStepElapsedMs,
  isInStep,
  type Progress,
  type RunningProgress,
  type TimerSession,
} from './session';

export function beginStep(
  plan: RunPlan,
  stepIndex: number,
  atMs: number,
): RunningProgress {
  const durationMs = getStep(plan, stepIndex).seconds * 1000;
  return {
    state: 'running',
    phase: 'step',
    stepIndex,
    durationMs,
    endAtMs: atMs + durationMs,
  };
}

/**
 * Begins the gap before the step at `stepIndex`, or the step when it has none.
 * Past the last step, the run finishes.
 */
export function approachStep(
  plan: RunPlan,
  stepIndex: number,
  atMs: number,
): Progress {
  if (stepIndex >= plan.steps.length) {
    return { state: 'finished', finishedAtMs: atMs };
  }
  const gap = getGapBefore(plan, stepIndex);
  if (gap === null) {
    return beginStep(plan, stepIndex, atMs);
  }
  if (gap.phase === 'wait') {
    return { state: 'waiting', stepIndex, sinceMs: atMs };
  }
  const durationMs = gap.seconds * 1000;
  return {
    state: 'running',
    phase: gap.phase,
    stepIndex,
    durationMs,
    endAtMs: atMs + durationMs,
  };
}

/** Returns what begins when `progress` reaches its end. */
export function getFollowingProgress(
  plan: RunPlan,
  { phase, stepIndex, endAtMs }: RunningProgress,
): Progress {
  return phase === 'step'
    ? approachStep(plan, stepIndex + 1, endAtMs)
    : beginStep(plan, stepIndex, endAtMs);
}

/** Moves to `progress`, and records the time spent in the step that it leaves. */
export function leavePhase(
  session: TimerSession,
  progress: Progress,
  atMs: number,
): TimerSession {
  const previous = session.progress;
  const actualMs = session.actualMs.map((ms, index) =>
    isInStep(previous) && index === previous.stepIndex
      ? ms + getStepElapsedMs(previous, atMs)
      : ms,
  );
  return { ...session, progress, actualMs };
}

export function createSession(
  id: string,
  plan: RunPlan,
  nowMs: number,
): TimerSession {
  return {
    id,
    plan,
    startedAtMs: nowMs,
    progress: approachStep(plan, 0, nowMs),
    actualMs: plan.steps.map(() => 0),
    undo: null,
    note: '',
  };
}

function shiftProgress(progress: Progress, offsetMs: number): Progress {
  switch (progress.state) {
    case 'running':
      return { ...progress, endAtMs: progress.endAtMs + offsetMs };
    case 'waiting':
      return { ...progress, sinceMs: progress.sinceMs + offsetMs };
    case 'finished':
      return { ...progress, finishedAtMs: progress.finishedAtMs + offsetMs };
    case 'paused':
      return progress;
  }
}

/** Follows a change of the system time by `offsetMs`, so that no time passes. */
export function shiftSession(
  session: TimerSession,
  offsetMs: number,
): TimerSession {
  const { undo } = session;
  return {
    ...session,
    startedAtMs: session.startedAtMs + offsetMs,
    progress: shiftProgress(session.progress, offsetMs),
    undo: undo && {
      expiresAtMs: undo.expiresAtMs + offsetMs,
      checkpoints: undo.checkpoints.map(checkpoint => ({
        ...checkpoint,
        progress: shiftProgress(checkpoint.progress, offsetMs),
      })),
    },
  };
}

/**
 * Applies every transition that is due at `nowMs`. Each phase begins at the end
 * time of the one before, so a late call causes no drift. Returns `session`
 * itself when nothing is due.
 */
export function advanceSession(
  session: TimerSession,
  nowMs: number,
): TimerSession {
  const { plan, progress, undo } = session;
  if (undo && undo.expiresAtMs <= nowMs) {
    return advanceSession({ ...session, undo: null }, nowMs);
  }
  if (progress.state !== 'running') {
    return session;
  }
  // The system time was set back while the app could not observe it.
  if (nowMs < getPhaseStartMs(progress)) {
    return shiftSession(session, nowMs - getPhaseStartMs(progress));
  }
  if (nowMs < progress.endAtMs) {
    return session;
  }
  const following = getFollowingProgress(plan, progress);
  return advanceSession(
    leavePhase(session, following, progress.endAtMs),
    nowMs,
  );
}
