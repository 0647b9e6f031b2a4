import { createDeferred } from '../../__tests__/support/createDeferred';
import { COUPLE } from '../../__tests__/support/fixtures';
import {
  PHOTO_SOURCE,
  VIDEO_SOURCE,
  getMemoryBodies,
} from '../../__tests__/support/postingServices';
import {
  OWNER_KEY,
  TARGET,
  dispatchAndWait,
  getItems,
  getPutOptions,
  holdNextPut,
  postSources,
  startPostingStore,
} from '../../__tests__/support/postingStore';
import { advanceTime } from '../../__tests__/support/startStore';
import { selectUploadProgress } from './activity';
import { pickFromLibrary } from './drafts';
import { itemRemoved } from './slice';

let phone;

beforeEach(async () => {
  phone = await startPostingStore();
});

describe('posting', () => {
  test('uploads the file and its thumbnail, then creates the memory', async () => {
    const id = await postSources(phone, [VIDEO_SOURCE], { caption: 'Hills' });
    expect(getMemoryBodies(phone.server)).toEqual([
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
    await postSources(phone);
    expect(getItems(phone)).toEqual([]);
    expect(phone.services.pendingFiles.paths.size).toBe(0);
  });

  test('uploads nothing from a draft', async () => {
    await dispatchAndWait(phone, pickFromLibrary(TARGET));
    expect(getPutOptions(phone)).toEqual([]);
  });

  test('reports progress without changing the persisted state', async () => {
    holdNextPut(phone);
    const id = await postSources(phone);
    const persistedState = phone.store.getState().uploads;
    getPutOptions(phone)[0].onProgress(0.4);
    expect(selectUploadProgress(phone.store.getState(), id)).toBe(0.4);
    expect(phone.store.getState().uploads).toBe(persistedState);
  });

  test('goes on to the next item after a failure, and keeps the failed one', async () => {
    phone.services.fileUploader.putFile.mockResolvedValueOnce(500);
    await postSources(phone, [VIDEO_SOURCE, PHOTO_SOURCE]);
    expect(getMemoryBodies(phone.server)).toMatchObject([{ kind: 'photo' }]);
    expect(getItems(phone)).toMatchObject([{ kind: 'video', status: 'failed' }]);
    expect(phone.services.pendingFiles.paths.size).toBe(2);
  });
});

describe('cancelling', () => {
  test('aborts the transfer and creates no memory', async () => {
    holdNextPut(phone);
    const id = await postSources(phone);
    await dispatchAndWait(phone, itemRemoved({ ownerKey: OWNER_KEY, id }));
    expect(getPutOptions(phone)).toMatchObject([{ signal: { aborted: true } }]);
    expect(getMemoryBodies(phone.server)).toEqual([]);
  });

  test('deletes a memory whose creation was already in flight', async () => {
    const response = createDeferred();
    phone.server.routes['POST /memories'] = () => response.promise;
    const id = await postSources(phone);
    phone.store.dispatch(itemRemoved({ ownerKey: OWNER_KEY, id }));
    response.resolve({ id });
    await advanceTime();
    expect(phone.server.getRequests(`DELETE /memories/${id}`)).toHaveLength(1);
  });
});
