import { hasPageGap } from '../utils/album/pages';
import { api } from './api';

/** An invalidation refetches every cached page, so only this many stay cached per list. */
export const MAX_PAGE_COUNT = 4;

// The API has no backward cursor. A page's parameter is therefore the list of all cursors that
// lead to it, from which the parameter of the page before it follows.
export const albumApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMemoryPages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: [],
        getNextPageParam: ({ nextCursor }, _pages, cursors) =>
          nextCursor ? [...cursors, nextCursor] : undefined,
        getPreviousPageParam: (_page, _pages, cursors) =>
          cursors.length > 0 ? cursors.slice(0, -1) : undefined,
      },
      query: ({ queryArg: { iso2 }, pageParam: cursors }) => ({
        url: '/memories',
        params: { iso2, cursor: cursors.at(-1) },
      }),
      providesTags: ['memories'],
      // A list that opens again must start at the first page, not at the last reader's pages.
      keepUnusedDataFor: 0,
    }),
  }),
});

const { listMemoryPages } = albumApi.endpoints;

/** Adds the page in `direction` ('forward' or 'backward') to the list that `filter` names. */
export function fetchAdjacentPage(filter, direction) {
  return async (dispatch, getState) => {
    const selectList = () => listMemoryPages.select(filter)(getState());
    const requestPages = (options) =>
      dispatch(listMemoryPages.initiate(filter, { subscribe: false, ...options }));

    if (selectList().isFetchingNextPage || selectList().isFetchingPreviousPage) return;
    // RTK Query ignores a page request while a refetch is running.
    await dispatch(albumApi.util.getRunningQueryThunk('listMemoryPages', filter));
    if (!selectList()[direction === 'forward' ? 'hasNextPage' : 'hasPreviousPage']) return;

    const { data } = await requestPages({ direction });
    if (data && hasPageGap(data)) await requestPages({ forceRefetch: true });
  };
}

/** Drops the pages beyond MAX_PAGE_COUNT from the end that is opposite to `direction`. */
export function trimPages(filter, direction) {
  const range = direction === 'forward' ? [-MAX_PAGE_COUNT] : [0, MAX_PAGE_COUNT];
  return albumApi.util.updateQueryData('listMemoryPages', filter, (data) => {
    data.pages = data.pages.slice(...range);
    data.pageParams = data.pageParams.slice(...range);
  });
}
