import { createErrorResponse } from '../../__tests__/support/fakeServer';
import { PHOTO_SOURCE, getMemoryBodies } from '../../__tests__/support/postingServices';
import {
  OWNER_KEY,
  dispatchAndWait,
  getItems,
  getPutOptions,
  holdNextPut,
  postSources,
  startPostingStore,
} from '../../__tests__/support/postingStore';
import { BACKOFF_DURATION_MS, advanceTime } from '../../__tests__/support/startStore';
import { connectivityChanged } from '../device';
import { itemRetried } from './slice';

let phone;

beforeEach(async () => {
  phone = await startPostingStore();
});

function refuseMemoryOnce(errorCode) {
  phone.server.routes['POST /memories'] = ({ body }) =>
    getMemoryBodies(phone.server).length === 1 ? createErrorResponse(409, errorCode) : body;
}

test('treats 412 from the storage as a finished upload', async () => {
  phone.services.fileUploader.putFile.mockResolvedValueOnce(412);
  await postSources(phone);
  expect(getMemoryBodies(phone.server)).toMatchObject([{ mediaKey: 'key-1' }]);
});

test('asks for a new URL when the first has expired', async () => {
  phone.services.fileUploader.putFile.mockResolvedValueOnce(403);
  await postSources(phone);
  expect(getMemoryBodies(phone.server)).toMatchObject([{ mediaKey: 'key-2' }]);
});

test('uploads again when the server no longer has the upload', async () => {
  refuseMemoryOnce('upload_missing');
  const id = await postSources(phone);
  expect(getMemoryBodies(phone.server).at(-1)).toMatchObject({
    id,
    mediaKey: 'key-3',
    thumbnailKey: 'key-4',
  });
  expect(getItems(phone)).toEqual([]);
});

test('fails instead of looping when the upload stays missing', async () => {
  phone.server.routes['POST /memories'] = () => createErrorResponse(409, 'upload_missing');
  await postSources(phone);
  expect(getMemoryBodies(phone.server)).toHaveLength(2);
  expect(getItems(phone)).toMatchObject([{ status: 'failed' }]);
});

test('posts without the trip when it has been deleted', async () => {
  refuseMemoryOnce('trip_missing');
  await postSources(phone, [PHOTO_SOURCE], { tripId: 'trip-1' });
  expect(getMemoryBodies(phone.server).map(({ tripId }) => tripId)).toEqual(['trip-1', null]);
});

test('repeats the same memory, and no upload, after a lost response', async () => {
  phone.server.routes['POST /memories'] = () => Promise.reject(new TypeError('network'));
  const id = await postSources(phone);
  await advanceTime(BACKOFF_DURATION_MS);
  phone.server.routes['POST /memories'] = ({ body }) => body;
  await dispatchAndWait(phone, itemRetried({ ownerKey: OWNER_KEY, id }));

  expect(getItems(phone)).toEqual([]);
  expect(getMemoryBodies(phone.server).at(-1)).toEqual(getMemoryBodies(phone.server)[0]);
  expect(getPutOptions(phone)).toHaveLength(2);
});

test('retries a network failure when the phone is back online', async () => {
  phone.services.fileUploader.putFile.mockRejectedValueOnce(new Error('network'));
  await postSources(phone);
  phone.store.dispatch(connectivityChanged(false));
  await dispatchAndWait(phone, connectivityChanged(true));
  expect(getMemoryBodies(phone.server)).toHaveLength(1);
});

test('leaves a refusal by the server to the user', async () => {
  phone.server.routes['POST /media/upload-url'] = () => createErrorResponse(413, 'quota_exceeded');
  await postSources(phone);
  await dispatchAndWait(phone, connectivityChanged(true));
  expect(phone.server.getRequests('POST /media/upload-url')).toHaveLength(1);
  expect(getItems(phone)[0].failure.message).toMatch(/album is full/);
});

test('resumes after a restart', async () => {
  holdNextPut(phone);
  const id = await postSources(phone);
  phone = await startPostingStore({ services: phone.services });
  await advanceTime(BACKOFF_DURATION_MS);
  expect(getMemoryBodies(phone.server)).toMatchObject([{ id }]);
});
