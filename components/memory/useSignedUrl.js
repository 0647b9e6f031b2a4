import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { api } from '../../store/api';
import { selectIsOnline } from '../../store/device';

// A second failure within this interval cannot be an expiry, so signing again would only loop.
const MIN_REFRESH_INTERVAL_MS = 60_000;

/**
 * A URL for `mediaKey`: `inlineUrl` if a response carried one, or else one from the API. The caller
 * passes load errors to `reportFailure`, which replaces a URL that may have expired. `url` is
 * undefined while one is being fetched, and nothing is fetched without a `mediaKey`.
 */
export function useSignedUrl(mediaKey, inlineUrl) {
  const isOnline = useSelector(selectIsOnline);
  const [lastFailure, setLastFailure] = useState(null);
  // A failure counts until connectivity changes, or a recycled list cell gets another source.
  const source = inlineUrl ?? mediaKey;
  const isFailureCurrent = lastFailure?.source === source && lastFailure?.isOnline === isOnline;
  const failure = isFailureCurrent ? lastFailure : null;

  const isSkipped = !mediaKey || (Boolean(inlineUrl) && !failure);
  const query = api.useGetMediaUrlQuery({ key: mediaKey }, { skip: isSkipped });
  const hasFailed = !isSkipped && !query.isFetching && (query.isError || !!failure?.isRepeated);

  function reportFailure() {
    const time = Date.now();
    const isRepeated = failure !== null && time - failure.time < MIN_REFRESH_INTERVAL_MS;
    setLastFailure({ source, isOnline, time, isRepeated });
    if (!isSkipped && !isRepeated) query.refetch();
  }

  function retryLoad() {
    setLastFailure(null);
    query.refetch();
  }

  const retryFailedRequest = useEffectEvent(() => hasFailed && query.refetch());
  useEffect(() => {
    if (isOnline) retryFailedRequest();
  }, [isOnline]);

  const fetchedUrl = query.isFetching || hasFailed ? undefined : query.currentData?.url;
  return { url: isSkipped ? inlineUrl : fetchedUrl, hasFailed, reportFailure, retryLoad };
}
