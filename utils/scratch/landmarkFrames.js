import { GRID_SIZE } from '../countries/outlines';

// Sizes are in cells.
const REVEALED_SIZE = 34;
const COVERED_SIZES = [28, 26, 24, 22, 20, 18, 16, 14, 12, 10];
const MIN_COVERAGE = 0.92;

function getSquare(center, size) {
  const getOffset = (position) =>
    Math.min(Math.max(Math.round(position - size / 2), 0), GRID_SIZE - size);
  return { left: getOffset(center.x), top: getOffset(center.y), size };
}

function getCoverage(mask, { left, top, size }) {
  let coveredCellCount = 0;
  for (let row = top; row < top + size; row += 1) {
    for (let column = left; column < left + size; column += 1) {
      coveredCellCount += mask[row * GRID_SIZE + column];
    }
  }
  return coveredCellCount / (size * size);
}

/**
 * Returns the landmark's `{ left, top, size }` in whole points: `covered` is the largest square
 * that the foil hides almost entirely, and `revealed` is the one that it grows to afterwards.
 */
export function getLandmarkFrames({ mask, anchor }, canvasSize) {
  const toPoints = (cells) => Math.round((cells * canvasSize) / GRID_SIZE);
  const toFrame = ({ left, top, size }) => ({
    left: toPoints(left),
    top: toPoints(top),
    size: toPoints(size),
  });
  const squares = COVERED_SIZES.map((size) => getSquare(anchor, size));
  const covered = squares.find((square) => getCoverage(mask, square) >= MIN_COVERAGE);
  return {
    covered: toFrame(covered ?? squares.at(-1)),
    revealed: toFrame(getSquare(anchor, REVEALED_SIZE)),
  };
}
