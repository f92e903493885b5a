import type { RunPlan } from '../../domain/timer/runPlan';
import { summarizeSession } from '../../domain/timer/session';
import { createSession } from '../../domain/timer/transitions';
import type { CueKind } from '../../services/device/types';
import { createId } from '../../services/ids';
import { runNoteChanged } from '../log/logEvents';
import {
  permissionRead,
  selectTimerSession,
  sessionClosed,
  sessionStarted,
  timeReached,
} from '../slices/timerSlice';
import type { AppThunk } from '../types';
import { runFinished } from './runEvents';

/** Discards a run in progress. A finished run is handed on with its note. */
export function closeRun(): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(timeReached({ nowMs: services.clock.getNowMs() }));
    const session = selectTimerSession(getState());
    const run = session && summarizeSession(session);
    if (run) {
      // Without an undo, `runFinished` has been dispatched already.
      if (session.undo) {
        dispatch(runFinished(run));
      }
      const note = session.note.trim();
      if (note !== '') {
        dispatch(runNoteChanged({ run, note }));
      }
    }
    dispatch(sessionClosed());
  };
}

/** Replaces any run. Screens use `useRunStarter`, which asks first. */
export function startRun(plan: RunPlan): AppThunk {
  return (dispatch, getState, { services }) => {
    if (selectTimerSession(getState())) {
      dispatch(closeRun());
    }
    dispatch(
      sessionStarted(
        createSession(createId(), plan, services.clock.getNowMs()),
      ),
    );
  };
}

/** A permission that cannot be read counts as denied, so that Run warns. */
export function readNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const permission = await services.notifications
      .getPermission(getState().preferences)
      .catch(() => 'denied' as const);
    dispatch(permissionRead(permission));
  };
}

/** Shows the system's prompt while it can be shown, and its settings after. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { notifications } }) => {
    const permission = getState().timer.permission ?? 'undetermined';
    // After a failure the permission is unchanged, and its notice stays.
    await Promise.allSettled([
      permission === 'undetermined'
        ? notifications.requestPermission()
        : notifications.openSettings(permission),
    ]);
    await dispatch(readNotificationPermission());
  };
}

/** Plays a cue as a run would, with the current preferences. */
export function previewAlertSound(kind: CueKind): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { sound, alertInSilent } = getState().preferences;
    await services.soundPlayer.load(sound, alertInSilent);
    dispatch(playAlert(kind));
  };
}

export function playAlert(kind: CueKind): AppThunk {
  return (_dispatch, getState, { services }) => {
    const { volume, vibrate } = getState().preferences;
    services.soundPlayer.play(kind, volume / 100);
    if (vibrate) {
      services.vibrator.vibrate(kind);
    }
  };
}

/** Lets a wet finger feel that a control reacted. */
export function acknowledgePress(): AppThunk {
  return (_dispatch, getState, { services }) => {
    if (getState().preferences.vibrate) {
      services.vibrator.vibrate('control');
    }
  };
}
