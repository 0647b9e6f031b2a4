import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createErrorResponse } from './support/fakeServer';
import {
  UNPAIRED_ME,
  createMyTurnState,
  createOpenState,
  createPartnerTurnState,
} from './support/fixtures';
import { renderApp } from './support/renderApp';
import { pressControl, queryButton } from './support/screenActions';

function renderSheet(countryState, routes) {
  return renderApp('/countries/IT', {
    routes: { 'GET /states': { states: [countryState] }, ...routes },
  });
}

test('disables Scratch once the user has finished', async () => {
  await renderSheet(createPartnerTurnState('IT'));
  expect(queryButton('Scratch')).toBeDisabled();
});

test('hides Ask partner once the partner has finished', async () => {
  await renderSheet(createMyTurnState('IT'));
  expect(queryButton('Scratch')).toBeEnabled();
  expect(queryButton('Ask partner')).toBeNull();
});

test('offers Ask partner again after 12 hours', async () => {
  await renderSheet({ ...createPartnerTurnState('IT'), nextAskAt: '2020-01-01T00:00:00Z' });
  expect(queryButton('Ask partner')).toBeEnabled();
});

test('names the landmark of an open country', async () => {
  await renderSheet(createOpenState('IT'));
  expect(screen.getByText('Colosseum')).toBeOnTheScreen();
});

test('offers no undo for an open country', async () => {
  await renderSheet(createOpenState('IT'));
  expect(queryButton('Memories')).toBeOnTheScreen();
  expect(queryButton('Undo my scratch')).toBeNull();
});

test('opens Pairing when the server answers couple_required', async () => {
  const { server } = await renderSheet(createPartnerTurnState('IT'), {
    'POST /ask/IT': () => createErrorResponse(403, 'couple_required'),
  });
  server.routes['GET /me'] = UNPAIRED_ME;
  await pressControl('Ask partner');
  expect(screen).toHavePathname('/pairing');
});

test('shows not found for an unknown country', async () => {
  await renderApp('/countries/ZZ');
  expect(screen.getByText("This isn't on the map")).toBeOnTheScreen();
});

test('opens from the banner of a received push', async () => {
  const { services } = await renderApp('/');
  act(() => services.pushFake.emitReceived('yourTurn', { iso2: 'ES' }));
  fireEvent.press(screen.getByText('Your turn in Spain'));
  expect(screen).toHavePathname('/countries/ES');
});
