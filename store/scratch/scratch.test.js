import { createCountryState } from '../../__tests__/support/fixtures';
import { advanceTime, startStore } from '../../__tests__/support/startStore';
import { COUNTRIES } from '../../utils/countries';
import { createLevels } from '../../utils/scratch/grid';
import { selectOwnerKey } from '../account';
import { sendMutation } from '../api';
import { ownedDataDiscarded, sessionEnded } from '../lifecycle';
import { scratchQueued } from '../syncQueue';
import { selectToast } from '../ui';
import { getAreaKey } from './areaStorage';
import { loadScratchArea, saveScratchArea } from '.';

const ANDROID_STORAGE_LIMIT_BYTES = 6 * 1024 * 1024;
const SAVED_LEVELS = createLevels().map((_, index) => index * 37);

async function startWithSavedArea({ revision = 0, routes } = {}) {
  const { store, services } = await startStore({ routes });
  const scratch = { ownerKey: selectOwnerKey(store.getState()), iso2: 'IT', revision };
  await store.dispatch(saveScratchArea(scratch, SAVED_LEVELS));
  return {
    store,
    services,
    scratch,
    loadArea: (overrides) => store.dispatch(loadScratchArea({ ...scratch, ...overrides })),
    getStoredText: () => services.storage.getItem(getAreaKey(scratch)),
  };
}

test('restores the same levels after a restart', async () => {
  const { services, scratch } = await startWithSavedArea();
  const { store } = await startStore({ services });
  expect(await store.dispatch(loadScratchArea(scratch))).toEqual(SAVED_LEVELS);
});

test('gives another owner whole foil', async () => {
  const { loadArea } = await startWithSavedArea();
  expect(await loadArea({ ownerKey: 'user-kim_couple-2' })).toEqual(createLevels());
});

test('ignores and deletes an area of an older revision', async () => {
  const { loadArea, getStoredText } = await startWithSavedArea();
  expect(await loadArea({ revision: 1 })).toEqual(createLevels());
  expect(await getStoredText()).toBeNull();
});

test('keeps an area whose revision the cached states have not reached', async () => {
  const { loadArea } = await startWithSavedArea({ revision: 2 });
  await loadArea({ revision: 0 });
  expect(await loadArea()).toEqual(SAVED_LEVELS);
});

test.each([
  ['of another format version', (text) => text.replace(/^1:/, '2:')],
  ['that is truncated', (text) => text.slice(0, 1000)],
])('gives whole foil for an area %s', async (_description, editText) => {
  const { services, scratch, loadArea, getStoredText } = await startWithSavedArea();
  await services.storage.setItem(getAreaKey(scratch), editText(await getStoredText()));
  expect(await loadArea()).toEqual(createLevels());
});

test('gives whole foil when storage cannot be read', async () => {
  const { services, loadArea } = await startWithSavedArea();
  services.storage.getItem = () => Promise.reject(new Error('read failed'));
  expect(await loadArea()).toEqual(createLevels());
});

test('tells the user when storage cannot be written', async () => {
  const { store, services, scratch } = await startWithSavedArea();
  services.storage.setItem = () => Promise.reject(new Error('disk full'));
  await store.dispatch(saveScratchArea(scratch, SAVED_LEVELS));
  expect(selectToast(store.getState()).message).toMatch(/Couldn't save/);
});

test("fits all 245 countries in a quarter of Android's storage", async () => {
  const { store, services, scratch } = await startWithSavedArea();
  let byteCount = 0;
  for (const { iso2 } of COUNTRIES) {
    const key = getAreaKey({ ...scratch, iso2 });
    await store.dispatch(saveScratchArea({ ...scratch, iso2 }, SAVED_LEVELS));
    byteCount += Buffer.byteLength(key + (await services.storage.getItem(key)));
  }
  expect(byteCount).toBeLessThan(ANDROID_STORAGE_LIMIT_BYTES / 4);
});

test.each([
  ['keeps', 0.69, SAVED_LEVELS],
  ['deletes', 0.7, createLevels()],
])('%s the area when a progress of %d is queued', async (_verb, progress, expectedLevels) => {
  const { store, scratch, loadArea } = await startWithSavedArea();
  store.dispatch(scratchQueued({ ...scratch, progress }));
  expect(await loadArea()).toEqual(expectedLevels);
});

test('deletes the area when the scratch is undone', async () => {
  const routes = { 'DELETE /scratch/IT': createCountryState('IT', { revision: 1 }) };
  const { store, getStoredText } = await startWithSavedArea({ routes });
  store.dispatch(sendMutation('deleteScratch', { iso2: 'IT' }));
  await advanceTime();
  expect(await getStoredText()).toBeNull();
});

test.each([
  ['deletes the areas of a discarded owner', ({ ownerKey }) => ownedDataDiscarded(ownerKey), false],
  ['keeps the areas of other owners', () => ownedDataDiscarded('user-kim_couple-2'), true],
  ['keeps the areas when a session expires', () => sessionEnded(), true],
])('%s', async (_name, createAction, isKept) => {
  const { store, scratch, getStoredText } = await startWithSavedArea();
  store.dispatch(createAction(scratch));
  await advanceTime();
  expect((await getStoredText()) !== null).toBe(isKept);
});

test('saves nothing for an owner who is no longer signed in', async () => {
  const { store, scratch, loadArea } = await startWithSavedArea();
  store.dispatch(sessionEnded());
  await store.dispatch(saveScratchArea({ ...scratch, iso2: 'FR' }, SAVED_LEVELS));
  expect(await loadArea({ iso2: 'FR' })).toEqual(createLevels());
});
