import {
  createSelector,
  createSlice,
  freeze,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Catalogue } from '../../services/storage/catalogueCache';

interface CatalogueState extends Catalogue {
  status: 'loading' | 'ready' | 'failed';
  /** `queued` means that another refresh follows the running one. */
  refreshStatus: 'idle' | 'running' | 'queued';
  hasRefreshFailed: boolean;
}

const initialState: CatalogueState = {
  status: 'loading',
  refreshStatus: 'idle',
  hasRefreshFailed: false,
  recordsById: {},
  reference: { schemes: [], films: [], developers: [], sources: [], kits: [] },
  cursor: null,
};

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    catalogueLoadStarted(state) {
      state.status = 'loading';
    },
    catalogueLoadFailed(state) {
      state.status = 'failed';
    },
    catalogueReplaced(state, { payload }: PayloadAction<Catalogue>) {
      state.status = 'ready';
      // Immer skips a frozen object; otherwise it would traverse every record.
      state.recordsById = freeze(payload.recordsById);
      state.reference = payload.reference;
      state.cursor = payload.cursor;
    },
    catalogueRefreshRequested(state) {
      state.refreshStatus =
        state.refreshStatus === 'idle' ? 'running' : 'queued';
    },
    catalogueRefreshEnded(
      state,
      action: PayloadAction<{ hasFailed: boolean }>,
    ) {
      state.refreshStatus = 'idle';
      state.hasRefreshFailed = action.payload.hasFailed;
    },
  },
  selectors: {
    selectCatalogueStatus: state => state.status,
    /** Its tables are empty until the status is `ready`. */
    selectCatalogueReference: state => state.reference,
    selectCatalogueCombinations: createSelector(
      (state: CatalogueState) => state.recordsById,
      recordsById => Object.values(recordsById),
    ),
  },
});

export const {
  catalogueLoadStarted,
  catalogueLoadFailed,
  catalogueReplaced,
  catalogueRefreshRequested,
  catalogueRefreshEnded,
} = catalogueSlice.actions;

export const {
  selectCatalogueStatus,
  selectCatalogueReference,
  selectCatalogueCombinations,
} = catalogueSlice.selectors;
