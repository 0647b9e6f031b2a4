import { isRejectedWithValue } from '@reduxjs/toolkit';
import { getErrorCode } from '../utils/api/errors';
import { selectCoupleId, selectIsPaired, selectUser } from './account';
import { api } from './api';
import { cacheCleared, getOwnerKey, ownedDataDiscarded, sessionEnded } from './lifecycle';
import { selectIsSignedIn } from './session';
import { pairingRequested } from './ui';

const ACCOUNT_REFETCH_TIMEOUT_MS = 15_000;

async function handleRequestError({ payload: error }, { dispatch, getState, condition }) {
  const errorCode = getErrorCode(error);
  if (error.status === 401) dispatch(sessionEnded());
  if (errorCode === 'couple_required' || errorCode === 'couple_mismatch') {
    dispatch(api.util.invalidateTags(['me']));
  }
  if (errorCode !== 'couple_required') return;

  // Pairing closes itself while the stored account still has a partner.
  const isUnpaired = (_action, state) => !selectIsPaired(state);
  const isConfirmed = await condition(isUnpaired, ACCOUNT_REFETCH_TIMEOUT_MS);
  if (isConfirmed && selectIsSignedIn(getState())) dispatch(pairingRequested());
}

function getEndedCoupleId(state, previousState) {
  const user = selectUser(state);
  const previousCoupleId = user && previousState.account.coupleIdByUserId[user.id];
  return previousCoupleId === selectCoupleId(state) ? null : previousCoupleId;
}

export function registerSessionListeners(startListening, services) {
  startListening({ matcher: isRejectedWithValue, effect: handleRequestError });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { dispatch }) => {
      dispatch(cacheCleared());
      return services.tokenStorage.deleteToken();
    },
  });

  startListening({
    predicate: (_action, state, previousState) => Boolean(getEndedCoupleId(state, previousState)),
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      const coupleId = getEndedCoupleId(getState(), getOriginalState());
      dispatch(ownedDataDiscarded(getOwnerKey(selectUser(getState()).id, coupleId)));
      dispatch(cacheCleared());
    },
  });

  startListening({
    actionCreator: cacheCleared,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      return services.mediaCache.clearMediaCache();
    },
  });
}
