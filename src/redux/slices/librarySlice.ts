import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedCombination } from '../../services/storage/savedCombinationRecord';

interface LibraryState {
  /** Saved catalogue and community records, by combination id. */
  savedById: Record<string, SavedCombination>;
}

const initialState: LibraryState = { savedById: {} };

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    savedCombinationsStored(state, action: PayloadAction<SavedCombination[]>) {
      for (const saved of action.payload) {
        state.savedById[saved.combination.id] = saved;
      }
    },
    savedCombinationRemoved(state, action: PayloadAction<string>) {
      delete state.savedById[action.payload];
    },
  },
});

export const { savedCombinationsStored, savedCombinationRemoved } =
  librarySlice.actions;
