import { openCountries } from '../../dev/public/apiClient.mjs';
import { expect, getButton, getText, test } from '../support/fixtures';
import { createPhotoFile, readVideoFile } from '../support/mediaFiles';
import { postTrip } from '../support/memories';
import {
  POST_PATH,
  getPostButton,
  grantOnly,
  interceptUploads,
  pickFiles,
  recordBriefly,
} from '../support/posting';
import { captureScreen } from './captureScreen';

test.beforeEach(async ({ couple: { alex, sam } }) => {
  await openCountries([alex, sam], ['IT']);
  const dates = { startDate: '2025-03-01', endDate: '2025-03-09' };
  await postTrip(alex, { iso2: 'IT', title: 'Tuscany by train', ...dates });
  await postTrip(alex, { iso2: 'IT', startDate: '2024-08-10', endDate: '2024-08-17' });
});

test('draft and uploads', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: POST_PATH });
  await expect(getText(page, 'Tuscany by train')).toBeVisible();
  await captureScreen(page, 'posting-empty');

  await pickFiles(page, [await createPhotoFile()]);
  await page.getByLabel('Caption').fill('Last evening in the hills');
  await captureScreen(page, 'posting-one-photo');

  const videos = ['clip.webm', 'overlong.webm'].map(readVideoFile);
  await pickFiles(page, [await createPhotoFile({ index: 1 }), ...videos]);
  await captureScreen(page, 'posting-refused');

  await getButton(page, 'Voice note').tap();
  await expect(getButton(page, 'Start recording')).toBeVisible();
  await captureScreen(page, 'posting-recorder');
  await getButton(page, 'Start recording').tap();
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!0[0-2])/);
  await captureScreen(page, 'posting-recording');
  await getButton(page, 'Stop recording').tap();
  await expect(getButton(page, 'Play voice note')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'posting-offline');
  await page.context().setOffline(false);

  let uploadCount = 0;
  await interceptUploads(page, (route) => (uploadCount++ === 0 ? route.abort() : undefined));
  await getPostButton(page).tap();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'posting-progress');
  await getButton(page, 'Cancel video upload').tap();
  await captureScreen(page, 'posting-cancel');
  await getButton(page, 'Keep it').tap();
  await getButton(page, 'Go to album').tap();
  await expect(getButton(page, 'Show all 4')).toBeVisible();
  await captureScreen(page, 'posting-pending');
});

test('camera', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: POST_PATH });
  await getButton(page, 'Camera').tap();
  await getButton(page, 'Take photo').tap();
  await expect(getButton(page, /^Done/)).toBeVisible();
  await captureScreen(page, 'posting-camera');

  await page.getByRole('tab', { name: 'Video' }).tap();
  await recordBriefly(page);
  await getButton(page, 'Start recording').tap();
  await captureScreen(page, 'posting-camera-recording');
  await getButton(page, 'Stop recording').tap();
  await getButton(page, 'Done, 3 in your draft').tap();

  await page.goto('/album');
  await expect(getText(page, 'Draft for Italy')).toBeVisible();
  await captureScreen(page, 'posting-draft-link');
});

test('denied permissions and a closed country', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: POST_PATH });
  await grantOnly(page, []);
  await getButton(page, 'Camera').tap();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'posting-camera-denied');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Voice note').tap();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'posting-microphone-denied');

  await page.goto('/countries/ES/post');
  await expect(getText(page, 'Open Spain together first')).toBeVisible();
  await captureScreen(page, 'posting-closed-country');
});
