import { respondAfter, withholdResponse } from '../__tests__/support/fakeServer';
import {
  COUPLE,
  PAIRED_ME,
  createOpenState,
  createPartnerTurnState,
} from '../__tests__/support/fixtures';
import { advanceTime, refetchQuery, startStore } from '../__tests__/support/startStore';
import { sendMutation } from './api';
import { selectOpenIso2s, selectStatusByIso2, selectUncelebratedIso2s } from './countryProgress';
import { countriesCelebrated } from './countryStates';
import { sessionEnded } from './lifecycle';

const OPEN_ITALY_ROUTES = {
  'GET /states': { states: [createOpenState('IT', { isCelebrated: false })] },
};

test('reads the map from storage when the server does not answer', async () => {
  const { services } = await startStore({ routes: OPEN_ITALY_ROUTES });

  const { store } = await startStore({
    services,
    routes: { 'GET /me': withholdResponse, 'GET /states': withholdResponse },
  });
  expect(selectOpenIso2s(store.getState())).toEqual(['IT']);
});

test('clears the map when the session ends', async () => {
  const { store } = await startStore({ routes: OPEN_ITALY_ROUTES });
  store.dispatch(sessionEnded());
  expect(selectStatusByIso2(store.getState())).toEqual({});
});

test('clears the map when the couple changes', async () => {
  const { store, server } = await startStore({ routes: OPEN_ITALY_ROUTES });
  server.routes['GET /me'] = { ...PAIRED_ME, couple: { ...COUPLE, id: 'couple-2' } };
  await refetchQuery(store, 'getMe');
  expect(selectStatusByIso2(store.getState())).toEqual({});
});

test('keeps a write over a read that started before it', async () => {
  const { store, server } = await startStore({
    routes: { 'PUT /scratch/IT': createPartnerTurnState('IT') },
  });
  server.routes['GET /states'] = respondAfter(1000, { states: [] });
  await refetchQuery(store, 'listCountryStates');

  store.dispatch(sendMutation('putScratch', { iso2: 'IT', body: {} }));
  await advanceTime(1000);

  expect(selectStatusByIso2(store.getState())).toEqual({ IT: 'partnerTurn' });
});

test('does not celebrate again before the server has heard of it', async () => {
  const { store } = await startStore({ routes: OPEN_ITALY_ROUTES });
  store.dispatch(countriesCelebrated(['IT']));
  expect(selectUncelebratedIso2s(store.getState())).toEqual([]);
});

test('reports a celebration once while the states still lack it', async () => {
  const { store, server } = await startStore({ routes: OPEN_ITALY_ROUTES });
  store.dispatch(countriesCelebrated(['IT']));
  await advanceTime(1000);

  expect(server.getRequests('POST /states/celebrated')).toHaveLength(1);
});

test("ignores the previous couple's late response", async () => {
  const { store, server } = await startStore({
    routes: { 'PUT /scratch/IT': respondAfter(1000, createOpenState('IT')) },
  });
  store.dispatch(sendMutation('putScratch', { iso2: 'IT', body: {} })).catch(() => {});
  server.routes['GET /me'] = { ...PAIRED_ME, couple: { ...COUPLE, id: 'couple-2' } };
  await refetchQuery(store, 'getMe');
  await advanceTime(1000);

  expect(selectStatusByIso2(store.getState())).toEqual({});
});
