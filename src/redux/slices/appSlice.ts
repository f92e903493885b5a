import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

interface AppState {
  startupStatus: 'loading' | 'ready' | 'failed';
  isActive: boolean;
  isConnected: boolean;
  /** Storage keys whose values could not be read. */
  unreadableKeys: string[];
  /** Names of the documents whose latest write failed. */
  unsavedDocuments: string[];
}

const initialState: AppState = {
  startupStatus: 'loading',
  isActive: true,
  isConnected: true,
  unreadableKeys: [],
  unsavedDocuments: [],
};

/** Makes every document whose latest write failed try again. */
export const saveRetryRequested = createAction('app/saveRetryRequested');

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    startupStatusChanged(
      state,
      action: PayloadAction<AppState['startupStatus']>,
    ) {
      state.startupStatus = action.payload;
    },
    activityChanged(state, action: PayloadAction<boolean>) {
      state.isActive = action.payload;
    },
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
    unreadableRecordFound(state, action: PayloadAction<string>) {
      if (!state.unreadableKeys.includes(action.payload)) {
        state.unreadableKeys.push(action.payload);
      }
    },
    unreadableRecordsAcknowledged(state) {
      state.unreadableKeys = [];
    },
    documentSaveFailed(state, action: PayloadAction<string>) {
      if (!state.unsavedDocuments.includes(action.payload)) {
        state.unsavedDocuments.push(action.payload);
      }
    },
    documentSaveRecovered(state, action: PayloadAction<string>) {
      state.unsavedDocuments = state.unsavedDocuments.filter(
        name => name !== action.payload,
      );
    },
  },
  selectors: {
    selectStartupStatus: state => state.startupStatus,
    selectIsActive: state => state.isActive,
    selectIsConnected: state => state.isConnected,
    selectUnreadableCount: state => state.unreadableKeys.length,
    selectHasUnsavedChanges: state => state.unsavedDocuments.length > 0,
  },
});

export const {
  startupStatusChanged,
  activityChanged,
  connectivityChanged,
  unreadableRecordFound,
  unreadableRecordsAcknowledged,
  documentSaveFailed,
  documentSaveRecovered,
} = appSlice.actions;

export const {
  selectStartupStatus,
  selectIsActive,
  selectIsConnected,
  selectUnreadableCount,
  selectHasUnsavedChanges,
} = appSlice.selectors;
