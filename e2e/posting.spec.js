import sharp from 'sharp';
import { openCountries, pairAccounts } from '../dev/public/apiClient.mjs';
import {
  POST_PATH,
  createTrip,
  getPostButton,
  grantOnly,
  interceptUploads,
  pickFiles,
  recordBriefly,
} from './fixtures/posting/actions';
import { createPhotoFile, readVideoFile } from './fixtures/posting/files';
import {
  createAccount,
  expect,
  getButton,
  getPresentedNotificationTypes,
  getRecordedCalls,
  getText,
  test as baseTest,
} from './support/fixtures';

const test = baseTest.extend({
  /** Alex's phone on Post memory, with Italy open. */
  phone: async ({ couple: { alex, sam }, openPhone }, provideFixture) => {
    await openCountries([alex, sam], ['IT']);
    await provideFixture(await openPhone(alex, { path: POST_PATH }));
  },
});

async function listMemories(account) {
  return (await account.request('GET', '/memories')).memories;
}

async function downloadMedia(account, key) {
  const { url } = await account.request('GET', `/media/${key}`);
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

function countStoredFiles(page) {
  return page.evaluate(async () => (await (await caches.open('uploads')).keys()).length);
}

function getTile(page, name) {
  return getButton(page, new RegExp(`^${name}`)).filter({ visible: true });
}

async function postPhoto(page) {
  await pickFiles(page, [await createPhotoFile()]);
  await getPostButton(page).tap();
}

async function waitForAlbum(page) {
  await expect(page).toHaveURL(/countries\/IT\/album/);
}

async function expectVideoToPlay(page) {
  await getTile(page, 'Video by Alex').tap();
  await getButton(page, 'Play video').tap();
  const getPosition = () => page.locator('video').evaluate((video) => video.currentTime);
  await expect.poll(getPosition).toBeGreaterThan(0);
}

async function expectVoiceNoteToPlay(page) {
  await getButton(page, 'Play voice note').tap();
  const slider = page.getByRole('slider', { name: 'Playback position' });
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
}

test('acceptance check 8: a posted photo reaches the album, and a comment its author', async ({
  couple,
  phone,
  openPhone,
}) => {
  const samPhone = await openPhone(couple.sam, { path: '/album' });
  await postPhoto(phone);
  await expect(getTile(phone, 'Photo by Alex')).toBeVisible();

  await expect(getButton(samPhone, /^Italy, 1 memory/)).toBeVisible();
  await samPhone.getByRole('tab', { name: 'Timeline' }).tap();
  await getTile(samPhone, 'Photo by Alex').tap();
  await samPhone.getByLabel('Add a comment').fill('Same time next year?');
  await getButton(samPhone, 'Send comment').tap();

  await expect.poll(() => getPresentedNotificationTypes(phone)).toEqual(['comment']);
});

test('acceptance check 9: posting is disabled offline and the draft is kept', async ({
  couple,
  phone,
}) => {
  await pickFiles(phone, [await createPhotoFile()]);
  await phone.getByLabel('Caption').fill('Written on the train');
  await phone.context().setOffline(true);
  await expect(getText(phone, "You're offline")).toBeVisible();
  await expect(getPostButton(phone)).toBeDisabled();

  await phone.context().setOffline(false);
  await getPostButton(phone).tap();
  await waitForAlbum(phone);
  expect(await listMemories(couple.sam)).toMatchObject([{ caption: 'Written on the train' }]);
});

test.describe('library', () => {
  test('uploads a rotated photo upright, within 4096 px and without its GPS tags', async ({
    couple,
    phone,
  }) => {
    const file = await createPhotoFile({ width: 5000, height: 2500, orientation: 6 });
    await pickFiles(phone, [file]);
    await getPostButton(phone).tap();
    await waitForAlbum(phone);

    const [{ mediaKey, thumbnailKey }] = await listMemories(couple.sam);
    const readMetadata = async (key) => sharp(await downloadMedia(couple.sam, key)).metadata();
    const photo = await readMetadata(mediaKey);
    expect(photo).toMatchObject({ format: 'jpeg', width: 2048, height: 4096 });
    expect(photo.exif).toBeUndefined();
    expect(await readMetadata(thumbnailKey)).toMatchObject({ width: 360, height: 720 });
  });

  test('posts a photo and a video together, and plays the video', async ({ couple, phone }) => {
    await pickFiles(phone, [await createPhotoFile(), readVideoFile('clip.webm')]);
    await getButton(phone, 'Post 2 memories').tap();
    await waitForAlbum(phone);

    expect(await listMemories(couple.sam)).toMatchObject([
      { kind: 'video', durationSec: 3, thumbnailKey: expect.any(String) },
      { kind: 'photo', width: 1200, height: 900 },
    ]);
    await expect.poll(() => countStoredFiles(phone)).toBe(0);
    await expectVideoToPlay(phone);
  });

  test("preselects the trip that contains the photo's date", async ({ couple, phone }) => {
    const dates = { startDate: '2025-03-01', endDate: '2025-03-09' };
    const trip = await createTrip(couple.sam, { title: 'Tuscany', ...dates });
    await pickFiles(phone, [await createPhotoFile({ takenAt: '2025:03:09' })]);
    await expect(phone.getByRole('radio', { name: 'Tuscany' })).toBeChecked();
    await getPostButton(phone).tap();
    await waitForAlbum(phone);

    expect(await listMemories(couple.sam)).toMatchObject([
      { tripId: trip.id, takenAt: '2025-03-09' },
    ]);
  });

  test('explains each file that it refuses and keeps the others', async ({ phone }) => {
    const photo = await createPhotoFile();
    await pickFiles(phone, [
      readVideoFile('overlong.webm'),
      { ...photo, name: 'huge.jpg', buffer: Buffer.alloc(20 * 1024 * 1024 + 1) },
      { ...photo, name: 'broken.jpg', buffer: Buffer.from('not an image') },
      photo,
    ]);
    await expect(phone.getByRole('alert')).toHaveText([
      /overlong.webm wasn't added.*longer than 60 seconds/,
      /huge.jpg wasn't added.*larger than 20 MB/,
      /broken.jpg wasn't added.*couldn't be read/,
    ]);
    await expect(getButton(phone, /^Remove/)).toHaveCount(1);
  });
});

test.describe('camera and microphone', () => {
  test('posts a photo and a video from the camera and saves both to the library', async ({
    phone,
  }) => {
    await getButton(phone, 'Camera').tap();
    await getButton(phone, 'Flip camera').tap();
    await getButton(phone, 'Take photo').tap();
    await phone.getByRole('tab', { name: 'Video' }).tap();
    await recordBriefly(phone);
    await getButton(phone, 'Done, 2 in your draft').tap();
    await getPostButton(phone).tap();

    await expect(getTile(phone, 'Photo by Alex')).toBeVisible();
    expect(await getRecordedCalls(phone, 'saveToLibrary')).toHaveLength(2);
    await expectVideoToPlay(phone);
  });

  test('plays a voice note back, posts it with a waveform and plays it for the partner', async ({
    couple,
    phone,
    openPhone,
  }) => {
    await getButton(phone, 'Voice note').tap();
    await recordBriefly(phone);
    await expectVoiceNoteToPlay(phone);
    await getPostButton(phone).tap();
    await waitForAlbum(phone);

    const [{ id, waveform }] = await listMemories(couple.sam);
    expect(waveform.length).toBeGreaterThan(0);
    await expectVoiceNoteToPlay(await openPhone(couple.sam, { path: `/memories/${id}` }));
  });

  test('offers the settings when camera access is denied', async ({ phone }) => {
    await grantOnly(phone, []);
    await getButton(phone, 'Camera').tap();
    await getButton(phone, 'Open settings').tap();
    expect(await getRecordedCalls(phone, 'openSettings')).toHaveLength(1);
  });

  test('keeps an unposted recording and its caption across a restart', async ({ phone }) => {
    await phone.getByLabel('Caption').fill('Bells at noon 🔔');
    await getButton(phone, 'Voice note').tap();
    await recordBriefly(phone);
    await getButton(phone, 'Play voice note').waitFor();

    await phone.goto('/album');
    await getButton(phone, /^Draft for Italy/).tap();
    await expect(phone.getByLabel('Caption')).toHaveValue('Bells at noon 🔔');
    await expectVoiceNoteToPlay(phone);
  });
});

test.describe('uploads', () => {
  test('posts a failed upload on "Retry"', async ({ couple, phone }) => {
    const stopIntercepting = await interceptUploads(phone, (route) => route.abort());
    await postPhoto(phone);
    await getButton(phone, 'Retry').waitFor();
    await stopIntercepting();
    await getButton(phone, 'Retry').tap();

    await waitForAlbum(phone);
    expect(await listMemories(couple.sam)).toHaveLength(1);
  });

  test('creates one memory when the response to its creation is lost', async ({
    couple,
    phone,
  }) => {
    await phone.route('**/memories', async (route) => {
      if (route.request().method() !== 'POST') return route.fallback();
      await route.fetch();
      return route.abort();
    });
    await postPhoto(phone);
    await getButton(phone, 'Retry').waitFor();
    await phone.unroute('**/memories');
    await getButton(phone, 'Retry').tap();

    await waitForAlbum(phone);
    expect(await listMemories(couple.sam)).toHaveLength(1);
  });

  test('goes on uploading after the user has left the screen', async ({ phone }) => {
    let releaseUploads;
    const release = new Promise((resolve) => (releaseUploads = resolve));
    await interceptUploads(phone, (route) => release.then(() => route.continue()));
    await postPhoto(phone);
    await getButton(phone, 'Go to album').tap();
    await waitForAlbum(phone);
    await expect(phone.getByRole('progressbar', { name: 'Photo upload' })).toBeVisible();

    releaseUploads();
    await expect(getTile(phone, 'Photo by Alex')).toBeVisible();
  });

  test('finishes an interrupted upload after a restart', async ({ couple, phone }) => {
    let isHolding = true;
    await interceptUploads(phone, (route) => (isHolding ? undefined : route.continue()));
    const uploadRequest = phone.waitForRequest((request) => request.method() === 'PUT');
    await postPhoto(phone);
    await uploadRequest;

    isHolding = false;
    await phone.goto('/');
    await expect.poll(() => listMemories(couple.sam)).toHaveLength(1);
  });

  test('posts nothing and deletes the files of a cancelled upload', async ({ couple, phone }) => {
    await interceptUploads(phone, () => {});
    await postPhoto(phone);
    await getButton(phone, 'Cancel photo upload').tap();
    await getButton(phone, 'Cancel upload').tap();

    await expect.poll(() => countStoredFiles(phone)).toBe(0);
    expect(await listMemories(couple.sam)).toEqual([]);
  });

  test('never delivers a pending post to the next couple', async ({ couple: { alex }, phone }) => {
    const stopIntercepting = await interceptUploads(phone, (route) => route.abort());
    await postPhoto(phone);
    await getButton(phone, 'Retry').waitFor();
    await phone.goto('about:blank');
    await stopIntercepting();

    const robin = await createAccount('Robin');
    await alex.request('DELETE', `/couples/${alex.coupleId}`);
    await pairAccounts(alex, robin);
    await openCountries([alex, robin], ['IT']);
    await phone.goto('/');

    await expect.poll(() => countStoredFiles(phone)).toBe(0);
    expect(await listMemories(robin)).toEqual([]);
  });
});
