import { selectCoupleId, selectOwnerKey } from './account';
import { api, sendMutation } from './api';
import { countriesCelebrated, selectCelebratedIso2s, selectServerStates } from './countryStates';
import { selectIsOnline } from './device';
import { selectIsSignedIn } from './session';
import { scratchDequeued, selectPendingScratches } from './syncQueue';

const RETRY_DELAY_MS = 5000;

function selectNextPendingEntry(state) {
  const canSync = selectIsSignedIn(state) && selectIsOnline(state);
  return canSync ? Object.entries(selectPendingScratches(state))[0] : undefined;
}

async function syncNextScratch({ dispatch, getState, delay }) {
  const [iso2, pendingScratch] = selectNextPendingEntry(getState());
  const ownerKey = selectOwnerKey(getState());
  const body = { coupleId: selectCoupleId(getState()), ...pendingScratch };
  try {
    await dispatch(sendMutation('putScratch', { iso2, body }));
  } catch (error) {
    // A 400 can never succeed and would block the queue. Every other failure keeps the scratch.
    if (error.status !== 400) return delay(RETRY_DELAY_MS);
  }
  dispatch(scratchDequeued({ ownerKey, iso2, ...pendingScratch }));
}

// A failure needs no handling: the next read of the states calls this again. The request therefore
// invalidates no tag, or a read that still lacks the change would repeat it without end.
function syncCelebrations(_action, { dispatch, getState }) {
  const serverStates = selectServerStates(getState());
  const iso2s = selectCelebratedIso2s(getState()).filter(
    (iso2) => serverStates[iso2]?.openedAt && !serverStates[iso2].isCelebrated,
  );
  if (iso2s.length === 0) return;
  const body = { coupleId: selectCoupleId(getState()), iso2s };
  dispatch(api.endpoints.markCountriesCelebrated.initiate({ body }, { track: false }));
}

export function registerSyncListeners(startListening) {
  startListening({
    predicate: (_action, state) => selectNextPendingEntry(state) !== undefined,
    // Unsubscribing keeps one request in flight at a time.
    effect: async (_action, listenerApi) => {
      listenerApi.unsubscribe();
      while (selectNextPendingEntry(listenerApi.getState())) await syncNextScratch(listenerApi);
      listenerApi.subscribe();
    },
  });

  startListening({ actionCreator: countriesCelebrated, effect: syncCelebrations });
  startListening({
    matcher: api.endpoints.listCountryStates.matchFulfilled,
    effect: syncCelebrations,
  });
}
