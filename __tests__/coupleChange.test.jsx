import { screen } from 'expo-router/testing-library';
import { COUPLE, PAIRED_ME, UNPAIRED_ME, createMyTurnState } from './support/fixtures';
import { advanceApp, renderApp } from './support/renderApp';
import { emitInvalidation } from './support/screenActions';

const NEXT_COUPLE_ME = { ...PAIRED_ME, couple: { ...COUPLE, id: 'couple-2' } };

async function publishAccount(server, me) {
  server.routes['GET /me'] = me;
  await emitInvalidation(server, 'me');
  await advanceApp();
}

// A change of couple resets the API cache under the mounted query hooks.
test.each([
  ['directly', [NEXT_COUPLE_ME]],
  ['after being unpaired', [UNPAIRED_ME, NEXT_COUPLE_ME]],
])("receives the next couple's events when it follows %s", async (_name, accounts) => {
  const { server } = await renderApp('/');
  for (const me of accounts) await publishAccount(server, me);
  server.routes['GET /states'] = { states: [createMyTurnState('ES')] };
  await emitInvalidation(server, 'states');

  expect(screen.getByText('Your turn: Spain')).toBeOnTheScreen();
});
