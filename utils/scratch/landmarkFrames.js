import { GRID_SIZE } from '../countries/outlines';
import { clamp } from '../numbers';

// Sizes and offsets are in cells.
const COVERED_SIZES = [28, 26, 24, 22, 20, 18, 16, 14, 12, 10];
const MIN_COVERAGE = 0.92;
const REVEALED_SIZE = 34;

// On a narrow or scattered country the revealed landmark moves aside, or it would hide the land.
const MAX_NARROW_SIZE = 16;
const MAX_NARROW_CELL_COUNT = 800;
const NARROW_REVEALED_SIZE = 30;
const MAX_HIDDEN_SHARE = 0.2;
const OFFSETS = [0, 5, -5, 10, -10, 15, -15, 20, -20];
const OFFSETS_BY_DISTANCE = OFFSETS.flatMap((y) => OFFSETS.map((x) => ({ x, y }))).sort(
  (first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y),
);

const squaresCache = new WeakMap();

function getSquare(center, size) {
  const getOffset = (position) => clamp(Math.round(position - size / 2), 0, GRID_SIZE - size);
  return { left: getOffset(center.x), top: getOffset(center.y), size };
}

function countMaskCells(mask, { left, top, size }) {
  let cellCount = 0;
  for (let row = top; row < top + size; row += 1) {
    for (let column = left; column < left + size; column += 1) {
      cellCount += mask[row * GRID_SIZE + column];
    }
  }
  return cellCount;
}

function findCoveredSquare({ mask, anchor }) {
  const squares = COVERED_SIZES.map((size) => getSquare(anchor, size));
  const isCovered = (square) => countMaskCells(mask, square) >= MIN_COVERAGE * square.size ** 2;
  return squares.find(isCovered) ?? squares.at(-1);
}

function findAdjacentSquare({ mask, anchor, cellCount }) {
  const squares = OFFSETS_BY_DISTANCE.map(({ x, y }) =>
    getSquare({ x: anchor.x + x, y: anchor.y + y }, NARROW_REVEALED_SIZE),
  );
  const hidesLittle = (square) => countMaskCells(mask, square) <= MAX_HIDDEN_SHARE * cellCount;
  return squares.find(hidesLittle) ?? squares[0];
}

function findSquares(outline) {
  const covered = findCoveredSquare(outline);
  const isNarrow = covered.size <= MAX_NARROW_SIZE || outline.cellCount <= MAX_NARROW_CELL_COUNT;
  return [
    covered,
    isNarrow ? findAdjacentSquare(outline) : getSquare(outline.anchor, REVEALED_SIZE),
  ];
}

/**
 * Returns the landmark's `{ left, top, size }` in whole points: `covered` is the largest square
 * that the foil hides almost entirely, and `revealed` is the one that it grows to afterwards.
 */
export function getLandmarkFrames(outline, canvasSize) {
  if (!squaresCache.has(outline)) squaresCache.set(outline, findSquares(outline));
  const toPoints = (cells) => Math.round((cells * canvasSize) / GRID_SIZE);
  const [covered, revealed] = squaresCache.get(outline).map(({ left, top, size }) => ({
    left: toPoints(left),
    top: toPoints(top),
    size: toPoints(size),
  }));
  return { covered, revealed };
}
