import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { fetchCombination } from '../../redux/community/communityThunks';
import { selectUserId } from '../../redux/slices/accountSlice';
import { selectIsOnline } from '../../redux/sync/onlineState';

interface Attempt {
  id: string;
  error?: unknown;
}

/**
 * Fetches a record into the store while `isEnabled`, and again after a
 * reconnection or a change of user.
 */
export function useLatestVersion(id: string, isEnabled: boolean) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const userId = useAppSelector(selectUserId);
  const [retryCount, setRetryCount] = useState(0);
  const [attempt, setAttempt] = useState<Attempt>();

  useEffect(() => {
    let isCurrent = true;
    if (isEnabled) {
      dispatch(fetchCombination(id)).then(
        () => isCurrent && setAttempt({ id }),
        error => isCurrent && setAttempt({ id, error }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, isEnabled, isOnline, userId, retryCount]);

  return {
    isLoading: isEnabled && attempt?.id !== id,
    error: attempt?.error,
    retry() {
      setAttempt(undefined);
      setRetryCount(retryCount + 1);
    },
  };
}
