import { createErrorResponse } from '../__tests__/support/fakeServer';
import { TARGET, startPostingStore } from '../__tests__/support/postingStore';
import { BACKOFF_DURATION_MS, advanceTime } from '../__tests__/support/startStore';
import { deleteAccount } from './authentication';
import { pickFromLibrary } from './uploads/drafts';

/** Resolves to the number of unposted files that the phone holds after the request. */
async function countFilesAfterDeletion(handleRequest) {
  const { store, services } = await startPostingStore({ routes: { 'DELETE /me': handleRequest } });
  await store.dispatch(pickFromLibrary(TARGET));
  store.dispatch(deleteAccount()).catch(() => {});
  await advanceTime(BACKOFF_DURATION_MS);
  return services.pendingFiles.paths.size;
}

test('deletes unposted media with the account', async () => {
  expect(await countFilesAfterDeletion(() => null)).toBe(0);
});

test('deletes unposted media when the response to the account deletion is lost', async () => {
  const handleRequest = jest
    .fn(() => createErrorResponse(401, 'unauthorized'))
    .mockRejectedValueOnce(new TypeError('network'));

  expect(await countFilesAfterDeletion(handleRequest)).toBe(0);
});

test('keeps unposted media when the server refuses the account deletion', async () => {
  expect(await countFilesAfterDeletion(() => createErrorResponse(429, 'rate_limited'))).toBe(2);
});
