import { api } from '../../store/api';
import { createStore } from '../../store/createStore';
import { createTestServices } from './createTestServices';
import { installFakeServer } from './fakeServer';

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
