import { isAnyOf } from '@reduxjs/toolkit';
import { communityCacheRecord } from '../../services/storage/communityCacheRecord';
import { buildEntry } from '../../services/storage/recordType';
import { selectSavedCombinations } from '../library/selectors';
import {
  communityCacheRestored,
  selectCommunityCache,
} from '../slices/communitySlice';
import { hasComeOnline, selectIsOnline } from '../sync/onlineState';
import {
  communityEventReceived,
  ratingConfirmed,
  ratingEventReceived,
  runCounted,
  shareConfirmed,
} from '../sync/syncActions';
import type { Feature, FeatureContext, RootState } from '../types';
import { fetchCombination } from './communityThunks';

const SAVED_REFRESH_INTERVAL_MS = 60 * 60 * 1000;

const isContentEvent = isAnyOf(communityEventReceived, shareConfirmed);
const isRecordEvent = isAnyOf(
  isContentEvent,
  ratingEventReceived,
  ratingConfirmed,
  runCounted,
);

function isSavedFromCommunity({ library }: RootState, id: string): boolean {
  return library.savedById[id]?.combination.source === 'community';
}

/** The server can replace the cache, so a storage failure is not reported. */
function startCache({
  dispatch,
  getState,
  database,
  startListening,
}: FeatureContext): void {
  const restoration = database.readDocument(communityCacheRecord).then(
    cache => cache && dispatch(communityCacheRestored(cache)),
    () => undefined,
  );
  startListening({
    predicate: (action, state, previousState) =>
      !communityCacheRestored.match(action) &&
      state.community !== previousState.community &&
      selectCommunityCache(previousState) !== selectCommunityCache(state),
    effect: async () => {
      await restoration;
      const cache = selectCommunityCache(getState());
      await database
        .write([buildEntry(communityCacheRecord, cache)])
        .catch(() => undefined);
    },
  });
}

/** Checks every saved community record at launch, and then at most hourly. */
function startSavedRefresh({
  dispatch,
  getState,
  services,
  startListening,
}: FeatureContext): void {
  let refreshedAtMs = -Infinity;

  async function refreshSavedRecords(): Promise<void> {
    const nowMs = services.clock.getNowMs();
    if (Math.abs(nowMs - refreshedAtMs) < SAVED_REFRESH_INTERVAL_MS) {
      return;
    }
    refreshedAtMs = nowMs;
    try {
      for (const { combination } of selectSavedCombinations(getState())) {
        if (isSavedFromCommunity(getState(), combination.id)) {
          await dispatch(fetchCombination(combination.id));
        }
      }
    } catch {
      refreshedAtMs = -Infinity;
    }
  }

  startListening({
    predicate: (_action, state, previousState) =>
      hasComeOnline(state, previousState),
    effect: refreshSavedRecords,
  });
  if (selectIsOnline(getState())) {
    refreshSavedRecords();
  }
}

/** Fetches a cached or saved record again when an event concerns it. */
function startEventRefresh({
  dispatch,
  getState,
  startListening,
}: FeatureContext): void {
  startListening({
    predicate: isRecordEvent,
    effect: async action => {
      const id = action.payload.combinationId;
      const state = getState();
      const isOutdated =
        id !== undefined &&
        (isSavedFromCommunity(state, id) ||
          (isContentEvent(action) && id in state.community.entriesById));
      if (isOutdated) {
        // After a failure, Detail and Timer setup fetch it when they open.
        await dispatch(fetchCombination(id)).catch(() => undefined);
      }
    },
  });
}

export const communityFeature: Feature = {
  start(context) {
    startCache(context);
    startSavedRefresh(context);
    startEventRefresh(context);
  },
};
