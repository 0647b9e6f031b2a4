import { isRejectedWithValue } from '@reduxjs/toolkit';
import { getErrorCode } from '../utils/api/errors';
import { selectCoupleId, selectUser } from './account';
import { api } from './api';
import { cacheCleared, getOwnerKey, ownedDataDiscarded, sessionEnded } from './lifecycle';
import { pairingRequested } from './ui';

function handleRequestError({ payload: error }, { dispatch }) {
  const errorCode = getErrorCode(error);
  if (error.status === 401) dispatch(sessionEnded());
  if (errorCode === 'couple_required') dispatch(pairingRequested());
  if (errorCode === 'couple_required' || errorCode === 'couple_mismatch') {
    dispatch(api.util.invalidateTags(['me']));
  }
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
