import { createErrorResponse } from '../../__tests__/support/fakeServer';
import { COUPLE, PAIRED_ME, SAM } from '../../__tests__/support/fixtures';
import { PHOTO_SOURCE, VIDEO_SOURCE } from '../../__tests__/support/postingServices';
import {
  OWNER_KEY,
  TARGET,
  createDeferred,
  startPostingStore,
} from '../../__tests__/support/postingStore';
import { advanceTime, refetchQuery } from '../../__tests__/support/startStore';
import { connectivityChanged } from '../device';
import { sessionEnded } from '../lifecycle';
import { sessionStarted } from '../session';
import { selectUploadProgress } from './activity';
import { pickFromLibrary } from './drafts';
import { selectItems } from './selectors';
import { draftPosted, itemRemoved, itemRetried } from './slice';

const BACKOFF_DURATION_MS = 10_000;

let store;
let server;
let services;
const getItems = () => selectItems(store.getState());
const getMemoryBodies = () => server.getRequests('POST /memories').map(({ body }) => body);
const getPutOptions = () => services.fileUploader.putFile.mock.calls.map(([options]) => options);

async function dispatchAndWait(action) {
  store.dispatch(action);
  await advanceTime(BACKOFF_DURATION_MS);
}

/** Resolves to the id of the first item. */
async function postSources(sources = [PHOTO_SOURCE], details = {}) {
  services.mediaPicker.pickMedia.mockResolvedValue(sources);
  await store.dispatch(pickFromLibrary(TARGET));
  const ids = getItems().map(({ id }) => id);
  const detailsById = Object.fromEntries(ids.map((id) => [id, details]));
  store.dispatch(draftPosted({ ...TARGET, detailsById }));
  await advanceTime(5000);
  return ids[0];
}

function holdNextPut() {
  const put = createDeferred();
  services.fileUploader.putFile.mockImplementationOnce(({ signal }) => {
    signal.addEventListener('abort', () => put.reject(new Error('aborted')));
    return put.promise;
  });
  return put;
}

function refuseMemoryOnce(errorCode) {
  server.routes['POST /memories'] = ({ body }) =>
    getMemoryBodies().length === 1 ? createErrorResponse(409, errorCode) : body;
}

beforeEach(async () => {
  ({ store, server, services } = await startPostingStore());
});

describe('posting', () => {
  test('uploads the file and its thumbnail, then creates the memory', async () => {
    const id = await postSources([VIDEO_SOURCE], { caption: 'Hills' });
    expect(getMemoryBodies()).toEqual([
      {
        id,
        coupleId: COUPLE.id,
        iso2: 'IT',
        kind: 'video',
        mediaKey: 'key-1',
        thumbnailKey: 'key-2',
        caption: 'Hills',
        durationSec: 12,
        width: 400,
        height: 300,
      },
    ]);
  });

  test('deletes the item and its files once the memory exists', async () => {
    await postSources();
    expect(getItems()).toEqual([]);
    expect(services.pendingFiles.paths.size).toBe(0);
  });

  test('uploads nothing from a draft', async () => {
    await dispatchAndWait(pickFromLibrary(TARGET));
    expect(getPutOptions()).toEqual([]);
  });

  test('reports progress without changing the persisted state', async () => {
    holdNextPut();
    const id = await postSources();
    const persistedState = store.getState().uploads;
    getPutOptions()[0].onProgress(0.4);
    expect(selectUploadProgress(store.getState(), id)).toBe(0.4);
    expect(store.getState().uploads).toBe(persistedState);
  });

  test('goes on to the next item after a failure, and keeps the failed one', async () => {
    services.fileUploader.putFile.mockResolvedValueOnce(500);
    await postSources([VIDEO_SOURCE, PHOTO_SOURCE]);
    expect(getMemoryBodies()).toMatchObject([{ kind: 'photo' }]);
    expect(getItems()).toMatchObject([{ kind: 'video', status: 'failed' }]);
    expect(services.pendingFiles.paths.size).toBe(2);
  });
});

