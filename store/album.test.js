import { advanceTime, startStore } from '../__tests__/support/startStore';
import { flattenPages } from '../utils/album/pages';
import { MAX_PAGE_COUNT, albumApi, fetchAdjacentPage, trimPages } from './album';

const PAGE_SIZE = 2;
const FILTER = { iso2: 'IT' };
const { listMemoryPages } = albumApi.endpoints;

/** A subscribed list over memories whose ids count down from 100 and serve as cursors. */
async function startList() {
  const ids = Array.from({ length: 100 }, (_value, index) => 100 - index);
  const listMemories = ({ query: { cursor = Infinity } }) => {
    const pageIds = ids.filter((id) => id < cursor).slice(0, PAGE_SIZE);
    return { memories: pageIds.map((id) => ({ id })), nextCursor: String(pageIds.at(-1)) };
  };
  const { store, server } = await startStore({ routes: { 'GET /memories': listMemories } });
  store.dispatch(listMemoryPages.initiate(FILTER));
  await advanceTime();

  return {
    ids,
    store,
    getRequestCount: () => server.getRequests('GET /memories').length,
    getLoadedIds: () =>
      flattenPages(listMemoryPages.select(FILTER)(store.getState()).data).map(({ id }) => id),
    async loadPages(direction, pageCount = 1) {
      for (let index = 0; index < pageCount; index += 1) {
        store.dispatch(fetchAdjacentPage(FILTER, direction));
        await advanceTime();
        store.dispatch(trimPages(FILTER, direction));
      }
    },
  };
}

test('makes one request per page', async () => {
  const list = await startList();
  await list.loadPages('forward', 20);
  expect(list.getRequestCount()).toBe(21);
});

test("refetches only the pages around the reader's position", async () => {
  const list = await startList();
  await list.loadPages('forward', 20);
  const loadedIds = list.getLoadedIds();

  list.store.dispatch(albumApi.util.invalidateTags(['memories']));
  await advanceTime();

  expect(list.getRequestCount()).toBe(21 + MAX_PAGE_COUNT);
  expect(list.getLoadedIds()).toEqual(loadedIds);
});

test('loads a page that was requested during a refetch', async () => {
  const list = await startList();
  list.store.dispatch(albumApi.util.invalidateTags(['memories']));
  await list.loadPages('forward');
  expect(list.getLoadedIds()).toEqual([100, 99, 98, 97]);
});

test('skips no memory when an earlier page has grown', async () => {
  const list = await startList();
  await list.loadPages('forward', MAX_PAGE_COUNT);
  list.ids.unshift(101);
  await list.loadPages('backward');
  expect(list.getLoadedIds().slice(0, 4)).toEqual([101, 100, 99, 98]);
});

test('repeats no memory when an earlier page has shrunk', async () => {
  const list = await startList();
  await list.loadPages('forward', MAX_PAGE_COUNT);
  list.ids.shift();
  await list.loadPages('backward');
  expect(list.getLoadedIds().slice(0, 4)).toEqual([99, 98, 97, 96]);
});
