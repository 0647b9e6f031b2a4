// The card is designed on a grid of this size. Its components multiply every length by `scale`.
export const CARD_WIDTH = 360;
export const CARD_HEIGHT = 540;

const MAX_COLUMN_COUNT = 8;
const MAX_CELL_COUNT = 2 * MAX_COLUMN_COUNT;
const MAX_NAMED_COUNT = 3;
const MAX_SINGLE_ROW_COUNT = 6;

const MAX_LARGE_TITLE_LENGTH = 20;
const MAX_SINGLE_LINE_TITLE_LENGTH = 28;

/** Arranges the landmarks of the latest opened countries in at most two rows of equal length. */
export function getLandmarkLayout(openIso2s) {
  const openCount = openIso2s.length;
  const visibleCount = openCount > MAX_CELL_COUNT ? MAX_CELL_COUNT - 1 : openCount;
  const iso2s = openIso2s.slice(-visibleCount);
  const hiddenCount = openCount - visibleCount;

  if (openCount <= MAX_NAMED_COUNT) return { rows: [iso2s], size: 64, hasNames: true, hiddenCount };
  if (openCount <= MAX_SINGLE_ROW_COUNT) return { rows: [iso2s], size: 52, hiddenCount };
  const columnCount = Math.ceil(visibleCount / 2);
  return { rows: [iso2s.slice(0, columnCount), iso2s.slice(columnCount)], size: 39, hiddenCount };
}

/** Joins the names on one line, or gives each its own line in a smaller size. */
export function getTitleLayout(names) {
  const title = names.join(' & ');
  if (title.length <= MAX_LARGE_TITLE_LENGTH) return { lines: [title], fontSize: 27 };
  if (title.length <= MAX_SINGLE_LINE_TITLE_LENGTH) return { lines: [title], fontSize: 20 };
  return { lines: names.map((name, index) => (index > 0 ? `& ${name}` : name)), fontSize: 17 };
}
