import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {
  CommunityCache,
  CommunityEntry,
} from '../../services/storage/communityCacheRecord';
import {
  communityEventReceived,
  liveUpdatesConnected,
  ratingConfirmed,
  ratingEventReceived,
  runCounted,
  shareConfirmed,
} from '../sync/syncActions';
import { sessionEnded } from './accountSlice';

const MAX_STORED_ENTRY_COUNT = 200;

interface CommunityState {
  /** The most recently received entry is last. */
  entriesById: Record<string, CommunityEntry>;
  /** Their entries stay in memory, so that a visible row keeps its position. */
  withdrawnIds: Record<string, true>;
  myRatings: CommunityCache['myRatings'];
  /** Increases whenever a loaded list may have become incomplete. */
  revision: number;
}

const initialState: CommunityState = {
  entriesById: {},
  withdrawnIds: {},
  myRatings: {},
  revision: 0,
};

/** Leaves out withdrawn records, and catalogue records that Detail fetched. */
const selectSharedEntries = createSelector(
  (state: CommunityState) => state.entriesById,
  (state: CommunityState) => state.withdrawnIds,
  (entriesById, withdrawnIds) =>
    Object.values(entriesById).filter(
      ({ combination }) =>
        combination.source === 'community' && !withdrawnIds[combination.id],
    ),
);

export const communitySlice = createSlice({
  name: 'community',
  initialState,
  reducers: {
    communityCacheRestored(state, { payload }: PayloadAction<CommunityCache>) {
      state.entriesById = {
        ...Object.fromEntries(
          payload.entries.map(entry => [entry.combination.id, entry]),
        ),
        ...state.entriesById,
      };
      state.myRatings = { ...payload.myRatings, ...state.myRatings };
    },
    entriesReceived(state, { payload }: PayloadAction<CommunityEntry[]>) {
      for (const entry of payload) {
        const { id } = entry.combination;
        const shareUrl = entry.shareUrl ?? state.entriesById[id]?.shareUrl;
        delete state.entriesById[id];
        delete state.withdrawnIds[id];
        state.entriesById[id] = { ...entry, shareUrl };
      }
    },
    entryWithdrawn(state, { payload: id }: PayloadAction<string>) {
      state.withdrawnIds[id] = true;
    },
    myRatingReceived(
      state,
      { payload }: PayloadAction<{ combinationId: string; myRating: number }>,
    ) {
      state.myRatings[payload.combinationId] = payload.myRating;
    },
    memberBlocked(state, { payload: userId }: PayloadAction<string>) {
      for (const { combination } of Object.values(state.entriesById)) {
        if (combination.ownerId === userId) {
          delete state.entriesById[combination.id];
        }
      }
    },
    memberUnblocked(state) {
      state.revision += 1;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, state => {
        state.myRatings = {};
      })
      .addCase(ratingConfirmed, (state, { payload }) => {
        state.myRatings[payload.combinationId] = payload.myRating;
      })
      .addCase(runCounted, (state, { payload }) => {
        const entry = state.entriesById[payload.combinationId];
        if (entry) {
          entry.combination.useCount = payload.useCount;
        }
      })
      .addMatcher(
        isAnyOf(ratingConfirmed, ratingEventReceived),
        (state, { payload: { combinationId, ratingAvg, ratingCount } }) => {
          const entry = state.entriesById[combinationId];
          if (entry) {
            Object.assign(entry.combination, { ratingAvg, ratingCount });
          }
        },
      )
      .addMatcher(
        isAnyOf(communityEventReceived, liveUpdatesConnected, shareConfirmed),
        state => {
          state.revision += 1;
        },
      ),
  selectors: {
    selectCommunityEntries: state => state.entriesById,
    selectCommunityRevision: state => state.revision,
    selectIsWithdrawn: (state, id: string) => id in state.withdrawnIds,
    selectMyRating: (state, id: string): number | undefined =>
      state.myRatings[id],
    selectPhotos: (state, id: string) => state.entriesById[id]?.photos,
    selectShareUrl: (state, id: string) =>
      state.withdrawnIds[id] ? undefined : state.entriesById[id]?.shareUrl,
    /** The cached records that members share. */
    selectSharedCombinations: createSelector(selectSharedEntries, entries =>
      entries.map(({ combination }) => combination),
    ),
    selectCommunityCache: createSelector(
      selectSharedEntries,
      (state: CommunityState) => state.myRatings,
      (entries, myRatings): CommunityCache => ({
        entries: entries.slice(-MAX_STORED_ENTRY_COUNT),
        myRatings,
      }),
    ),
  },
});

export const {
  communityCacheRestored,
  entriesReceived,
  entryWithdrawn,
  myRatingReceived,
  memberBlocked,
  memberUnblocked,
} = communitySlice.actions;

export const {
  selectCommunityEntries,
  selectCommunityRevision,
  selectIsWithdrawn,
  selectMyRating,
  selectPhotos,
  selectShareUrl,
  selectSharedCombinations,
  selectCommunityCache,
} = communitySlice.selectors;
