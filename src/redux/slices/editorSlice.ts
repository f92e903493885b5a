import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  buildDraftKey,
  type CombinationDraft,
  type DraftSubject,
} from '../../domain/editing/draft';

interface EditorState {
  /** Keyed by `buildDraftKey`. */
  drafts: Record<string, CombinationDraft>;
}

const initialState: EditorState = { drafts: {} };

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    draftsRestored(state, action: PayloadAction<EditorState['drafts']>) {
      state.drafts = action.payload;
    },
    draftChanged(state, action: PayloadAction<CombinationDraft>) {
      state.drafts[buildDraftKey(action.payload)] = action.payload;
    },
    draftRemoved(state, action: PayloadAction<DraftSubject>) {
      delete state.drafts[buildDraftKey(action.payload)];
    },
  },
  selectors: {
    selectDrafts: state => state.drafts,
  },
});

export const { draftsRestored, draftChanged, draftRemoved } =
  editorSlice.actions;

export const { selectDrafts } = editorSlice.selectors;
