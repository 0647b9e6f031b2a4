import { createDeferred } from '../../__tests__/support/createDeferred';
import { openCountries } from '../../dev/public/apiClient.mjs';
import { postSampleMemories } from '../../dev/public/sampleMemories.mjs';
import { API_URL } from '../support/environment';
import {
  LONG_NAME,
  createAccount,
  createCouple,
  expect,
  getButton,
  getTab,
  getText,
} from '../support/fixtures';
import {
  PHOTO_SIZE,
  postComment,
  postPhoto,
  postTrip,
  postVideo,
  postVoiceNote,
  renderJpeg,
  test,
  waitForImage,
} from '../support/memories';
import { captureScreen } from './captureScreen';

const SERVER_ERROR = { status: 500, json: { code: 'internal', message: 'internal' } };

test('album lists', async ({ couple, openPhone }) => {
  await openCountries([couple.alex, couple.sam], ['NL', 'EG', 'GR', 'FR', 'JP']);
  await postSampleMemories(couple, renderJpeg);
  await postVideo(couple.alex, { caption: 'The road down to Siena' });
  await postVoiceNote(couple.sam, { caption: 'Bells at noon' });
  await postTrip(couple.sam, { iso2: 'IT', startDate: '2024-12-30', endDate: '2025-01-02' });

  const page = await openPhone(couple.alex, { path: '/album' });
  await expect(getButton(page, /^Japan/)).toBeVisible();
  await captureScreen(page, 'album-countries');
  await getTab(page, 'Timeline').click();
  await expect(getButton(page, /^Voice note by/)).toBeVisible();
  await captureScreen(page, 'album-timeline');
  await getTab(page, 'By country').click();
  await getButton(page, /^Italy/).click();
  await expect(getButton(page, /^Trip: Tuscany/)).toBeVisible();
  await captureScreen(page, 'album-country');

  await getButton(page, /^Trip: Tuscany/).click();
  await captureScreen(page, 'album-trip-edit');
  await getButton(page, 'Close').click();
  await getButton(page, /Last evening/).click();
  await captureScreen(page, 'album-photo');
  await getButton(page, 'View photo').click();
  await captureScreen(page, 'album-viewer');
  await getButton(page, 'Previous memory').click();
  await captureScreen(page, 'album-viewer-video');
});

test('players and menus', async ({ couple, openPhone }) => {
  await postVideo(couple.alex, { caption: 'The road down to Siena' });
  await postVoiceNote(couple.sam, { caption: 'Bells at noon' });

  const page = await openPhone(couple.alex, { path: '/countries/IT/album' });
  await getButton(page, /^Voice note by/).click();
  await getButton(page, 'Play voice note').click();
  await captureScreen(page, 'album-voice');
  await getButton(page, 'Back').click();
  await getButton(page, /^Video by/).click();
  await captureScreen(page, 'album-video');
  await getButton(page, 'Play video').click();
  await getButton(page, 'Pause video').click();
  await captureScreen(page, 'album-video-controls');
  await getButton(page, 'More').click();
  await captureScreen(page, 'album-menu');
  await getButton(page, 'Edit caption').click();
  await captureScreen(page, 'album-caption');
});

test('long text, offline and deleted', async ({ openPhone }) => {
  const { alex, sam } = await createCouple('Alex', LONG_NAME);
  await openCountries([alex, sam], ['VC']);
  const title = 'Sailing from one small island to the next for two long weeks';
  const trip = await postTrip(alex, { iso2: 'VC', title, startDate: '2026-02-01' });
  const caption = 'We anchored here for lunch and stayed until the stars came out. '.repeat(2);
  const memory = await postPhoto(sam, { iso2: 'VC', tripId: trip.id, caption });
  await postComment(alex, memory, 'I can still hear the water against the hull');

  const page = await openPhone(alex, { path: '/countries/VC/album' });
  await expect(getButton(page, /^Photo by/)).toBeVisible();
  await captureScreen(page, 'album-country-long');
  await getButton(page, /^Photo by/).click();
  await waitForImage(page, PHOTO_SIZE);
  await page.getByLabel('Add a comment').fill('Take me back');
  await page.context().setOffline(true);
  await captureScreen(page, 'album-photo-offline');
  await page.context().setOffline(false);
  await sam.request('DELETE', `/memories/${memory.id}`);
  await expect(getText(page, 'This memory was deleted')).toBeVisible();
  await captureScreen(page, 'album-deleted');
});

test('empty, loading and error', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: '/album' });
  await getButton(page, /^Italy/).click();
  await expect(getText(page, 'No memories yet')).toBeVisible();
  await captureScreen(page, 'album-country-empty');
  await getButton(page, 'Add trip').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'album-trip-invalid');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  const { promise: responseGate, resolve: releaseResponses } = createDeferred();
  await page.route(`${API_URL}/memories*`, async (route) => {
    await responseGate;
    await route.fulfill(SERVER_ERROR);
  });
  await getTab(page, 'Timeline').click();
  await captureScreen(page, 'album-loading');
  releaseResponses();
  await expect(getText(page, "That didn't load")).toBeVisible();
  await captureScreen(page, 'album-error');
});

test('unpaired', async ({ openPhone }) => {
  const page = await openPhone(await createAccount('Alex'), { path: '/album' });
  await expect(getButton(page, 'Connect with your partner')).toBeVisible();
  await captureScreen(page, 'album-unpaired');
});
