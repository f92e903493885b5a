import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '../../services/api/types';

/** Selects the explanation in the sign-in sheet. `report` covers blocking. */
export type SignInReason =
  'sync' | 'share' | 'rate' | 'report' | 'expired' | 'deleted';

export interface SignInPrompt {
  reason: SignInReason;
  /** Prefills the address. */
  email?: string;
}

interface AccountState {
  session: Session | null;
  /** Set while the sign-in sheet is open, or waits for Run to close. */
  prompt: SignInPrompt | null;
}

const initialState: AccountState = { session: null, prompt: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    sessionStored(state, action: PayloadAction<Session>) {
      state.session = action.payload;
      if (action.payload.user.termsAccepted) {
        state.prompt = null;
      }
    },
    sessionEnded(state, action: PayloadAction<SignInPrompt | null>) {
      state.session = null;
      state.prompt = action.payload;
    },
    signInPrompted(state, action: PayloadAction<SignInPrompt>) {
      state.prompt = action.payload;
    },
    signInDismissed(state) {
      state.prompt = null;
    },
  },
  selectors: {
    selectSession: state => state.session,
    selectUser: state => state.session?.user,
    selectUserId: state => state.session?.user.id,
    selectIsCurator: state => state.session?.user.isCurator ?? false,
    selectSignInPrompt: state => state.prompt,
  },
});

export const { sessionStored, sessionEnded, signInPrompted, signInDismissed } =
  accountSlice.actions;

export const {
  selectSession,
  selectUser,
  selectUserId,
  selectIsCurator,
  selectSignInPrompt,
} = accountSlice.selectors;
