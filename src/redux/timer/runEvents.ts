import { createAction } from '@reduxjs/toolkit';
import type { FinishedRun } from '../../domain/timer/runPlan';

/**
 * A run reached its end and can no longer be undone. The action is repeated at
 * later launches, so a listener must be idempotent on `sessionId`.
 */
export const runFinished = createAction<FinishedRun>('timer/runFinished');

/**
 * The user left Done with a note. `run` is included because the listener of
 * `runFinished` may not have stored it yet.
 */
export const runNoteSaved = createAction<{ run: FinishedRun; note: string }>(
  'timer/runNoteSaved',
);
