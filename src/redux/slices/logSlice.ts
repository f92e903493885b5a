import {
  createSelector,
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { indexById } from '../../domain/indexById';
import type { LogEntry } from '../../domain/log/logEntry';

interface LogState {
  /** Until `ready`, `entriesById` holds only a part of the log. */
  status: 'loading' | 'ready' | 'failed';
  /** Includes deleted entries. */
  entriesById: Record<string, LogEntry>;
}

const initialState: LogState = { status: 'loading', entriesById: {} };

/** Lists the latest entry first. */
const selectUndeletedEntries = createSelector(
  (state: LogState) => state.entriesById,
  entriesById =>
    Object.values(entriesById)
      .filter(entry => !entry.deleted)
      // ISO 8601 sorts as text, and `localeCompare` is slow in Hermes.
      .sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date)),
);

// The reducers copy the original and freeze the copy, so that Immer neither
// drafts nor traverses thousands of entries.
export const logSlice = createSlice({
  name: 'log',
  initialState,
  reducers: {
    logStatusChanged(state, action: PayloadAction<LogState['status']>) {
      state.status = action.payload;
    },
    /** An entry that was stored during the load keeps its later value. */
    logLoaded(state, action: PayloadAction<LogEntry[]>) {
      state.status = 'ready';
      state.entriesById = freeze({
        ...indexById(action.payload),
        ...original(state)?.entriesById,
      });
    },
    logEntriesStored(state, action: PayloadAction<LogEntry[]>) {
      state.entriesById = freeze({
        ...original(state)?.entriesById,
        ...indexById(action.payload),
      });
    },
  },
  selectors: {
    selectLogStatus: state => state.status,
    selectLogEntries: selectUndeletedEntries,
    /** Also finds a deleted entry. */
    selectLogEntryById: (state, id: string): LogEntry | undefined =>
      state.entriesById[id],
  },
});

export const { logStatusChanged, logLoaded, logEntriesStored } =
  logSlice.actions;

export const { selectLogStatus, selectLogEntries, selectLogEntryById } =
  logSlice.selectors;
