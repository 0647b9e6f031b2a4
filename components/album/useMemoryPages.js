import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { MAX_PAGE_COUNT, albumApi, fetchAdjacentPage, trimPages } from '../../store/album';
import { flattenPages, hasPageGap } from '../../utils/album/pages';

/** The pages around the reader's position in the list of `filter`: `{ iso2 }`, or `{}` for all. */
export function useMemoryPages(filter) {
  const dispatch = useDispatch();
  const query = albumApi.useListMemoryPagesInfiniteQuery(filter);
  const data = query.currentData;
  const memories = useMemo(() => (data ? flattenPages(data) : []), [data]);
  const directionRef = useRef(null);

  function loadPage(direction) {
    directionRef.current = direction;
    dispatch(fetchAdjacentPage(filter, direction));
  }

  // RTK Query's `maxPages` adds and drops a page in one update. FlashList keeps its scroll position
  // only when the row count changes, so the far page is dropped a frame later, once the list has
  // laid out the added one.
  const trimFarPages = useEffectEvent(() => {
    if (directionRef.current) dispatch(trimPages(filter, directionRef.current));
    directionRef.current = null;
  });
  useEffect(() => {
    if (!data || data.pages.length <= MAX_PAGE_COUNT) return undefined;
    const frameId = requestAnimationFrame(() => trimFarPages());
    return () => cancelAnimationFrame(frameId);
  }, [data]);

  function retryRequest() {
    if (query.isFetchNextPageError) loadPage('forward');
    else if (query.isFetchPreviousPageError) loadPage('backward');
    else query.refetch();
  }

  return {
    memories,
    isLoaded: Boolean(data),
    error: query.isFetching ? undefined : query.error,
    hasPreviousPage: query.hasPreviousPage || (Boolean(data) && hasPageGap(data)),
    isFetchingNextPage: query.isFetchingNextPage,
    loadNextPage: () => query.hasNextPage && loadPage('forward'),
    loadPreviousPage: () => query.hasPreviousPage && loadPage('backward'),
    refetch: query.refetch,
    retryRequest,
  };
}
