import { selectUser } from '../slices/accountSlice';
import { hasComeOnline, selectIsOnline } from '../sync/onlineState';
import type { Feature } from '../types';
import { renewSession, restoreSession, retryRevocation } from './sessionThunks';

export const accountFeature: Feature = {
  restore: restoreSession,
  start({ dispatch, getState, startListening }) {
    /** A renewal also brings in a new name or curator flag. */
    function renewOrRevokeToken(): void {
      if (!selectIsOnline(getState())) {
        return;
      }
      if (selectUser(getState())) {
        // The old token stays valid, and the next return to the app retries.
        dispatch(renewSession()).catch(() => undefined);
      } else {
        dispatch(retryRevocation());
      }
    }

    startListening({
      predicate: (_action, state, previousState) =>
        hasComeOnline(state, previousState),
      effect: renewOrRevokeToken,
    });
    renewOrRevokeToken();
  },
};
