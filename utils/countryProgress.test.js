import {
  createCountryState,
  createMyTurnState,
  createOpenState,
  createPartnerTurnState,
} from '../__tests__/support/fixtures';
import { getCountryProgress } from './countryProgress';

const PENDING_FINISH = { progress: 0.7, revision: 0 };

test.each([
  ['locked', undefined],
  ['myTurn', createMyTurnState('IT')],
  ['partnerTurn', createPartnerTurnState('IT')],
  ['open', createOpenState('IT')],
])('derives the status %s from the server state', (expected, serverState) => {
  expect(getCountryProgress(serverState).status).toBe(expected);
});

test('counts a pending scratch at the threshold as finished', () => {
  expect(getCountryProgress(undefined, PENDING_FINISH)).toMatchObject({
    status: 'partnerTurn',
    isFinishPending: true,
  });
});

test('leaves a country locked just below the threshold', () => {
  expect(getCountryProgress(undefined, { progress: 0.699, revision: 0 }).status).toBe('locked');
});

test('does not open a country before the server has', () => {
  expect(getCountryProgress(createMyTurnState('IT'), PENDING_FINISH).status).toBe('syncing');
});

test('ignores a pending scratch from before an undo', () => {
  const serverState = createCountryState('IT', { revision: 1 });
  expect(getCountryProgress(serverState, PENDING_FINISH).myProgress).toBe(0);
});
