import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Checkpoint } from '../../services/storage/syncRecords';
import {
  getEntryKey,
  type Queue,
  type QueueEntry,
} from '../../services/sync/queueEntry';
import { sessionEnded } from './accountSlice';

export type SyncFailure = 'unreachable' | 'server' | 'storage';

export interface SyncStateChanges {
  queuedEntries?: QueueEntry[];
  removedEntries?: QueueEntry[];
  checkpoints?: Checkpoint[];
  removedCheckpoints?: Checkpoint[];
}

interface SyncState {
  /** The pending changes of every account that has used this phone. */
  queue: Queue;
  /** By user id. */
  checkpoints: Record<string, Checkpoint>;
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
  isSyncing: boolean;
  /** Why the latest sync did not complete. */
  failure: SyncFailure | null;
}

const initialState: SyncState = {
  queue: {},
  checkpoints: {},
  clockOffsetMs: 0,
  isSyncing: false,
  failure: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStateStored(state, { payload }: PayloadAction<SyncStateChanges>) {
      for (const entry of payload.queuedEntries ?? []) {
        state.queue[getEntryKey(entry)] = entry;
      }
      for (const entry of payload.removedEntries ?? []) {
        delete state.queue[getEntryKey(entry)];
      }
      for (const checkpoint of payload.checkpoints ?? []) {
        state.checkpoints[checkpoint.userId] = checkpoint;
      }
      for (const checkpoint of payload.removedCheckpoints ?? []) {
        delete state.checkpoints[checkpoint.userId];
      }
    },
    clockOffsetChanged(state, action: PayloadAction<number>) {
      state.clockOffsetMs = action.payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncEnded(state, action: PayloadAction<SyncFailure | null>) {
      state.isSyncing = false;
      state.failure = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.isSyncing = false;
      state.failure = null;
    }),
});

export const { syncStateStored, clockOffsetChanged, syncStarted, syncEnded } =
  syncSlice.actions;
