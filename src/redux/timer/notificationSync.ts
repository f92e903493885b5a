import { isAnyOf } from '@reduxjs/toolkit';
import { listNotifiedCues } from '../../domain/timer/notificationWindow';
import { preferencesChanged } from '../slices/preferencesSlice';
import { schedulingCompleted, sessionStarted } from '../slices/timerSlice';
import type { FeatureContext, RootState } from '../types';
import {
  enqueueNotificationTask,
  MIN_LEAD_MS,
  type NotificationTarget,
  reconcileNotifications,
} from './reconcileNotifications';
import { readNotificationPermission } from './timerThunks';

function selectTarget(
  { timer, preferences, app }: RootState,
  requestedAtMs: number,
): NotificationTarget {
  const isAllowed =
    preferences.notifyInBackground && timer.permission === 'granted';
  return {
    session: isAllowed ? timer.session : null,
    options: preferences,
    isAppActive: app.isActive,
    requestedAtMs,
  };
}

function hasTargetChanged(state: RootState, previous: RootState): boolean {
  return (
    state.timer.session?.progress !== previous.timer.session?.progress ||
    state.timer.permission !== previous.timer.permission ||
    state.app.isActive !== previous.app.isActive ||
    state.preferences !== previous.preferences
  );
}

/** Keeps the permission and the scheduled notifications up to date. */
export function startNotificationSync(context: FeatureContext): void {
  const { dispatch, getState, startListening, services } = context;
  const { notifications, clock } = services;
  let cancelWakeUp = () => {};
  let latestRequestId = 0;

  /** Wakes shortly before the next cue to hand it over, and at it to refill. */
  function scheduleWakeUp({
    session,
    isAppActive,
    requestedAtMs,
  }: NotificationTarget): void {
    cancelWakeUp();
    const cues =
      session && isAppActive ? listNotifiedCues(session, requestedAtMs) : [];
    const dueTimesMs = cues
      .flatMap(cue => [cue.atMs - MIN_LEAD_MS, cue.atMs])
      .filter(atMs => atMs > requestedAtMs);
    if (dueTimesMs.length > 0) {
      cancelWakeUp = clock.scheduleTimeout(
        syncNotifications,
        Math.min(...dueTimesMs) - requestedAtMs,
      );
    }
  }

  async function syncNotifications(): Promise<void> {
    const target = selectTarget(getState(), clock.getNowMs());
    scheduleWakeUp(target);
    const requestId = ++latestRequestId;
    const isOutdated = () => requestId !== latestRequestId;
    const result = await enqueueNotificationTask(notifications, async () =>
      isOutdated()
        ? null
        : reconcileNotifications(services, target, isOutdated),
    ).catch(() => ({ hasFailed: true }));
    if (result && !isOutdated()) {
      dispatch(schedulingCompleted(result));
    }
  }

  startListening({
    predicate: (_action, state, previous) => hasTargetChanged(state, previous),
    effect: syncNotifications,
  });
  startListening({
    predicate: (action, state, previous) =>
      isAnyOf(sessionStarted, preferencesChanged)(action) ||
      (state.app.isActive && !previous.app.isActive),
    effect: () => dispatch(readNotificationPermission()),
  });
  context.onStop(() => {
    cancelWakeUp();
    latestRequestId += 1;
  });

  // After a forced stop Android still lists notifications whose alarms are
  // gone, so every launch schedules them all again.
  enqueueNotificationTask(notifications, async () =>
    notifications.cancel(await notifications.getScheduledIds()),
  ).catch(() => dispatch(schedulingCompleted({ hasFailed: true })));
  dispatch(readNotificationPermission());
}
