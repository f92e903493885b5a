import { shallowEqual } from 'react-redux';
import {
  summarizeSession,
  type TimerSession,
} from '../../domain/timer/session';
import { logEntryRecord } from '../../services/storage/logRecords';
import { buildKey } from '../../services/storage/recordType';
import { timerSessionRecord } from '../../services/storage/timerSessionRecord';
import { persistDocument } from '../persistDocument';
import {
  selectIsRunInProgress,
  selectTimerSession,
  sessionRestored,
} from '../slices/timerSlice';
import type { AppThunk, Feature, FeatureContext, RootState } from '../types';
import { startNotificationSync } from './notificationSync';
import { runFinished } from './runEvents';
import { startTimerLoop } from './timerLoop';

function restoreTimerSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const session = await database.readDocument(timerSessionRecord);
    if (session) {
      dispatch(sessionRestored(session));
    }
  };
}

/** A closed run stays stored until its log entry is, so a relaunch logs it. */
function selectSessionToStore({ timer, app }: RootState): TimerSession | null {
  const { session, closedSession } = timer;
  const isUnlogged =
    closedSession !== null &&
    app.unsavedDocuments.includes(buildKey(logEntryRecord, closedSession.id));
  return session ?? (isUnlogged ? closedSession : null);
}

/** Runs `effect` now, and again whenever one of the selected values changes. */
function observeState(
  { startListening, getState }: FeatureContext,
  selectValues: (state: RootState) => unknown[],
  effect: (state: RootState) => void,
): void {
  startListening({
    predicate: (_action, state, previousState) =>
      !shallowEqual(selectValues(state), selectValues(previousState)),
    effect: () => effect(getState()),
  });
  effect(getState());
}

/** A failed load is tried again whenever the app or a run starts or resumes. */
function keepSoundsLoaded(context: FeatureContext): void {
  let loadedKey: string | null = null;
  observeState(
    context,
    ({ preferences, app, timer }) => [
      preferences.sound,
      preferences.alertInSilent,
      app.isActive,
      timer.session?.id,
    ],
    ({ preferences: { sound, alertInSilent } }) => {
      const key = `${sound}/${alertInSilent}`;
      if (key !== loadedKey) {
        loadedKey = key;
        context.services.soundPlayer.load(sound, alertInSilent).catch(() => {
          loadedKey = null;
        });
      }
    },
  );
}

/** The only owner of keep-awake, which has no reference count. */
function keepScreenAwake(context: FeatureContext): void {
  const { keepAwake } = context.services;
  const isNeeded = (state: RootState) =>
    state.app.isActive && selectIsRunInProgress(state);
  observeState(
    context,
    state => [isNeeded(state)],
    state => keepAwake.setEnabled(isNeeded(state)),
  );
  context.onStop(() => keepAwake.setEnabled(false));
}

/**
 * Announces a finished run once it can no longer be undone. At launch it waits
 * until every feature listens.
 */
function announceFinishedRuns(context: FeatureContext): void {
  const selectFinalRun = (state: RootState) => {
    const session = selectTimerSession(state);
    return state.app.startupStatus === 'ready' && session?.undo === null
      ? summarizeSession(session)
      : null;
  };
  observeState(
    context,
    state => [selectFinalRun(state)?.sessionId],
    state => {
      const run = selectFinalRun(state);
      if (run) {
        context.dispatch(runFinished(run));
      }
    },
  );
}

export const timerFeature: Feature = {
  restore: restoreTimerSession,
  start(context) {
    persistDocument(context, timerSessionRecord, selectSessionToStore);
    keepSoundsLoaded(context);
    startTimerLoop(context);
    startNotificationSync(context);
    keepScreenAwake(context);
    announceFinishedRuns(context);
  },
};
