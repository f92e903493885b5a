import { useEffect } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useEnvironment } from '../../hooks/useEnvironment';
import { syncRequested } from '../../redux/sync/syncActions';

const POLL_INTERVAL_MS = 5000;

/** Syncs while a photo is processed, in case no live update reports its end. */
export function useProcessingPoll(isProcessing: boolean): void {
  const dispatch = useAppDispatch();
  const { clock } = useEnvironment().services;
  useEffect(() => {
    if (!isProcessing) {
      return undefined;
    }
    let cancelTimeout = clock.scheduleTimeout(requestSync, POLL_INTERVAL_MS);
    function requestSync(): void {
      dispatch(syncRequested());
      cancelTimeout = clock.scheduleTimeout(requestSync, POLL_INTERVAL_MS);
    }
    return () => cancelTimeout();
  }, [isProcessing, clock, dispatch]);
}
