import { createDeferred } from '../__tests__/support/createDeferred';
import { openCountries, pairAccounts } from '../dev/public/apiClient.mjs';
import { createAccount, expect, getButton } from './support/fixtures';
import { listMemories } from './support/memories';
import {
  countStoredFiles,
  getTile,
  interceptUploads,
  pickAndPostPhoto,
  test,
  waitForAlbum,
} from './support/posting';

test('posts a failed upload on "Retry"', async ({ couple, phone }) => {
  const stopIntercepting = await interceptUploads(phone, (route) => route.abort());
  await pickAndPostPhoto(phone);
  await getButton(phone, 'Retry').waitFor();
  await stopIntercepting();
  await getButton(phone, 'Retry').tap();

  await waitForAlbum(phone);
  expect(await listMemories(couple.sam)).toHaveLength(1);
});

test('creates one memory when the response to its creation is lost', async ({ couple, phone }) => {
  await phone.route('**/memories', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    return route.abort();
  });
  await pickAndPostPhoto(phone);
  await getButton(phone, 'Retry').waitFor();
  await phone.unroute('**/memories');
  await getButton(phone, 'Retry').tap();

  await waitForAlbum(phone);
  expect(await listMemories(couple.sam)).toHaveLength(1);
});

test('goes on uploading after the user has left the screen', async ({ phone }) => {
  const { promise: release, resolve: releaseUploads } = createDeferred();
  await interceptUploads(phone, (route) => release.then(() => route.continue()));
  await pickAndPostPhoto(phone);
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
  await pickAndPostPhoto(phone);
  await uploadRequest;

  isHolding = false;
  await phone.goto('/');
  await expect.poll(() => listMemories(couple.sam)).toHaveLength(1);
});

test('posts nothing and deletes the files of a cancelled upload', async ({ couple, phone }) => {
  await interceptUploads(phone, () => {});
  await pickAndPostPhoto(phone);
  await getButton(phone, 'Cancel photo upload').tap();
  await getButton(phone, 'Cancel upload').tap();

  await expect.poll(() => countStoredFiles(phone)).toBe(0);
  expect(await listMemories(couple.sam)).toEqual([]);
});

test('never delivers a pending post to the next couple', async ({ couple: { alex }, phone }) => {
  const stopIntercepting = await interceptUploads(phone, (route) => route.abort());
  await pickAndPostPhoto(phone);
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
