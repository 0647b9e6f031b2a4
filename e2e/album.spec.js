import { API_URL } from './support/environment';
import { expect, getButton, getTab, getText } from './support/fixtures';
import {
  ALBUM_PATH,
  PHOTO_SIZE,
  THUMBNAIL_SIZE,
  postPhoto,
  postTrip,
  postVideo,
  postVoiceNote,
  recordRequestUrls,
  test,
  waitForImage,
} from './support/memories';

const PAGE_SIZE = 60;
const MAX_PAGE_COUNT = 4;
const SCROLL_STEP = 300;
const OLDEST_LABEL = 'Photo by Alex: 1';

const countListRequests = (urls) => urls.filter(({ pathname }) => pathname === '/memories').length;

/** Posts photos captioned "1" to `photoCount`, so that "1" is the last one of the list. */
async function postNumberedPhotos(account, photoCount) {
  const photos = [];
  for (let number = 1; number <= photoCount; number += 1) {
    photos.push(await postPhoto(account, { caption: String(number) }));
  }
  return photos;
}

/** Scrolls the country album by `step` until it shows `label`. Resolves to all labels on the way. */
function scrollToTile(page, label, step) {
  return page.getByTestId('country-album').evaluate(
    async (list, { label, step }) => {
      const tilesByLabel = new Map();
      while (!tilesByLabel.has(label)) {
        // The first frame delivers the scroll event, and the second follows the list's render.
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
        for (const tile of list.querySelectorAll('[aria-label^="Photo by"]')) {
          tilesByLabel.set(tile.ariaLabel, tile);
        }
        list.scrollBy({ top: step });
      }
      tilesByLabel.get(label).scrollIntoView({ block: 'center' });
      return [...tilesByLabel.keys()];
    },
    { label, step },
  );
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
  await scrollToTile(page, OLDEST_LABEL, SCROLL_STEP);

  const apiPaths = urls.filter(({ origin }) => origin === API_URL).map(({ pathname }) => pathname);
  expect(apiPaths.sort()).toEqual(['/memories', '/memories', '/memories', '/trips']);
  expect(urls.filter(({ href }) => files.some(({ mediaKey }) => href.includes(mediaKey)))).toEqual(
    [],
  );
});

test('returning from a memory keeps the position and loads no further page', async ({
  couple,
  openPhone,
}) => {
  await postNumberedPhotos(couple.alex, 2 * PAGE_SIZE + 1);
  const page = await openPhone(couple.alex, { path: ALBUM_PATH });
  const label = 'Photo by Alex: 108';
  await scrollToTile(page, label, SCROLL_STEP);

  const urls = recordRequestUrls(page);
  await getButton(page, label).click();
  await waitForImage(page, PHOTO_SIZE);
  await getButton(page, 'Back').click();

  await expect(getButton(page, label)).toBeInViewport();
  expect(countListRequests(urls)).toBe(0);
});

test.describe('deep in a long album', () => {
  const PHOTO_COUNT = 6 * PAGE_SIZE;
  test.slow();

  async function openAtLastPhoto(alex, openPhone) {
    const [oldestPhoto] = await postNumberedPhotos(alex, PHOTO_COUNT);
    const page = await openPhone(alex, { path: ALBUM_PATH });
    const labels = await scrollToTile(page, OLDEST_LABEL, SCROLL_STEP);
    return { page, oldestPhoto, labels };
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

  test('scrolling skips no memory, down or back up after a post', async ({ couple, openPhone }) => {
    const { page, labels } = await openAtLastPhoto(couple.alex, openPhone);
    expect(labels).toHaveLength(PHOTO_COUNT);

    await postPhoto(couple.sam);
    expect(await scrollToTile(page, 'Photo by Sam', -SCROLL_STEP)).toHaveLength(PHOTO_COUNT + 1);
  });
});

test('a thumbnail whose URL has expired loads from a new one', async ({ couple, openPhone }) => {
  const page = await openPhone(couple.alex, { path: ALBUM_PATH });
  await expect(getText(page, 'No memories yet')).toBeVisible();
  const expiredUrl = `${API_URL}/expired-thumbnail`;
  await page.route(expiredUrl, (route) => route.fulfill({ status: 403 }));
  await page.route(`${API_URL}/memories?*`, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.memories.forEach((memory) => (memory.thumbnailUrl = expiredUrl));
    await route.fulfill({ response, json });
  });

  await postPhoto(couple.sam);
  await waitForImage(page, THUMBNAIL_SIZE);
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
