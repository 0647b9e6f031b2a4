import { screen } from 'expo-router/testing-library';
import { createTestServices } from './support/createTestServices';
import { createErrorResponse } from './support/fakeServer';
import { UNPAIRED_ME } from './support/fixtures';
import { renderApp } from './support/renderApp';

test('starts a new user on the introduction', async () => {
  await renderApp('/', { services: createTestServices({ token: null }) });
  expect(screen).toHavePathname('/introduction');
});

test('starts a signed-in user on the map', async () => {
  await renderApp('/');
  expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

test('sends an unpaired user from a couple route to the map', async () => {
  await renderApp('/countries/IT/scratch', { routes: { 'GET /me': UNPAIRED_ME } });
  expect(screen).toHavePathname('/');
});

test('returns to sign-in on a 401', async () => {
  const routes = { 'GET /states': () => createErrorResponse(401, 'unauthorized') };
  await renderApp('/', { routes });
  expect(screen).toHavePathname('/sign-in');
});
