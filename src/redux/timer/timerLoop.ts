import { createAction, createSelector } from '@reduxjs/toolkit';
import { clamp } from '../../domain/numbers';
import type { TimerCommand } from '../../domain/timer/commands';
import { compareImportance, type Cue, listCues } from '../../domain/timer/cues';
import { getPhaseStartMs, isActiveSession } from '../../domain/timer/session';
import { advanceSession } from '../../domain/timer/transitions';
import {
  commandApplied,
  selectTimerSession,
  sessionStarted,
  systemTimeChanged,
  timeReached,
} from '../slices/timerSlice';
import type { FeatureContext, RootState } from '../types';
import { parseNotificationId } from './notificationContent';
import { playAlert } from './timerThunks';

/** The longest sleep, and so the longest that a clock change goes unnoticed. */
const MAX_SLEEP_MS = 1000;
/** A larger difference between the two clocks is a change of the system time. */
const MAX_CLOCK_DRIFT_MS = 500;
/** A cue that is later than this would mislead, so it is dropped. */
const MAX_CUE_DELAY_MS = 2000;
/** The bath must be drained even if the app stalled at the end of the step. */
const MAX_STEP_END_DELAY_MS = 10_000;

/** The user pressed a control. The loop applies it at the corrected time. */
export const commandRequested = createAction<TimerCommand>(
  'timer/commandRequested',
);

const selectCues = createSelector(
  [
    selectTimerSession,
    (state: RootState) => state.preferences.leadInSeconds,
    (state: RootState) => state.preferences.inversionTicks,
  ],
  (session, leadInSeconds, inversionTicks) =>
    session ? listCues(session, { leadInSeconds, inversionTicks }) : [],
);

function getMaxDelayMs({ kind }: Cue): number {
  return kind === 'stepEnd' ? MAX_STEP_END_DELAY_MS : MAX_CUE_DELAY_MS;
}

/** Returns the index of the step that starts running exactly at `atMs`. */
function findStepStartingAt(state: RootState, atMs: number): number | null {
  const progress = selectTimerSession(state)?.progress;
  return progress?.state === 'running' &&
    progress.phase === 'step' &&
    getPhaseStartMs(progress) === atMs
    ? progress.stepIndex
    : null;
}

/**
 * While the app is in the foreground, plays each cue, applies each transition
 * and follows changes of the system time. In the background, notifications
 * take over.
 */
export function startTimerLoop(context: FeatureContext): void {
  const { dispatch, getState, startListening, services } = context;
  const { clock } = services;
  let cancelWakeUp = () => {};
  /** Every cue up to this time has been played or dropped. */
  let cursorMs = 0;
  /** The wall clock minus the monotonic clock, at the last reading. */
  let clockOffsetMs = 0;
  let resumedAtMs = 0;

  function resetCursor(nowMs: number): void {
    cursorMs = nowMs;
    clockOffsetMs = clock.getNowMs() - clock.getMonotonicMs();
  }

  function followSystemTime(nowMs: number): void {
    const driftMs = Math.round(nowMs - clock.getMonotonicMs() - clockOffsetMs);
    if (Math.abs(driftMs) > MAX_CLOCK_DRIFT_MS) {
      cursorMs += driftMs;
      dispatch(systemTimeChanged({ offsetMs: driftMs }));
    }
  }

  /** Plays the most important cue after `afterMs`, up to `nowMs`. */
  function playDueCue(afterMs: number, nowMs: number): void {
    const [dueCue] = selectCues(getState())
      .filter(({ atMs }) => atMs > afterMs && atMs <= nowMs)
      .filter(cue => nowMs - cue.atMs < getMaxDelayMs(cue))
      .sort(compareImportance);
    if (dueCue) {
      dispatch(playAlert(dueCue.kind));
    }
  }

  function applyDueTransitions(nowMs: number): void {
    const session = selectTimerSession(getState());
    if (session && advanceSession(session, nowMs) !== session) {
      dispatch(timeReached({ nowMs }));
    }
  }

  /** Brings the session up to the present, and returns the present. */
  function catchUp(): number {
    const nowMs = clock.getNowMs();
    followSystemTime(nowMs);
    playDueCue(cursorMs, nowMs);
    // A slightly corrected clock must not play the same cue again.
    resetCursor(Math.max(cursorMs, nowMs));
    applyDueTransitions(nowMs);
    return nowMs;
  }

  function scheduleWakeUp(): void {
    cancelWakeUp();
    const state = getState();
    const session = selectTimerSession(state);
    const undoExpiresAtMs = session?.undo?.expiresAtMs;
    if (!state.app.isActive || !(undoExpiresAtMs || isActiveSession(session))) {
      return;
    }
    const nextCue = selectCues(state).find(cue => cue.atMs > cursorMs);
    const dueMs = Math.min(
      nextCue?.atMs ?? Infinity,
      undoExpiresAtMs ?? Infinity,
    );
    cancelWakeUp = clock.scheduleTimeout(
      () => {
        catchUp();
        scheduleWakeUp();
      },
      clamp(dueMs - clock.getNowMs(), 0, MAX_SLEEP_MS),
    );
  }

  /** Cues that fell due in the background belonged to the notifications. */
  function resumeLoop(): void {
    resumedAtMs = clock.getNowMs();
    resetCursor(resumedAtMs);
    applyDueTransitions(resumedAtMs);
    scheduleWakeUp();
  }

  /** Android stops timeouts before it reports that the app has left the screen. */
  function suspendLoop(): void {
    cancelWakeUp();
    playDueCue(cursorMs, clock.getNowMs());
  }

  /** iOS mutes notifications while it unlocks, before the loop has resumed. */
  function playMutedCue(notificationId: string): void {
    const { atMs, kind } = parseNotificationId(notificationId);
    if (atMs <= resumedAtMs && atMs > resumedAtMs - MAX_CUE_DELAY_MS) {
      dispatch(playAlert(kind));
    }
  }

  startListening({
    predicate: (_action, state, previous) =>
      state.app.isActive !== previous.app.isActive,
    effect: () => (getState().app.isActive ? resumeLoop() : suspendLoop()),
  });
  startListening({
    actionCreator: sessionStarted,
    effect: ({ payload: { startedAtMs } }) => {
      resetCursor(startedAtMs);
      playDueCue(startedAtMs - 1, startedAtMs);
      scheduleWakeUp();
    },
  });
  startListening({
    actionCreator: commandRequested,
    effect: ({ payload: command }) => {
      const nowMs = catchUp();
      const cuedStepIndex = findStepStartingAt(getState(), nowMs);
      dispatch(commandApplied({ command, nowMs }));
      const stepIndex = findStepStartingAt(getState(), nowMs);
      if (stepIndex !== null && stepIndex !== cuedStepIndex) {
        playDueCue(nowMs - 1, nowMs);
      }
      scheduleWakeUp();
    },
  });
  context.onStop(services.notifications.subscribeToMuted(playMutedCue));
  context.onStop(() => cancelWakeUp());
  resumeLoop();
}
