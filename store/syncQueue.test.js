import { createErrorResponse } from '../__tests__/support/fakeServer';
import {
  ALEX,
  COUPLE,
  PAIRED_ME,
  UNPAIRED_ME,
  createCountryState,
  createPartnerTurnState,
} from '../__tests__/support/fixtures';
import { advanceTime, signInAs, startStore } from '../__tests__/support/startStore';
import { selectOwnerKey } from './account';
import { signOut } from './authentication';
import { selectCountryProgress } from './countryProgress';
import { connectivityChanged } from './device';
import { scratchQueued, selectPendingScratches } from './syncQueue';

const SCRATCH_ROUTE = 'PUT /scratch/IT';
const RETRY_DURATION_MS = 20_000;
const routes = { [SCRATCH_ROUTE]: createPartnerTurnState('IT') };

function queueScratch(store, progress = 1, iso2 = 'IT') {
  const ownerKey = selectOwnerKey(store.getState());
  store.dispatch(scratchQueued({ ownerKey, iso2, progress, revision: 0 }));
}

async function startWithOfflineScratch() {
  const context = await startStore({ routes });
  context.store.dispatch(connectivityChanged(false));
  queueScratch(context.store);
  await advanceTime();
  return context;
}

function getSentBodies(server) {
  return server.getRequests(SCRATCH_ROUTE).map(({ body }) => body);
}

test('shows an offline scratch at once as pending', async () => {
  const { store } = await startWithOfflineScratch();
  expect(selectCountryProgress(store.getState(), 'IT').isFinishPending).toBe(true);
});

test('sends a queued scratch when the phone is back online', async () => {
  const { store, server } = await startWithOfflineScratch();
  store.dispatch(connectivityChanged(true));
  await advanceTime();
  expect(getSentBodies(server)).toEqual([{ coupleId: COUPLE.id, progress: 1, revision: 0 }]);
});

test('sends a queued scratch after a restart', async () => {
  const { services } = await startWithOfflineScratch();
  const { server } = await startStore({ routes, services });
  expect(getSentBodies(server)).toHaveLength(1);
});

test('keeps a scratch until the server recovers', async () => {
  const { store, server } = await startStore({
    routes: { [SCRATCH_ROUTE]: () => createErrorResponse(503, 'unavailable') },
  });
  queueScratch(store);
  await advanceTime(RETRY_DURATION_MS);

  const handleScratch = jest.fn(() => createPartnerTurnState('IT'));
  server.routes[SCRATCH_ROUTE] = handleScratch;
  await advanceTime(RETRY_DURATION_MS);

  expect(handleScratch).toHaveBeenCalledTimes(1);
});

test('sends progress that was queued during a request', async () => {
  const { store, server } = await startStore({
    routes: { [SCRATCH_ROUTE]: createCountryState('IT', { myProgress: 0.3 }) },
  });
  queueScratch(store, 0.3);
  queueScratch(store, 0.8);
  await advanceTime();
  expect(getSentBodies(server).at(-1).progress).toBe(0.8);
});

test('does not let a rejected scratch block the queue', async () => {
  const { store, server } = await startStore({
    routes: { ...routes, 'PUT /scratch/ZZ': () => createErrorResponse(400, 'invalid_request') },
  });
  queueScratch(store, 1, 'ZZ');
  queueScratch(store, 1, 'IT');
  await advanceTime();
  expect(getSentBodies(server)).toHaveLength(1);
});

test('sends a queued scratch when its user signs in again after a 401', async () => {
  const context = await startWithOfflineScratch();
  await signInAs(context, PAIRED_ME);
  expect(getSentBodies(context.server)).toHaveLength(1);
});

test("does not send one user's scratch as another user", async () => {
  const context = await startWithOfflineScratch();
  await signInAs(context, { ...PAIRED_ME, user: { ...ALEX, id: 'user-sam' } });
  expect(getSentBodies(context.server)).toEqual([]);
});

test('drops a queued scratch when its couple has ended', async () => {
  const context = await startWithOfflineScratch();
  await signInAs(context, UNPAIRED_ME);
  await signInAs(context, PAIRED_ME);
  expect(getSentBodies(context.server)).toEqual([]);
});

test('drops a queued scratch on sign-out', async () => {
  const context = await startWithOfflineScratch();
  context.server.routes['DELETE /auth/session'] = () => Promise.reject(new TypeError('offline'));
  await context.store.dispatch(signOut());

  context.server.routes[SCRATCH_ROUTE] = () => createErrorResponse(503, 'unavailable');
  await signInAs(context, PAIRED_ME);

  expect(selectPendingScratches(context.store.getState())).toEqual({});
});
