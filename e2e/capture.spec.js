import { expect, getButton, getRecordedCalls } from './support/fixtures';
import { listMemories } from './support/memories';
import {
  expectVideoToPlay,
  getPostButton,
  getTile,
  grantOnly,
  recordBriefly,
  test,
  waitForAlbum,
} from './support/posting';

async function expectVoiceNoteToPlay(page) {
  await getButton(page, 'Play voice note').tap();
  const slider = page.getByRole('slider', { name: 'Playback position' });
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
}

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
