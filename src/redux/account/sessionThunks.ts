import { refreshSession } from '../../services/api/accountApi';
import type { Session } from '../../services/api/types';
import { buildEntry, buildKey } from '../../services/storage/recordType';
import { userRecord } from '../../services/storage/userRecord';
import {
  selectUser,
  selectUserId,
  sessionEnded,
  sessionStored,
  type SignInPrompt,
} from '../slices/accountSlice';
import { measureClockOffset } from '../sync/clockOffset';
import type { AppThunk } from '../types';

/** A session needs both its token and its user; either alone is signed out. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    const [user, token] = await Promise.all([
      database.readDocument(userRecord),
      // A keychain failure must not keep the timer from opening.
      services.secureStorage.readToken().catch(() => null),
    ]);
    if (user && token) {
      dispatch(sessionStored({ user, token }));
    }
  };
}

/** Does nothing when the user changes before the earlier writes complete. */
export function storeSession({
  token,
  user,
}: Session): AppThunk<Promise<void>> {
  return (dispatch, getState, { database, services }) => {
    const userIdAtStart = selectUserId(getState());
    const isSameUser = () => selectUserId(getState()) === userIdAtStart;
    return database.runExclusive(async () => {
      if (isSameUser()) {
        await database.write([buildEntry(userRecord, user)]);
        await services.secureStorage.writeToken(token);
      }
      if (isSameUser()) {
        dispatch(sessionStored({ token, user }));
      }
    });
  };
}

/** Replaces the token before it expires, and updates the user. */
export function renewSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const session = await dispatch(
      measureClockOffset(() => refreshSession(api)),
    );
    await dispatch(storeSession(session));
  };
}

/** Ends the session at once. Records and the queue stay. */
export function endSession(
  prompt: SignInPrompt | null = null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    dispatch(sessionEnded(prompt));
    // Either removal is enough to stay signed out after a relaunch.
    await database.runExclusive(() =>
      Promise.allSettled([
        services.secureStorage.removeToken(),
        database.remove([buildKey(userRecord)]),
      ]),
    );
  };
}

/** The one reaction to a 401. */
export function expireSession(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      endSession({ reason: 'expired', email: selectUser(getState())?.email }),
    );
}
