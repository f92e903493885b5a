import { addListener } from '@reduxjs/toolkit';
import { i18n } from '../../i18n';
import {
  deleteMe,
  login,
  requestCode,
  updateMe,
} from '../../services/api/accountApi';
import type { ApiSchemas } from '../../services/api/types';
import { buildKey } from '../../services/storage/recordType';
import { userRecord } from '../../services/storage/userRecord';
import {
  selectSession,
  selectSignInPrompt,
  selectUser,
  selectUserId,
  sessionEnded,
  signInPrompted,
  type SignInReason,
} from '../slices/accountSlice';
import { measureClockOffset } from '../sync/clockOffset';
import { releaseRecords } from '../sync/ownership';
import type { AppDispatch, AppThunk, RootState } from '../types';
import { endSession, revokeOrphanedToken, storeSession } from './sessionThunks';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/**
 * Calls `resumeAction` at once for a member, and otherwise after the sign-in
 * sheet completes. It is not called when the user closes the sheet.
 */
export function requireSignIn(
  reason: SignInReason,
  resumeAction?: () => void,
): AppThunk {
  return (dispatch, getState) => {
    const isMember = () => selectUser(getState())?.termsAccepted ?? false;
    if (isMember()) {
      resumeAction?.();
      return;
    }
    const prompt = { reason };
    dispatch(signInPrompted(prompt));
    dispatch(
      addAppListener({
        predicate: (_action, state) => selectSignInPrompt(state) !== prompt,
        effect: (_action, { unsubscribe }) => {
          unsubscribe();
          if (isMember()) {
            resumeAction?.();
          }
        },
      }),
    );
  };
}

export function sendSignInCode(email: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { api }) =>
    requestCode(api, { email, language: i18n.language });
}

export function signIn(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    // The last chance for an earlier token, which the new one overwrites.
    dispatch(revokeOrphanedToken());
    const session = await dispatch(
      measureClockOffset(() =>
        login(api, { provider: 'email', email, token: code }),
      ),
    );
    await dispatch(storeSession(session));
  };
}

export function updateProfile(
  input: ApiSchemas['UserInput'],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const user = await updateMe(api, input);
    const session = selectSession(getState());
    if (session) {
      await dispatch(storeSession({ ...session, user }));
    }
  };
}

/** Works offline too: the keychain keeps the token until it can be revoked. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    dispatch(sessionEnded(null));
    dispatch(revokeOrphanedToken());
    try {
      await database.runExclusive(() =>
        database.remove([buildKey(userRecord)]),
      );
    } catch {
      // With its user still stored, the token would restore the session.
      await dispatch(endSession());
    }
  };
}

/**
 * Rejects, with the phone unchanged, unless the server confirms the deletion.
 * `isPhoneUpdated` is false when storage fails after that.
 */
export function deleteAccount(options: {
  shouldEraseLocal: boolean;
}): AppThunk<Promise<{ isPhoneUpdated: boolean }>> {
  return async (dispatch, getState, { api, eraseLocalData }) => {
    const userId = selectUserId(getState());
    await deleteMe(api);
    await dispatch(endSession());
    try {
      if (options.shouldEraseLocal) {
        await eraseLocalData();
      } else if (userId !== undefined) {
        await dispatch(releaseRecords(userId));
      }
      return { isPhoneUpdated: true };
    } catch {
      return { isPhoneUpdated: false };
    }
  };
}
