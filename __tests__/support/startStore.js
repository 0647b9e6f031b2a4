import { api } from '../../store/api';
import { createStore } from '../../store/createStore';
import { sessionEnded } from '../../store/lifecycle';
import { sessionStarted } from '../../store/session';
import { createTestServices } from './createTestServices';
import { installFakeServer } from './fakeServer';

/** Longer than all the retries of one request. */
export const BACKOFF_DURATION_MS = 10_000;

/** Runs the promises and timers that are due within `durationMs`. */
export function advanceTime(durationMs = 50) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function refetchQuery(store, endpointName) {
  store.dispatch(api.endpoints[endpointName].initiate(undefined, { forceRefetch: true }));
  await advanceTime();
}

/** A signed-in store with its account and states loaded, on fake timers. */
export async function startStore({ routes, services = createTestServices() } = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const server = installFakeServer(routes);
  const store = createStore(services);
  await advanceTime();
  await refetchQuery(store, 'getMe');
  await refetchQuery(store, 'listCountryStates');
  return { store, server, services };
}

/** Ends the session as a 401 does, and starts one for the account `me`. */
export async function signInAs({ store, server }, me) {
  store.dispatch(sessionEnded());
  server.routes['GET /me'] = me;
  store.dispatch(sessionStarted('second-token'));
  await refetchQuery(store, 'getMe');
}
