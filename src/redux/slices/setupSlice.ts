import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SetupDraft } from '../../domain/setup/setupDraft';

interface SetupState {
  /** Null until a combination is chosen. */
  draft: SetupDraft | null;
}

const initialState: SetupState = { draft: null };

export const setupSlice = createSlice({
  name: 'setup',
  initialState,
  reducers: {
    setupReplaced(state, action: PayloadAction<SetupDraft | null>) {
      state.draft = action.payload;
    },
    setupChanged(state, action: PayloadAction<Partial<SetupDraft>>) {
      if (state.draft) {
        Object.assign(state.draft, action.payload);
      }
    },
  },
  selectors: { selectSetupDraft: state => state.draft },
});

export const { setupReplaced, setupChanged } = setupSlice.actions;

export const { selectSetupDraft } = setupSlice.selectors;
