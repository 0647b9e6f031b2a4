import { selectOwnerKey } from './account';
import { sendMutation } from './api';
import { ownedDataDiscarded, sessionEnded } from './lifecycle';
import { selectIsSignedIn, sessionStarted, tokenRefreshed } from './session';

export function restoreSession() {
  return async (dispatch, _getState, { services }) => {
    const token = await services.tokenStorage.loadToken();
    dispatch(token ? sessionStarted(token) : sessionEnded());
  };
}

export function signIn({ email, code }) {
  return async (dispatch, _getState, { services }) => {
    const { token } = await dispatch(sendMutation('verifyPasscode', { body: { email, code } }));
    await services.tokenStorage.saveToken(token);
    dispatch(sessionStarted(token));
  };
}

/** Moves the session's expiry forward, so that an active user is never signed out by it. */
export function refreshSession() {
  return async (dispatch, _getState, { services }) => {
    const session = await dispatch(sendMutation('refreshSession')).catch(() => null);
    if (!session) return;
    dispatch(tokenRefreshed(session.token));
    await services.tokenStorage.saveToken(session.token);
  };
}

// `ownerKey` is read before the request, because a 401 can end the session while it is in flight.
function endSession(ownerKey) {
  return (dispatch) => {
    if (ownerKey) dispatch(ownedDataDiscarded(ownerKey));
    dispatch(sessionEnded());
  };
}

/** Signing out also works offline: the token is deleted from the phone and left to expire. */
export function signOut() {
  return async (dispatch, getState) => {
    const ownerKey = selectOwnerKey(getState());
    await dispatch(sendMutation('deleteSession')).catch(() => null);
    dispatch(endSession(ownerKey));
  };
}

/** Rejects unless the server has confirmed the deletion. */
export function deleteAccount() {
  return async (dispatch, getState) => {
    const ownerKey = selectOwnerKey(getState());
    try {
      await dispatch(sendMutation('deleteMe'));
    } catch (error) {
      // After a lost response the retry gets a 401, and no later session can reach the owned data.
      if (!selectIsSignedIn(getState())) dispatch(endSession(ownerKey));
      throw error;
    }
    dispatch(endSession(ownerKey));
  };
}
