/**
 * The index of the last page that does not start at the cursor where the page before it ends, or 0.
 * Such a gap appears when an earlier page is fetched again after it gained or lost memories.
 */
function findLastGapIndex({ pages, pageParams }) {
  const isAfterGap = (cursors, index) =>
    index > 0 && cursors.at(-1) !== pages[index - 1].nextCursor;
  return Math.max(0, pageParams.map(isAfterGap).lastIndexOf(true));
}

export function hasPageGap(data) {
  return findLastGapIndex(data) > 0;
}

/**
 * The memories of an infinite query's `data` in order. Pages before a gap are left out until it is
 * closed, and a memory that moved between two page requests appears once.
 */
export function flattenPages(data) {
  const memories = data.pages.slice(findLastGapIndex(data)).flatMap((page) => page.memories);
  return [...new Map(memories.map((memory) => [memory.id, memory])).values()];
}
