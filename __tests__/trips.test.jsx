import { act, screen } from 'expo-router/testing-library';
import { TRIP, renderAlbumApp } from './support/albumFixtures';
import { advanceApp } from './support/renderApp';
import { emitInvalidation, enterText, getButton, pressControl } from './support/screenActions';

const NEW_TRIP_URL = '/countries/IT/trip';
const EDIT_TRIP_URL = `${NEW_TRIP_URL}?tripId=${TRIP.id}`;
const CREATE_ROUTES = { 'POST /trips': ({ body }) => body };
const EDIT_ROUTES = { ...CREATE_ROUTES, 'GET /trips': { trips: [TRIP] } };

async function pickDate({ DatePicker }, label, calendarDate) {
  await pressControl(new RegExp(`^${label}:`));
  act(() => DatePicker.mock.lastCall[0].onConfirm(calendarDate));
  await advanceApp();
}

test('asks for a start date', async () => {
  await renderAlbumApp(NEW_TRIP_URL);
  await pressControl('Save');
  expect(screen.getByText('Choose the day your trip started')).toBeOnTheScreen();
});

test('refuses a start date after the end date', async () => {
  const { server, services } = await renderAlbumApp(EDIT_TRIP_URL, EDIT_ROUTES);
  await pickDate(services, 'Start date', '2026-09-20');
  await pressControl('Save');
  expect(screen.getByText("The end date can't be before the start date")).toBeOnTheScreen();
  expect(server.getRequests(`PATCH /trips/${TRIP.id}`)).toEqual([]);
});

test('accepts a title of 60 emoji and sends blank fields as null', async () => {
  const { server, services } = await renderAlbumApp(NEW_TRIP_URL, CREATE_ROUTES);
  const title = '🍕'.repeat(60);
  await enterText('Title', title);
  await enterText('Note', '  ');
  await pickDate(services, 'Start date', '2026-09-12');
  await pressControl('Save');

  const body = { iso2: 'IT', title, startDate: '2026-09-12', endDate: null, note: null };
  expect(server.getRequests('POST /trips')).toMatchObject([{ body }]);
});

test('sends only the fields that changed', async () => {
  const route = `PATCH /trips/${TRIP.id}`;
  const { server } = await renderAlbumApp(EDIT_TRIP_URL, { ...EDIT_ROUTES, [route]: TRIP });
  await enterText('Note', 'By train');
  await pressControl('Save');
  expect(server.getRequests(route).map(({ body }) => body)).toEqual([{ note: 'By train' }]);
});

test('asks before discarding what was typed', async () => {
  await renderAlbumApp(NEW_TRIP_URL);
  await enterText('Title', 'Rome');
  await pressControl('Close');
  expect(getButton('Keep editing')).toBeOnTheScreen();
});

test('adds a trip back that the partner deleted during the edit', async () => {
  const { server } = await renderAlbumApp(EDIT_TRIP_URL, EDIT_ROUTES);
  await enterText('Note', 'By train');
  server.routes['GET /trips'] = { trips: [] };
  await emitInvalidation(server, 'trips');

  await pressControl('Save');
  expect(screen.getByText(/^This trip has been deleted/)).toBeOnTheScreen();
  await pressControl('Save');
  const body = { title: TRIP.title, note: 'By train' };
  expect(server.getRequests('POST /trips')).toMatchObject([{ body }]);
});
