import { logout, refreshSession } from '../../services/api/accountApi';
import { hasErrorCode } from '../../services/api/apiError';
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
import { releaseRecords } from '../sync/ownership';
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
        // A failure between the writes must not pair one account's user with
        // another's token.
        if (user.id !== userIdAtStart) {
          await database.remove([buildKey(userRecord)]);
        }
        await services.secureStorage.writeToken(token);
        await database.write([buildEntry(userRecord, user)]);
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

/**
 * Revokes and removes a token that the keychain holds without a signed-in user.
 * After a failure the token stays for the next call. Never rejects.
 */
export function revokeOrphanedToken(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { api, database, services }) => {
    const { secureStorage } = services;
    const readOrphanedToken = async () =>
      selectUser(getState()) ? null : secureStorage.readToken();
    try {
      const token = await database.runExclusive(readOrphanedToken);
      if (token === null) {
        return;
      }
      await logout(api, token).catch(error => {
        const isRevoked =
          hasErrorCode(error, 'unauthorized') ||
          hasErrorCode(error, 'account_deleted');
        if (!isRevoked) {
          throw error;
        }
      });
      await database.runExclusive(async () => {
        // A sign-in may have replaced the token during the request.
        if ((await readOrphanedToken()) === token) {
          await secureStorage.removeToken();
        }
      });
    } catch {
      // `accountFeature` retries when the phone next comes online.
    }
  };
}

/**
 * Retries the revocation of an earlier sign-out. A stored user means that there
 * was none: `restoreSession` failed to read the token. Never rejects.
 */
export function retryRevocation(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const isSignedOut = await database.readDocument(userRecord).then(
      user => user === null,
      () => false,
    );
    if (isSignedOut) {
      await dispatch(revokeOrphanedToken());
    }
  };
}

/** The one reaction to a 401. */
export function expireSession(error: unknown): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const user = selectUser(getState());
    if (user && hasErrorCode(error, 'account_deleted')) {
      await Promise.allSettled([
        dispatch(endSession({ reason: 'deleted' })),
        // After a failed write, a new account of this address still gets them.
        dispatch(releaseRecords(user.id)),
      ]);
    } else {
      await dispatch(endSession({ reason: 'expired', email: user?.email }));
    }
  };
}
