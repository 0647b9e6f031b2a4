import { selectOwnerKey } from './account';
import { sendMutation } from './api';
import { ownedDataDiscarded, sessionEnded } from './lifecycle';
import { sessionStarted, tokenRefreshed } from './session';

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

// The server closes the socket as it revokes the session, which can end the session here before
// the response arrives. The owner key is therefore read first.
function endSessionAfter(sendRequest) {
  return async (dispatch, getState) => {
    const ownerKey = selectOwnerKey(getState());
    await sendRequest(dispatch);
    if (ownerKey) dispatch(ownedDataDiscarded(ownerKey));
    dispatch(sessionEnded());
  };
}

/** Signing out also works offline: the token is deleted from the phone and left to expire. */
export function signOut() {
  return endSessionAfter((dispatch) => dispatch(sendMutation('deleteSession')).catch(() => null));
}

export function deleteAccount() {
  return endSessionAfter((dispatch) => dispatch(sendMutation('deleteMe')));
}
