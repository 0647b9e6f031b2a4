import sharp from 'sharp';
import { expect, getButton, getPresentedNotificationTypes, getText } from './support/fixtures';
import { createPhotoFile, readVideoFile } from './support/mediaFiles';
import { downloadMedia, listMemories, postTrip } from './support/memories';
import {
  countStoredFiles,
  expectVideoToPlay,
  getPostButton,
  getTile,
  pickAndPostPhoto,
  pickFiles,
  test,
  waitForAlbum,
} from './support/posting';

test('acceptance check 8: a posted photo reaches the album, and a comment its author', async ({
  couple,
  phone,
  openPhone,
}) => {
  const samPhone = await openPhone(couple.sam, { path: '/album' });
  await pickAndPostPhoto(phone);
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
    const trip = await postTrip(couple.sam, { iso2: 'IT', title: 'Tuscany', ...dates });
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
