import { createAction } from '@reduxjs/toolkit';
import type { FinishedRun } from '../../domain/timer/runPlan';

/**
 * A run reached its end and can no longer be undone. The action is repeated at
 * later launches, so a listener must be idempotent on `sessionId`.
 */
export const runFinished = createAction<FinishedRun>('timer/runFinished');
