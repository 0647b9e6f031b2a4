/** The memories of `pages` in order. One that moved between two page requests appears once. */
export function flattenPages(pages) {
  const memories = pages.flatMap((page) => page.memories);
  return [...new Map(memories.map((memory) => [memory.id, memory])).values()];
}

/**
 * Whether a page does not end at the cursor that the next one starts from. That happens when an
 * earlier page is fetched again after memories were added to it or removed from it.
 */
export function hasPageGap({ pages, pageParams }) {
  return pageParams.slice(1).some((cursors, index) => cursors.at(-1) !== pages[index].nextCursor);
}
