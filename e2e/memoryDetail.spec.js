import { API_URL } from './support/environment';
import {
  expect,
  getButton,
  getPresentedNotificationTypes,
  getRecordedCalls,
  getText,
} from './support/fixtures';
import {
  ALBUM_PATH,
  PHOTO_SIZE,
  expireFirstUrl,
  postPhoto,
  postVideo,
  postVoiceNote,
  test,
  waitForImage,
} from './support/memories';
import { createTouchscreen } from './support/touch';

const getPath = (memory) => `/memories/${memory.id}`;

async function sendComment(page, text) {
  await page.getByLabel('Add a comment').fill(text);
  await getButton(page, 'Send comment').click();
}

async function chooseMenuItem(page, label) {
  await getButton(page, 'More').click();
  await getButton(page, label).click();
}

test('a comment reaches the partner with a notification, and its deletion too', async ({
  couple: { alex, sam },
  openPhone,
}) => {
  const path = getPath(await postPhoto(alex));
  const alexPage = await openPhone(alex, { path });
  const samPage = await openPhone(sam, { path });

  await sendComment(samPage, 'Same time next year?');
  await expect(getText(alexPage, 'Same time next year?')).toBeVisible();
  await expect.poll(() => getPresentedNotificationTypes(alexPage)).toEqual(['comment']);
  await expect(getButton(alexPage, 'Delete comment')).toHaveCount(0);

  await getButton(samPage, 'Delete comment').click();
  await getButton(samPage, 'Delete').click();
  await expect(getText(alexPage, /^No comments yet/)).toBeVisible();
});

test('a comment sent again after a lost response exists once', async ({ couple, openPhone }) => {
  const memory = await postPhoto(couple.alex);
  const page = await openPhone(couple.sam, { path: getPath(memory) });
  await page.route(`${API_URL}/comments`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await sendComment(page, 'Hello');
  await expect(getText(page, "Your comment wasn't sent")).toBeVisible();

  await page.unroute(`${API_URL}/comments`);
  await getButton(page, 'Send comment').click();
  await expect(page.getByLabel('Add a comment')).toHaveValue('');
  const { comments } = await couple.sam.request('GET', `/comments?memoryId=${memory.id}`);
  expect(comments).toMatchObject([{ text: 'Hello' }]);
});

test("the author's caption edit and deletion reach the partner's open screen", async ({
  couple: { alex, sam },
  openPhone,
}) => {
  const samPage = await openPhone(sam, { path: getPath(await postPhoto(alex)) });
  const alexPage = await openPhone(alex, { path: ALBUM_PATH });
  await getButton(alexPage, 'Photo by Alex').click();

  await chooseMenuItem(alexPage, 'Add caption');
  await alexPage.getByLabel('Caption').fill('Siena');
  await getButton(alexPage, 'Save').click();
  await expect(getText(samPage, 'Siena')).toBeVisible();

  await chooseMenuItem(alexPage, 'Delete memory');
  await getButton(alexPage, 'Delete').click();
  await expect(getText(alexPage, 'No memories yet')).toBeVisible();
  await expect(getText(samPage, 'This memory was deleted')).toBeVisible();
});

test("the partner's photo can be saved and shared", async ({ couple, openPhone }) => {
  const page = await openPhone(couple.sam, { path: getPath(await postPhoto(couple.alex)) });
  await chooseMenuItem(page, 'Save to photos');
  await expect.poll(() => getRecordedCalls(page, 'saveToLibrary')).toHaveLength(1);

  const downloadPromise = page.waitForEvent('download');
  await chooseMenuItem(page, 'Share');
  expect((await downloadPromise).suggestedFilename()).toMatch(/^twofoil-IT-.+\.jpg$/);
});

test.describe('the viewer', () => {
  async function openViewer({ alex }, openPhone) {
    const older = await postPhoto(alex, { caption: 'Older' });
    const newer = await postPhoto(alex, { caption: 'Newer' });
    const page = await openPhone(alex, { path: ALBUM_PATH });
    await getButton(page, 'Photo by Alex: Newer').click();
    await getButton(page, 'View photo').click();
    await expect(getButton(page, 'Next memory')).toBeEnabled();
    return { page, older, newer, touchscreen: await createTouchscreen(page) };
  }

  test('swipes to the next memory and closes on it', async ({ couple, openPhone }) => {
    const { page, older, touchscreen } = await openViewer(couple, openPhone);
    await touchscreen.drawStroke({ x: 340, y: 400 }, { x: 40, y: 400 });
    await expect(page.getByTestId(`zoomable-${older.id}`)).toBeInViewport({ ratio: 0.99 });

    await getButton(page, 'Close viewer').click();
    await expect(page.getByRole('heading', { name: 'Older' })).toBeVisible();
  });

  test('zooms with a pinch, and then pans instead of swiping', async ({ couple, openPhone }) => {
    const { page, newer, touchscreen } = await openViewer(couple, openPhone);
    const getPhotoBox = () => page.getByTestId(`zoomable-${newer.id}`).boundingBox();
    const getFingers = (spread) =>
      [-1, 1].map((side, id) => ({ id, x: 195 + side * spread, y: 420 }));

    await touchscreen.startTouch(...getFingers(30));
    for (let spread = 40; spread <= 160; spread += 10) {
      await touchscreen.moveTouch(...getFingers(spread));
    }
    await touchscreen.endTouch();
    await expect(getButton(page, 'Next memory')).toBeHidden();
    const zoomedBox = await getPhotoBox();
    expect(zoomedBox.width).toBeGreaterThan(2 * page.viewportSize().width);

    await touchscreen.drawStroke({ x: 340, y: 400 }, { x: 40, y: 400 });
    await expect.poll(async () => (await getPhotoBox()).x).toBeLessThan(zoomedBox.x - 100);
    await expect(page).toHaveURL(new RegExp(newer.id));
  });
});

test.describe('after its URL has expired', () => {
  async function openWithExpiredUrl(account, memory, openPhone) {
    const page = await openPhone(account, { path: ALBUM_PATH });
    await expireFirstUrl(page, memory.mediaKey);
    await getButton(page, /by Alex$/).click();
    return page;
  }

  test('a photo loads', async ({ couple: { alex }, openPhone }) => {
    const page = await openWithExpiredUrl(alex, await postPhoto(alex), openPhone);
    await waitForImage(page, PHOTO_SIZE);
  });

  test('a video plays', async ({ couple: { alex }, openPhone }) => {
    const page = await openWithExpiredUrl(alex, await postVideo(alex), openPhone);
    await getButton(page, 'Play video').click();
    const getPosition = () =>
      page.evaluate(() => document.querySelector('video')?.currentTime ?? 0);
    await expect.poll(getPosition).toBeGreaterThan(0);
  });

  test('a voice note plays', async ({ couple: { alex }, openPhone }) => {
    const page = await openWithExpiredUrl(alex, await postVoiceNote(alex), openPhone);
    await getButton(page, 'Play voice note').click();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  });
});
