import { createApi, fetchBaseQuery, retry } from '@reduxjs/toolkit/query/react';

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_RETRY_COUNT = 2;

const SESSION_CHANGED_RESULT = {
  error: { status: 'CUSTOM_ERROR', error: 'the session changed while the request was in flight' },
};

/** Whether the same request may succeed later: no answer, a timeout or a 5xx. */
export function isTransientError(error) {
  const httpStatus = error.originalStatus ?? error.status;
  return error.status === 'FETCH_ERROR' || error.status === 'TIMEOUT_ERROR' || httpStatus >= 500;
}

// Every attempt carries the token that the request started with, and the result is discarded if
// that session has ended. One account's request therefore never acts on, or answers, another's.
async function queryServer(request, queryApi, extraOptions) {
  const { token, generation } = queryApi.getState().session;
  const fetchOnce = fetchBaseQuery({
    baseUrl: queryApi.extra.services.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  const fetchWithBackoff = retry(fetchOnce, {
    retryCondition: (error, _request, { attempt }) =>
      attempt <= MAX_RETRY_COUNT && isTransientError(error) && queryApi.getState().device.isOnline,
  });

  const result = await fetchWithBackoff(request, queryApi, extraOptions);
  return queryApi.getState().session.generation === generation ? result : SESSION_CHANGED_RESULT;
}

export const baseApi = createApi({ baseQuery: queryServer, endpoints: () => ({}) });
