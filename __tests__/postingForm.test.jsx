import { act, screen } from 'expo-router/testing-library';
import { toCalendarDate } from '../utils/dates';
import { createErrorResponse } from './support/fakeServer';
import { renderPostScreen } from './support/postingScreen';
import { PHOTO_SOURCE, VIDEO_SOURCE, getMemoryBodies } from './support/postingServices';
import { advanceApp } from './support/renderApp';
import { enterText, getButton, pressControl } from './support/screenActions';

const TRIP_ROUTES = {
  'GET /trips': {
    trips: [
      { id: 'trip-2', iso2: 'IT', title: 'Sicily', startDate: '2025-08-01', endDate: '2025-08-09' },
      {
        id: 'trip-1',
        iso2: 'IT',
        title: 'Tuscany',
        startDate: '2025-03-01',
        endDate: '2025-03-09',
      },
    ],
  },
};

async function postPhoto() {
  await pressControl('Library');
  await pressControl('Post');
  await advanceApp();
}

test('states the limits and disables posting while the draft is empty', async () => {
  await renderPostScreen();
  expect(screen.getByText(/20 MB.*60 seconds and 200 MB.*5 minutes/)).toBeOnTheScreen();
  expect(getButton('Post')).toBeDisabled();
});

test("posts with the trimmed caption and today's date, then opens the album", async () => {
  const { server } = await renderPostScreen();
  await enterText('Caption', '  Hills 🌄 ');
  await postPhoto();
  expect(getMemoryBodies(server)).toMatchObject([
    { caption: 'Hills 🌄', postedOn: toCalendarDate() },
  ]);
  expect(screen).toHavePathname('/countries/IT/album');
});

test('refuses a caption of more than 300 characters', async () => {
  const { server } = await renderPostScreen();
  await enterText('Caption', 'a'.repeat(301));
  await postPhoto();
  expect(screen.getByText('Use 300 characters or fewer')).toBeOnTheScreen();
  expect(getMemoryBodies(server)).toEqual([]);
});

test("links the trip that contains the photo's date", async () => {
  const { server } = await renderPostScreen({ routes: TRIP_ROUTES });
  await postPhoto();
  expect(getMemoryBodies(server)).toMatchObject([{ tripId: 'trip-1' }]);
});

test('prefers the trip that the link names', async () => {
  await renderPostScreen({ url: '/countries/IT/post?tripId=trip-2', routes: TRIP_ROUTES });
  await pressControl('Library');
  expect(screen.getByRole('radio', { name: 'Sicily' })).toBeChecked();
});

test('links no trip when the user chooses none', async () => {
  const { server } = await renderPostScreen({ routes: TRIP_ROUTES });
  await pressControl('No trip', 'radio');
  await postPhoto();
  expect(getMemoryBodies(server)).toMatchObject([{ tripId: null }]);
});

test('can post when the trips failed to load', async () => {
  const routes = { 'GET /trips': () => createErrorResponse(429, 'rate_limited') };
  const { server } = await renderPostScreen({ routes });
  expect(getButton("Trips didn't load. Try again")).toBeOnTheScreen();
  await postPhoto();
  expect(getMemoryBodies(server)).toHaveLength(1);
});

test('disables posting offline and keeps the caption', async () => {
  const { services } = await renderPostScreen();
  await pressControl('Library');
  await enterText('Caption', 'Hills');
  act(() => services.connectivity.setIsOnline(false));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(getButton('Post')).toBeDisabled();
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Hills');
});

test('restores the caption and the media after a restart', async () => {
  const { services } = await renderPostScreen();
  await pressControl('Library');
  await enterText('Caption', 'Hills');
  screen.unmount();
  await renderPostScreen({ services });
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Hills');
  expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
});

test('posts only the items that were not removed', async () => {
  const { server, services } = await renderPostScreen();
  services.mediaPicker.pickMedia.mockResolvedValue([PHOTO_SOURCE, VIDEO_SOURCE]);
  await pressControl('Library');
  await pressControl('Remove photo 1');
  await pressControl('Post');
  expect(getMemoryBodies(server)).toMatchObject([{ kind: 'video' }]);
});

test('explains a picker that fails', async () => {
  const { services } = await renderPostScreen();
  services.mediaPicker.pickMedia.mockRejectedValue(new Error('download failed'));
  await pressControl('Library');
  expect(screen.getByText("Your selection wasn't added")).toBeOnTheScreen();
  expect(getButton('Library')).toBeEnabled();
});

test("shows an item's progress", async () => {
  const { services } = await renderPostScreen();
  services.fileUploader.putFile.mockImplementation(
    ({ onProgress }) => new Promise(() => onProgress(0.42)),
  );
  await postPhoto();
  expect(screen.getByText('Uploading 42%')).toBeOnTheScreen();
});

test('posts a failed item on "Retry"', async () => {
  const { server, services } = await renderPostScreen();
  services.fileUploader.putFile.mockResolvedValueOnce(500);
  await postPhoto();
  await pressControl('Retry');
  expect(getMemoryBodies(server)).toHaveLength(1);
});

test('explains that a locked country takes no posts', async () => {
  await renderPostScreen({ url: '/countries/ES/post' });
  expect(screen.getByText('Open Spain together first')).toBeOnTheScreen();
});
