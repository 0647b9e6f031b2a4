import { act, fireEvent, screen } from 'expo-router/testing-library';
import { ALBUM_ROUTES, createMemory, renderAlbumApp } from './support/albumFixtures';
import { createErrorResponse } from './support/fakeServer';
import { SAM, UNPAIRED_ME } from './support/fixtures';
import { advanceApp } from './support/renderApp';
import { getButton, pressControl } from './support/screenActions';

test('invites a couple without an open country to open one', async () => {
  await renderAlbumApp('/album', { 'GET /album/countries': { countries: [] } });
  expect(screen.getByText('Open a country together to start your album')).toBeOnTheScreen();
});

test('leads an unpaired user to Pairing', async () => {
  await renderAlbumApp('/album', { 'GET /me': UNPAIRED_ME });
  await pressControl('Connect with your partner');
  expect(screen).toHavePathname('/pairing');
});

test('loads the countries on retry after an error', async () => {
  const routes = { 'GET /album/countries': () => createErrorResponse(429, 'rate_limited') };
  const { server } = await renderAlbumApp('/album', routes);
  Object.assign(server.routes, ALBUM_ROUTES);
  await pressControl('Try again');
  expect(getButton('Italy, Add your first memory')).toBeOnTheScreen();
});

test('groups the timeline by the month of the trip', async () => {
  const memories = [
    createMemory({ authorId: SAM.id, caption: 'Siena', timelineDate: '2024-04-01' }),
  ];
  await renderAlbumApp('/album', { 'GET /memories': { memories, nextCursor: null } });
  await pressControl('Timeline', 'tab');
  expect(screen.getByText('April 2024')).toBeOnTheScreen();
  expect(getButton('Photo by Sam: Siena')).toBeOnTheScreen();
});

test('refetches the trips and the memories on pull to refresh', async () => {
  const { server } = await renderAlbumApp('/countries/IT/album');
  await pullToRefresh(screen.getByTestId('country-album'));
  expect(server.getRequests('GET /trips')).toHaveLength(2);
  expect(server.getRequests('GET /memories')).toHaveLength(2);
});

test('offers no plus button in a country that is not open', async () => {
  await renderAlbumApp('/countries/FR/album');
  expect(screen.getByText('Open this country together first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add memory' })).toBeNull();
});

test.each([
  ['/album', 'Italy, Add your first memory'],
  ['/countries/IT/album', 'Add trip'],
  ['/countries/IT/album', 'Photo by Alex'],
])('opens one screen from %s on a double tap of "%s"', async (pathname, buttonName) => {
  const memory = createMemory();
  await renderAlbumApp(pathname, {
    'GET /memories': { memories: [memory], nextCursor: null },
    'GET /memories/memory-1': memory,
  });
  const button = getButton(buttonName);
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceApp();
  await pressControl(/^(Back|Close)$/);

  expect(screen).toHavePathname(pathname);
});

async function pullToRefresh(list) {
  act(() => void list.props.refreshControl.props.onRefresh());
  await advanceApp();
}
