import { COUPLE, PAIRED_ME, SAM } from '../../__tests__/support/fixtures';
import { getMemoryBodies } from '../../__tests__/support/postingServices';
import {
  getItems,
  getPutOptions,
  holdNextPut,
  postSources,
  startPostingStore,
} from '../../__tests__/support/postingStore';
import {
  BACKOFF_DURATION_MS,
  advanceTime,
  refetchQuery,
  signInAs,
} from '../../__tests__/support/startStore';

let phone;

beforeEach(async () => {
  phone = await startPostingStore();
});

test('aborts the upload and deletes the files when the couple changes', async () => {
  holdNextPut(phone);
  await postSources(phone);
  phone.server.routes['GET /me'] = { ...PAIRED_ME, couple: { ...COUPLE, id: 'couple-2' } };
  await refetchQuery(phone.store, 'getMe');

  expect(getPutOptions(phone)).toMatchObject([{ signal: { aborted: true } }]);
  expect(phone.services.pendingFiles.paths.size).toBe(0);
  expect(getMemoryBodies(phone.server)).toEqual([]);
});

test("neither shows nor posts one user's item when their partner signs in", async () => {
  holdNextPut(phone);
  await postSources(phone);
  await signInAs(phone, { ...PAIRED_ME, user: SAM });
  await advanceTime(BACKOFF_DURATION_MS);
  expect(getItems(phone)).toEqual([]);
  expect(getMemoryBodies(phone.server)).toEqual([]);
});

test('posts the item when its owner signs in again after a 401', async () => {
  holdNextPut(phone);
  const id = await postSources(phone);
  await signInAs(phone, PAIRED_ME);
  await advanceTime(BACKOFF_DURATION_MS);
  expect(getMemoryBodies(phone.server)).toMatchObject([{ id }]);
});
