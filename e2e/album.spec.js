import { API_URL } from './support/environment';
import { expect, getButton, getText } from './support/fixtures';
import {
  THUMBNAIL_SIZE,
  expireFirstUrl,
  getTab,
  postPhoto,
  postTrip,
  postVideo,
  postVoiceNote,
  recordRequestUrls,
  test,
  waitForImage,
} from './support/memories';

const ALBUM_PATH = '/countries/IT/album';
const PAGE_SIZE = 60;
const MAX_PAGE_COUNT = 4;

const countListRequests = (urls) => urls.filter(({ pathname }) => pathname === '/memories').length;

/** Posts photos captioned "1" to `photoCount`, so that "1" is the last one of the list. */
async function postNumberedPhotos(account, photoCount) {
  const photos = [];
  for (let number = 1; number <= photoCount; number += 1) {
    photos.push(await postPhoto(account, { caption: String(number) }));
  }
  return photos;
}

/** Scrolls the country album in steps of `offset` until photo `number` is mounted, and centers it. */
async function scrollToPhoto(page, number, offset) {
  const tile = page.getByLabel(`Photo by Alex: ${number}`, { exact: true });
  while ((await tile.count()) === 0) {
    await page.getByTestId('country-album').evaluate(async (list, top) => {
      list.scrollBy({ top });
      // The first frame delivers the scroll event, and the second follows the list's render.
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    }, offset);
  }
  await tile.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test("the partner's post, edit and deletion appear live", async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: ALBUM_PATH });
  await expect(getText(page, 'No memories yet')).toBeVisible();

  const { id } = await postPhoto(couple.sam);
  await expect(getButton(page, 'Photo by Sam')).toBeVisible();
  await couple.sam.request('PATCH', `/memories/${id}`, { caption: 'Siena' });
  await expect(getButton(page, 'Photo by Sam: Siena')).toBeVisible();
  await couple.sam.request('DELETE', `/memories/${id}`);
  await expect(getText(page, 'No memories yet')).toBeVisible();
});

test("a country's count follows the partner's posts", async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: '/album' });
  await expect(getButton(page, 'Italy, Add your first memory')).toBeVisible();
  await postPhoto(couple.sam);
  await expect(getButton(page, 'Italy, 1 memory')).toBeVisible();
});

test('a post of a newer month comes into view at the top of the timeline', async ({
  couple: { alex, sam },
  openPhone,
}) => {
  const trip = await postTrip(alex, { iso2: 'IT', startDate: '2024-09-12' });
  await Promise.all([1, 2, 3, 4].map(() => postPhoto(alex, { tripId: trip.id })));
  const page = await openPhone(alex, { path: '/album' });
  await getTab(page, 'Timeline').click();
  await expect(getText(page, 'September 2024')).toBeVisible();

  await postPhoto(sam, { postedOn: '2026-02-03' });
  await expect(getText(page, 'February 2026')).toBeInViewport();
});

test('a list makes one request per page and loads only thumbnails', async ({
  couple: { alex },
  openPhone,
}) => {
  await postNumberedPhotos(alex, 2 * PAGE_SIZE);
  const files = [await postPhoto(alex), await postVideo(alex), await postVoiceNote(alex)];
  const page = await openPhone(alex, { path: '/album' });
  await waitForImage(page, THUMBNAIL_SIZE);

  const urls = recordRequestUrls(page);
  await getButton(page, /^Italy/).click();
  await scrollToPhoto(page, 1, 600);

  const apiPaths = urls.filter(({ origin }) => origin === API_URL).map(({ pathname }) => pathname);
  expect(apiPaths.sort()).toEqual(['/memories', '/memories', '/memories', '/trips']);
  expect(urls.filter(({ href }) => files.some(({ mediaKey }) => href.includes(mediaKey)))).toEqual(
    [],
  );
});

test.describe('deep in a long album', () => {
  const PHOTO_COUNT = 6 * PAGE_SIZE;

  async function openAtLastPhoto(alex, openPhone) {
    const [oldestPhoto] = await postNumberedPhotos(alex, PHOTO_COUNT);
    const page = await openPhone(alex, { path: ALBUM_PATH });
    await scrollToPhoto(page, 1, 600);
    return { page, oldestPhoto };
  }

  test('a live edit refetches a few pages and keeps the position', async ({
    couple,
    openPhone,
  }) => {
    const { page, oldestPhoto } = await openAtLastPhoto(couple.alex, openPhone);

    const urls = recordRequestUrls(page);
    await couple.alex.request('PATCH', `/memories/${oldestPhoto.id}`, { caption: 'First' });

    await expect(getButton(page, 'Photo by Alex: First')).toBeInViewport();
    expect(countListRequests(urls)).toBe(MAX_PAGE_COUNT);
  });

  test('scrolling back after a post skips no memory', async ({ couple, openPhone }) => {
    const { page } = await openAtLastPhoto(couple.alex, openPhone);
    await postPhoto(couple.sam);

    // The post pushes this photo off the end of the first page.
    await scrollToPhoto(page, PHOTO_COUNT - PAGE_SIZE + 1, -500);
    await scrollToPhoto(page, PHOTO_COUNT, -500);
    await expect(getButton(page, 'Photo by Sam')).toBeInViewport();
  });
});

test('a thumbnail whose URL has expired loads from a new one', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex);
  const { thumbnailKey } = await postPhoto(couple.alex);
  await expireFirstUrl(page, thumbnailKey);

  const urls = recordRequestUrls(page);
  await page.goto(ALBUM_PATH);
  await waitForImage(page, THUMBNAIL_SIZE);
  expect(urls.map(({ pathname }) => pathname)).toContain(`/media/${thumbnailKey}`);
});

test('starting a voice note pauses the one that was playing', async ({ couple, openPhone }) => {
  await postVoiceNote(couple.alex);
  await postVoiceNote(couple.sam);
  const page = await openPhone(couple.alex, { path: '/album' });
  await getTab(page, 'Timeline').click();

  await getButton(page, 'Play voice note').first().click();
  await expect(page.getByRole('slider').first()).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await getButton(page, 'Play voice note').click();

  await expect(page.getByRole('slider').last()).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await expect(getButton(page, 'Pause voice note')).toHaveCount(1);
});
