import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { CommunityQuery } from '../../domain/community/communityQuery';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useEnvironment } from '../../hooks/useEnvironment';
import {
  type CommunityPage,
  fetchCommunityPage,
} from '../../redux/community/communityThunks';
import { selectUserId } from '../../redux/slices/accountSlice';
import { selectIsConnected } from '../../redux/slices/appSlice';
import { selectCommunityRevision } from '../../redux/slices/communitySlice';

/** Limits the requests that a burst of live events causes. */
const UPDATE_CHECK_DELAY_MS = 2000;

type Activity = 'loading' | 'refreshing' | 'paging';

interface ListState {
  /** The loaded pages, joined. Undefined before a response and after `error`. */
  pages?: CommunityPage;
  activity?: Activity;
  error?: unknown;
  /** The loaded pages stay when a further page fails. */
  pagingError?: unknown;
  /** The server's first page has records that `pages` lacks. */
  hasNewRecords?: boolean;
}

export type CommunityList = ReturnType<typeof useCommunityList>;

/** Loads the pages of `query`, which must keep its identity between renders. */
export function useCommunityList(query: CommunityQuery) {
  const dispatch = useAppDispatch();
  const { clock } = useEnvironment().services;
  const isFocused = useIsFocused();
  const isConnected = useAppSelector(selectIsConnected);
  const userId = useAppSelector(selectUserId);
  const revision = useAppSelector(selectCommunityRevision);
  const [checkedRevision, setCheckedRevision] = useState(revision);
  const [list, setList] = useState<ListState>({ activity: 'loading' });
  /** A response is discarded when a reload has started since its request. */
  const reloadCount = useRef(0);

  async function requestPage(
    cursor: string | undefined,
    applyPage: (current: ListState, page: CommunityPage) => ListState,
    applyError: (current: ListState, error: unknown) => ListState,
  ): Promise<void> {
    const countAtRequest = reloadCount.current;
    const update = await dispatch(fetchCommunityPage(query, cursor)).then(
      page => (current: ListState) => applyPage(current, page),
      error => (current: ListState) => applyError(current, error),
    );
    if (countAtRequest === reloadCount.current) {
      setList(update);
    }
  }

  function reload(activity: Activity = 'loading'): void {
    reloadCount.current += 1;
    setCheckedRevision(revision);
    setList(current =>
      current.activity === activity
        ? current
        : { pages: current.pages, error: current.error, activity },
    );
    requestPage(
      undefined,
      (_current, pages) => ({ pages }),
      (_current, error) => ({ error }),
    );
  }

  function loadNextPage(): void {
    const { pages, activity } = list;
    if (pages?.nextCursor === undefined || activity) {
      return;
    }
    setList({ ...list, activity: 'paging', pagingError: undefined });
    requestPage(
      pages.nextCursor,
      // A record whose rank has dropped can appear on two pages.
      ({ hasNewRecords }, { ids, nextCursor }) => ({
        pages: { ids: [...new Set([...pages.ids, ...ids])], nextCursor },
        hasNewRecords,
      }),
      (current, pagingError) => ({
        ...current,
        activity: undefined,
        pagingError,
      }),
    );
  }

  /** Leaves the rows as they are, unless there are none. */
  function checkForNewRecords(): void {
    setCheckedRevision(revision);
    requestPage(
      undefined,
      (current, page) => {
        const loadedIds = current.pages?.ids ?? [];
        const hasNewRecords = page.ids.some(id => !loadedIds.includes(id));
        return loadedIds.length === 0
          ? { pages: page }
          : { ...current, hasNewRecords };
      },
      current => current,
    );
  }

  const reloadForEffect = useEffectEvent(() => reload());
  useEffect(() => reloadForEffect(), [query, userId]);

  // Loaded rows keep their order and scroll position across a reconnection.
  const recoverFromError = useEffectEvent(() => {
    if (isConnected && list.error !== undefined) {
      reload();
    }
  });
  useEffect(() => recoverFromError(), [isConnected]);

  const needsCheck = isFocused && revision !== checkedRevision;
  const runCheck = useEffectEvent(checkForNewRecords);
  useEffect(
    () =>
      needsCheck
        ? clock.scheduleTimeout(() => runCheck(), UPDATE_CHECK_DELAY_MS)
        : undefined,
    [needsCheck, clock],
  );

  return { ...list, reload, loadNextPage };
}
