import { selectUser } from '../slices/accountSlice';
import { hasComeOnline, selectIsOnline } from '../sync/onlineState';
import type { Feature } from '../types';
import { renewSession, restoreSession } from './sessionThunks';

export const accountFeature: Feature = {
  restore: restoreSession,
  start({ dispatch, getState, startListening }) {
    /** Also brings in a new name or curator flag. */
    function renewIfSignedIn(): void {
      if (selectUser(getState()) && selectIsOnline(getState())) {
        // The old token stays valid, and the next return to the app retries.
        dispatch(renewSession()).catch(() => undefined);
      }
    }

    startListening({
      predicate: (_action, state, previousState) =>
        hasComeOnline(state, previousState),
      effect: renewIfSignedIn,
    });
    renewIfSignedIn();
  },
};
