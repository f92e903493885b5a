import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { applyCommand, type TimerCommand } from '../../domain/timer/commands';
import { isActiveSession, type TimerSession } from '../../domain/timer/session';
import { advanceSession, shiftSession } from '../../domain/timer/transitions';
import type { NotificationPermission } from '../../services/device/types';

interface TimerState {
  session: TimerSession | null;
  /** The session that was closed last. */
  closedSession: TimerSession | null;
  /** Null until it is first read. */
  permission: NotificationPermission | null;
  /** True when the system refused a notification of the latest update. */
  hasSchedulingFailed: boolean;
}

const initialState: TimerState = {
  session: null,
  closedSession: null,
  permission: null,
  hasSchedulingFailed: false,
};

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    sessionRestored(state, action: PayloadAction<TimerSession>) {
      state.session = action.payload;
    },
    sessionStarted(state, action: PayloadAction<TimerSession>) {
      state.session = action.payload;
    },
    sessionClosed(state) {
      state.closedSession = state.session;
      state.session = null;
    },
    timeReached(state, action: PayloadAction<{ nowMs: number }>) {
      state.session &&= advanceSession(state.session, action.payload.nowMs);
    },
    systemTimeChanged(state, action: PayloadAction<{ offsetMs: number }>) {
      state.session &&= shiftSession(state.session, action.payload.offsetMs);
    },
    commandApplied(
      state,
      action: PayloadAction<{ command: TimerCommand; nowMs: number }>,
    ) {
      const { command, nowMs } = action.payload;
      state.session &&= applyCommand(state.session, command, nowMs);
    },
    noteChanged(state, action: PayloadAction<string>) {
      if (state.session) {
        state.session.note = action.payload;
      }
    },
    permissionRead(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
    schedulingCompleted(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSchedulingFailed = action.payload.hasFailed;
    },
  },
  selectors: {
    selectTimerSession: state => state.session,
    selectIsRunInProgress: state => isActiveSession(state.session),
    selectNotificationPermission: state => state.permission,
    selectHasSchedulingFailed: state => state.hasSchedulingFailed,
  },
});

export const {
  sessionRestored,
  sessionStarted,
  sessionClosed,
  timeReached,
  systemTimeChanged,
  commandApplied,
  noteChanged,
  permissionRead,
  schedulingCompleted,
} = timerSlice.actions;

export const {
  selectTimerSession,
  selectIsRunInProgress,
  selectNotificationPermission,
  selectHasSchedulingFailed,
} = timerSlice.selectors;
