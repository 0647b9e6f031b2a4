import { skipToken } from '@reduxjs/toolkit/query';
import { api } from '../../store/api';
import { TIMELINE_SCOPE } from '../../utils/album/memories';
import { getErrorCode } from '../../utils/api/errors';
import { useMemoryPages } from '../album/useMemoryPages';

// An id that is not a UUID is refused as `invalid_request`.
const MISSING_ERROR_CODES = ['not_found', 'invalid_request'];

/**
 * The memory `id`, and the `list` that it was opened from: `scope`, or else its country's album.
 * The list's copy of the memory is shown until the memory's own request answers.
 */
export function useMemory(id, scope) {
  const { data, currentData, error, refetch } = api.useGetMemoryQuery({ id });
  const listScope = scope ?? data?.iso2;
  const filter = listScope === TIMELINE_SCOPE ? {} : { iso2: listScope };
  const list = useMemoryPages(listScope ? filter : skipToken);

  return {
    memory: currentData ?? list.memories.find((memory) => memory.id === id),
    isDeleted: MISSING_ERROR_CODES.includes(getErrorCode(error)),
    error,
    refetch,
    list,
  };
}
