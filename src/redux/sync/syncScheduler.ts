import { ApiError, isUnreachableError } from '../../services/api/apiError';
import { createSyncApi } from '../../services/api/syncApi';
import type { User } from '../../services/api/types';
import { computeBackoffMs } from '../../services/sync/backoff';
import { selectIsConnected } from '../slices/appSlice';
import { syncEnded, type SyncFailure, syncStarted } from '../slices/syncSlice';
import type { FeatureContext } from '../types';
import { adoptRecords } from './ownership';
import { pullChanges } from './pullChanges';
import { pushQueue } from './pushQueue';

export type SyncScheduler = ReturnType<typeof createSyncScheduler>;

function classifyFailure(error: unknown): SyncFailure {
  if (isUnreachableError(error)) {
    return 'unreachable';
  }
  return error instanceof ApiError ? 'server' : 'storage';
}

/** Runs the syncs of `user` one at a time, and retries a failed one. */
export function createSyncScheduler(
  { dispatch, getState, api, services: { clock } }: FeatureContext,
  user: User,
) {
  const controller = new AbortController();
  const { signal } = controller;
  const context = { user, signal, syncApi: createSyncApi(api, signal) };
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let cancelRetry = () => {};

  function scheduleRetry(minDelayMs = 0): void {
    failureCount += 1;
    cancelRetry = clock.scheduleTimeout(
      requestSync,
      Math.max(computeBackoffMs(failureCount), minDelayMs),
    );
  }

  async function runSync(): Promise<void> {
    await dispatch(adoptRecords(user));
    if (signal.aborted || !selectIsConnected(getState())) {
      return;
    }
    dispatch(syncStarted());
    const rejections = await dispatch(pushQueue(context));
    await dispatch(pullChanges(context));
    if (rejections.some(({ code }) => code === 'internal')) {
      throw new ApiError('server', { code: 'internal' });
    }
    failureCount = 0;
    dispatch(syncEnded(null));
  }

  async function requestSync(): Promise<void> {
    isRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isRequested && !signal.aborted) {
      isRequested = false;
      cancelRetry();
      try {
        await runSync();
      } catch (error) {
        if (!signal.aborted) {
          dispatch(syncEnded(classifyFailure(error)));
          scheduleRetry(error instanceof ApiError ? error.retryAfterMs : 0);
        }
      }
    }
    isRunning = false;
  }

  /** Discards the response in flight; nothing more is sent or stored. */
  function stop(): void {
    controller.abort();
    cancelRetry();
  }

  return { requestSync, stop };
}