describe('recovery', () => {
  test('treats 412 from the storage as a finished upload', async () => {
    services.fileUploader.putFile.mockResolvedValueOnce(412);
    await postSources();
    expect(getMemoryBodies()).toMatchObject([{ mediaKey: 'key-1' }]);
  });

  test('asks for a new URL when the first has expired', async () => {
    services.fileUploader.putFile.mockResolvedValueOnce(403);
    await postSources();
    expect(getMemoryBodies()).toMatchObject([{ mediaKey: 'key-2' }]);
  });

  test('uploads again when the server no longer has the upload', async () => {
    refuseMemoryOnce('upload_missing');
    const id = await postSources();
    expect(getMemoryBodies().at(-1)).toMatchObject({
      id,
      mediaKey: 'key-3',
      thumbnailKey: 'key-4',
    });
    expect(getItems()).toEqual([]);
  });

  test('fails instead of looping when the upload stays missing', async () => {
    server.routes['POST /memories'] = () => createErrorResponse(409, 'upload_missing');
    await postSources();
    expect(getMemoryBodies()).toHaveLength(2);
    expect(getItems()).toMatchObject([{ status: 'failed' }]);
  });

  test('posts without the trip when it has been deleted', async () => {
    refuseMemoryOnce('trip_missing');
    await postSources([PHOTO_SOURCE], { tripId: 'trip-1' });
    expect(getMemoryBodies().map(({ tripId }) => tripId)).toEqual(['trip-1', null]);
  });

  test('repeats the same memory, and no upload, after a lost response', async () => {
    server.routes['POST /memories'] = () => Promise.reject(new TypeError('network'));
    const id = await postSources();
    await advanceTime(BACKOFF_DURATION_MS);
    server.routes['POST /memories'] = ({ body }) => body;
    await dispatchAndWait(itemRetried({ ownerKey: OWNER_KEY, id }));

    expect(getItems()).toEqual([]);
    expect(getMemoryBodies().at(-1)).toEqual(getMemoryBodies()[0]);
    expect(getPutOptions()).toHaveLength(2);
  });

  test('retries a network failure when the phone is back online', async () => {
    services.fileUploader.putFile.mockRejectedValueOnce(new Error('network'));
    await postSources();
    store.dispatch(connectivityChanged(false));
    await dispatchAndWait(connectivityChanged(true));
    expect(getMemoryBodies()).toHaveLength(1);
  });

  test('leaves a refusal by the server to the user', async () => {
    server.routes['POST /media/upload-url'] = () => createErrorResponse(413, 'quota_exceeded');
    await postSources();
    await dispatchAndWait(connectivityChanged(true));
    expect(server.getRequests('POST /media/upload-url')).toHaveLength(1);
    expect(getItems()[0].failure.message).toMatch(/album is full/);
  });

  test('resumes after a restart', async () => {
    holdNextPut();
    const id = await postSources();
    ({ store, server } = await startPostingStore({ services }));
    await advanceTime(BACKOFF_DURATION_MS);
    expect(getMemoryBodies()).toMatchObject([{ id }]);
  });
});

describe('cancelling', () => {
  test('aborts the transfer and creates no memory', async () => {
    holdNextPut();
    const id = await postSources();
    await dispatchAndWait(itemRemoved({ ownerKey: OWNER_KEY, id }));
    expect(getPutOptions()).toMatchObject([{ signal: { aborted: true } }]);
    expect(getMemoryBodies()).toEqual([]);
  });

  test('deletes a memory whose creation was already in flight', async () => {
    const response = createDeferred();
    server.routes['POST /memories'] = () => response.promise;
    const id = await postSources();
    store.dispatch(itemRemoved({ ownerKey: OWNER_KEY, id }));
    response.resolve({ id });
    await advanceTime();
    expect(server.getRequests(`DELETE /memories/${id}`)).toHaveLength(1);
  });
});

describe('ownership', () => {
  async function signInAs(me) {
    store.dispatch(sessionEnded());
    server.routes['GET /me'] = me;
    store.dispatch(sessionStarted('new-token'));
    await refetchQuery(store, 'getMe');
    await advanceTime(BACKOFF_DURATION_MS);
  }

  test('aborts the upload and deletes the files when the couple changes', async () => {
    holdNextPut();
    await postSources();
    server.routes['GET /me'] = { ...PAIRED_ME, couple: { ...COUPLE, id: 'couple-2' } };
    await refetchQuery(store, 'getMe');

    expect(getPutOptions()).toMatchObject([{ signal: { aborted: true } }]);
    expect(services.pendingFiles.paths.size).toBe(0);
    expect(getMemoryBodies()).toEqual([]);
  });

  test("neither shows nor posts one user's item when their partner signs in", async () => {
    holdNextPut();
    await postSources();
    await signInAs({ ...PAIRED_ME, user: SAM });
    expect(getItems()).toEqual([]);
    expect(getMemoryBodies()).toEqual([]);
  });

  test('posts the item when its owner signs in again after a 401', async () => {
    holdNextPut();
    const id = await postSources();
    await signInAs(PAIRED_ME);
    expect(getMemoryBodies()).toMatchObject([{ id }]);
  });
});
