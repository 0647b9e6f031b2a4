import { createErrorResponse, respondAfter } from '../__tests__/support/fakeServer';
import { PAIRED_ME, UNPAIRED_ME } from '../__tests__/support/fixtures';
import { BACKOFF_DURATION_MS, advanceTime, startStore } from '../__tests__/support/startStore';
import { selectUser } from './account';
import { api } from './api';
import { connectivityChanged, selectIsOnline } from './device';
import { sessionEnded } from './lifecycle';
import { selectIsSignedIn, sessionStarted } from './session';
import { selectIsPairingRequested } from './ui';

async function listTrips(store) {
  const request = store.dispatch(api.endpoints.listTrips.initiate({}));
  await advanceTime(BACKOFF_DURATION_MS);
  return request;
}

function switchAccount(store) {
  store.dispatch(sessionEnded());
  store.dispatch(sessionStarted('second-token'));
}

test('retries a 5xx until it succeeds', async () => {
  const handler = jest
    .fn(() => ({ trips: [] }))
    .mockReturnValueOnce(createErrorResponse(503, 'unavailable'));
  const { store } = await startStore({ routes: { 'GET /trips': handler } });
  expect((await listTrips(store)).data).toEqual({ trips: [] });
});

test('does not retry a 4xx', async () => {
  const { store, server } = await startStore();
  await listTrips(store);
  expect(server.getRequests('GET /trips')).toHaveLength(1);
});

test('deletes the stored token on a 401', async () => {
  const routes = { 'GET /trips': () => createErrorResponse(401, 'unauthorized') };
  const { store, services } = await startStore({ routes });
  await listTrips(store);
  expect(await services.tokenStorage.loadToken()).toBeNull();
});

test('requests Pairing on couple_required', async () => {
  const routes = { 'GET /trips': () => createErrorResponse(403, 'couple_required') };
  const { store, server } = await startStore({ routes });
  server.routes['GET /me'] = UNPAIRED_ME;
  await listTrips(store);
  expect(selectIsPairingRequested(store.getState())).toBe(true);
});

test('does not request Pairing for the next account when the session ends meanwhile', async () => {
  const routes = { 'GET /trips': () => createErrorResponse(403, 'couple_required') };
  const { store, server } = await startStore({ routes });
  server.routes['GET /me'] = () => createErrorResponse(401, 'unauthorized');
  await listTrips(store);

  expect(selectIsPairingRequested(store.getState())).toBe(false);
});

test('counts a successful request as being online', async () => {
  const { store } = await startStore({ routes: { 'GET /trips': { trips: [] } } });
  store.dispatch(connectivityChanged(false));
  await listTrips(store);
  expect(selectIsOnline(store.getState())).toBe(true);
});

test("ignores the previous account's late response", async () => {
  const { store } = await startStore({ routes: { 'PATCH /me': respondAfter(1000, PAIRED_ME) } });
  store.dispatch(api.endpoints.updateMe.initiate({ body: {} }));
  await advanceTime();

  switchAccount(store);
  await advanceTime(1000);

  expect(selectUser(store.getState())).toBeNull();
});

test("stays signed in on the previous account's late 401", async () => {
  const routes = { 'PATCH /me': respondAfter(1000, createErrorResponse(401, 'unauthorized')) };
  const { store } = await startStore({ routes });
  store.dispatch(api.endpoints.updateMe.initiate({ body: {} }));
  await advanceTime();

  switchAccount(store);
  await advanceTime(1000);

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test("never retries a request with the next account's token", async () => {
  const routes = { 'DELETE /me': () => createErrorResponse(503, 'unavailable') };
  const { store, server } = await startStore({ routes });
  store.dispatch(api.endpoints.deleteMe.initiate());
  await advanceTime();

  switchAccount(store);
  await advanceTime(BACKOFF_DURATION_MS);

  const authorizations = server.getRequests('DELETE /me').map(({ authorization }) => authorization);
  expect(new Set(authorizations)).toEqual(new Set(['Bearer token']));
});
