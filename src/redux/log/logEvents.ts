import { createAction } from '@reduxjs/toolkit';
import type { FinishedRun } from '../../domain/timer/runPlan';

/**
 * Sets the note of a finished run's log entry. A failed write appears in
 * `StorageNotices`, and the note stays in the store until a retry succeeds.
 */
export const runNoteChanged = createAction<{ run: FinishedRun; note: string }>(
  'log/runNoteChanged',
);
