import { useState } from 'react';

/** A list's refresh props. The spinner shows for the user's pull and not for live refetches. */
export function usePullToRefresh(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: refreshList };
}
