import {
  type ActiveSession,
  getRemainingMs,
  isActiveSession,
  isInStep,
  type PausedProgress,
  type Progress,
  type RunningProgress,
  type TimerSession,
} from './session';
import {
  advanceSession,
  approachStep,
  beginStep,
  leavePhase,
} from './transitions';

export const ADJUSTMENT_SECONDS = 10;
export const UNDO_WINDOW_MS = 10_000;

/** Removing time leaves this much, so that the step still ends with its cue. */
const MIN_REMAINING_MS = 1000;

export const TIMER_COMMANDS = [
  'pause',
  'resume',
  'startStep',
  'addTime',
  'removeTime',
  'previousStep',
  'nextStep',
  'resetStep',
  'finish',
  'undo',
] as const;

export type TimerCommand = (typeof TIMER_COMMANDS)[number];

function pauseStep(progress: RunningProgress, nowMs: number): PausedProgress {
  return {
    state: 'paused',
    stepIndex: progress.stepIndex,
    durationMs: progress.durationMs,
    remainingMs: getRemainingMs(progress, nowMs),
  };
}

/** A paused start delay or pour countdown becomes a wait for a tap. */
function pause(session: ActiveSession, nowMs: number): TimerSession {
  const { progress } = session;
  if (progress.state !== 'running') {
    return session;
  }
  return {
    ...session,
    progress:
      progress.phase === 'step'
        ? pauseStep(progress, nowMs)
        : { state: 'waiting', stepIndex: progress.stepIndex, sinceMs: nowMs },
  };
}

function resume(session: ActiveSession, nowMs: number): TimerSession {
  if (session.progress.state !== 'paused') {
    return session;
  }
  const { stepIndex, durationMs, remainingMs } = session.progress;
  return {
    ...session,
    progress: {
      state: 'running',
      phase: 'step',
      stepIndex,
      durationMs,
      endAtMs: nowMs + remainingMs,
    },
  };
}

/** Ends a start delay, a pour countdown or a wait. */
function startStep(session: ActiveSession, nowMs: number): TimerSession {
  const { plan, progress } = session;
  return isInStep(progress)
    ? session
    : { ...session, progress: beginStep(plan, progress.stepIndex, nowMs) };
}

/** Moves only the end of the phase: its start and its agitation stay. */
function moveEnd(
  session: ActiveSession,
  requestedMs: number,
  nowMs: number,
): TimerSession {
  const { progress } = session;
  if (progress.state === 'waiting') {
    return session;
  }
  const removableMs = Math.max(
    getRemainingMs(progress, nowMs) - MIN_REMAINING_MS,
    0,
  );
  const changeMs = Math.max(requestedMs, -removableMs);
  const durationMs = progress.durationMs + changeMs;
  return {
    ...session,
    progress:
      progress.state === 'running'
        ? { ...progress, durationMs, endAtMs: progress.endAtMs + changeMs }
        : {
            ...progress,
            durationMs,
            remainingMs: progress.remainingMs + changeMs,
          },
  };
}

/** Returns the step at its full time. A paused timer stays paused. */
function restartStep(
  { plan, progress }: ActiveSession,
  stepIndex: number,
  nowMs: number,
): Progress {
  const step = beginStep(plan, stepIndex, nowMs);
  return progress.state === 'paused' ? pauseStep(step, nowMs) : step;
}

function goToPreviousStep(session: ActiveSession, nowMs: number): TimerSession {
  const stepIndex = Math.max(session.progress.stepIndex - 1, 0);
  return leavePhase(session, restartStep(session, stepIndex, nowMs), nowMs);
}

function goToNextStep(session: ActiveSession, nowMs: number): TimerSession {
  const { plan, progress } = session;
  const stepIndex = progress.stepIndex + 1;
  const next =
    progress.state === 'paused' && stepIndex < plan.steps.length
      ? restartStep(session, stepIndex, nowMs)
      : approachStep(plan, stepIndex, nowMs);
  return leavePhase(session, next, nowMs);
}

/** The time before a reset does not count as time run. */
function resetStep(session: ActiveSession, nowMs: number): TimerSession {
  const { stepIndex } = session.progress;
  return { ...session, progress: restartStep(session, stepIndex, nowMs) };
}

function finish(session: ActiveSession, nowMs: number): TimerSession {
  return leavePhase(session, { state: 'finished', finishedAtMs: nowMs }, nowMs);
}

type Transition = (session: ActiveSession, nowMs: number) => TimerSession;

function makeUndoable(transition: Transition): Transition {
  return (session, nowMs) => {
    const { progress, actualMs, undo } = session;
    return {
      ...transition(session, nowMs),
      undo: {
        checkpoints: [...(undo?.checkpoints ?? []), { progress, actualMs }],
        expiresAtMs: nowMs + UNDO_WINDOW_MS,
      },
    };
  };
}

/** Continues as if the last undoable command had never been given. */
function undoCommand(session: TimerSession, nowMs: number): TimerSession {
  if (!session.undo) {
    return session;
  }
  const { checkpoints } = session.undo;
  const undo =
    checkpoints.length > 1
      ? {
          checkpoints: checkpoints.slice(0, -1),
          expiresAtMs: nowMs + UNDO_WINDOW_MS,
        }
      : null;
  return advanceSession({ ...session, ...checkpoints.at(-1), undo }, nowMs);
}

const TRANSITIONS: Record<Exclude<TimerCommand, 'undo'>, Transition> = {
  pause,
  resume,
  startStep,
  addTime: (session, nowMs) =>
    moveEnd(session, ADJUSTMENT_SECONDS * 1000, nowMs),
  removeTime: (session, nowMs) =>
    moveEnd(session, -ADJUSTMENT_SECONDS * 1000, nowMs),
  previousStep: makeUndoable(goToPreviousStep),
  nextStep: makeUndoable(goToNextStep),
  resetStep: makeUndoable(resetStep),
  finish: makeUndoable(finish),
};

/** A command that does not apply to the session's state changes nothing. */
export function applyCommand(
  session: TimerSession,
  command: TimerCommand,
  nowMs: number,
): TimerSession {
  const current = advanceSession(session, nowMs);
  if (command === 'undo') {
    return undoCommand(current, nowMs);
  }
  return isActiveSession(current)
    ? TRANSITIONS[command](current, nowMs)
    : current;
}
