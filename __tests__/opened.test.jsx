import { screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createOpenState } from './support/fixtures';
import { advanceApp, renderApp } from './support/renderApp';
import { emitInvalidation, pressControl } from './support/screenActions';

function createRoutes(openIso2s) {
  const celebratedIso2s = [];
  const createState = (iso2, index) =>
    createOpenState(iso2, {
      isCelebrated: celebratedIso2s.includes(iso2),
      openedAt: `2026-02-0${index + 1}T12:00:00Z`,
    });
  return {
    'GET /states': () => ({ states: openIso2s.map(createState) }),
    'POST /states/celebrated': ({ body }) => {
      celebratedIso2s.push(...body.iso2s);
      return null;
    },
  };
}

async function returnAfterOpening(iso2s) {
  const app = await renderApp('/', { routes: createRoutes(iso2s) });
  await advanceApp();
  return app;
}

async function pressAndFinishAnimations(name) {
  await pressControl(name);
  await advanceApp();
}

async function swipePager(translationX) {
  fireGestureHandler(getByGestureTestId('opened-swipe'), [{ translationX }]);
  await advanceApp();
}

test('celebrates a country that opened while the user was away', async () => {
  await returnAfterOpening(['IT']);
  expect(screen.getByText('Colosseum · your 1st country together')).toBeOnTheScreen();
});

test('shows the country whose thumbnail is pressed', async () => {
  await returnAfterOpening(['IT', 'JP', 'FR']);
  await pressAndFinishAnimations('France');
  expect(screen.getByText('Eiffel Tower · your 3rd country together')).toBeOnTheScreen();
});

test('steps to the next country on a swipe', async () => {
  await returnAfterOpening(['IT', 'JP']);
  await swipePager(-100);
  expect(screen.getByText('Japan is open!')).toBeOnTheScreen();
});

test('stays on the first country on a swipe back', async () => {
  await returnAfterOpening(['IT', 'JP']);
  await swipePager(100);
  expect(screen.getByText('Italy is open!')).toBeOnTheScreen();
});

test('saves a trip for the country that is shown', async () => {
  await returnAfterOpening(['IT', 'JP']);
  await pressAndFinishAnimations('Japan');
  await pressAndFinishAnimations('Save trip');
  expect(screen).toHavePathname('/countries/JP/trip');
});

test('marks every country as celebrated when the user leaves at the first', async () => {
  const { server } = await returnAfterOpening(['IT', 'JP', 'FR']);
  await pressAndFinishAnimations('Back to the map');
  expect(screen).toHavePathname('/');
  expect(server.getRequests('POST /states/celebrated')[0].body.iso2s).toEqual(['IT', 'JP', 'FR']);
});

test('adds a country that opens during the celebration', async () => {
  const { server } = await returnAfterOpening(['IT']);
  Object.assign(server.routes, createRoutes(['IT', 'JP']));
  await emitInvalidation(server, 'states');
  expect(screen.getByText('2 countries opened · 1 of 2')).toBeOnTheScreen();
});

test('goes to the map when there is nothing to celebrate', async () => {
  await renderApp('/opened');
  expect(screen).toHavePathname('/');
});
