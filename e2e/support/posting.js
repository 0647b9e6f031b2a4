import { chooseFiles } from './controls';
import { expect, getButton } from './fixtures';
import { createPhotoFile } from './mediaFiles';
import { test as baseTest } from './memories';

export const POST_PATH = '/countries/IT/post';

export const test = baseTest.extend({
  /** Alex's phone on Post memory, with Italy open. */
  phone: async ({ couple, openPhone }, provideFixture) => {
    await provideFixture(await openPhone(couple.alex, { path: POST_PATH }));
  },
});

export async function pickFiles(page, files) {
  await chooseFiles(page, 'Library', files);
  await expect(getButton(page, 'Library')).toBeEnabled();
}

export function getPostButton(page) {
  return getButton(page, /^Post( \d+ memories)?$/);
}

/** Records until the timer has passed one second. */
export async function recordBriefly(page) {
  await getButton(page, 'Start recording').tap();
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!00)/);
  await getButton(page, 'Stop recording').tap();
}

/** Passes each PUT to the storage to `handleRoute`, until the returned function is called. */
export async function interceptUploads(page, handleRoute) {
  const isSignedUrl = (url) => url.searchParams.has('X-Amz-Signature');
  await page.route(isSignedUrl, (route) =>
    route.request().method() === 'PUT' ? handleRoute(route) : route.fallback(),
  );
  return () => page.unroute(isSignedUrl);
}

/** Chromium denies every permission that is left out of a grant. */
export function grantOnly(page, permissions) {
  return page.context().grantPermissions(permissions);
}

export function countStoredFiles(page) {
  return page.evaluate(async () => (await (await caches.open('uploads')).keys()).length);
}

export function getTile(page, name) {
  return getButton(page, new RegExp(`^${name}`)).filter({ visible: true });
}

export async function pickAndPostPhoto(page) {
  await pickFiles(page, [await createPhotoFile()]);
  await getPostButton(page).tap();
}

export async function waitForAlbum(page) {
  await expect(page).toHaveURL(/countries\/IT\/album/);
}

export async function expectVideoToPlay(page) {
  await getTile(page, 'Video by Alex').tap();
  await getButton(page, 'Play video').tap();
  const getPosition = () => page.locator('video').evaluate((video) => video.currentTime);
  await expect.poll(getPosition).toBeGreaterThan(0);
}
