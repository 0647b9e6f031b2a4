import { GRID_SIZE } from '../countries/outlines';
import { traceFoilPath } from './contour';
import { cullRings, formatRings, hasVertexInFrame, parseRings } from './rings';

const TILE_CELL_COUNT = 11;
const TILES_PER_SIDE = Math.ceil(GRID_SIZE / TILE_CELL_COUNT);
// In points. It hides the seam where a tile's edge falls between two physical pixels.
const TILE_OVERLAP = 1;

// A tile samples one cell beyond each of its edges, so that contours continue across them.
function getTileSpan(position, cellSize) {
  const startCell = position * TILE_CELL_COUNT;
  const endCell = Math.min(startCell + TILE_CELL_COUNT, GRID_SIZE);
  const offset = Math.round(startCell * cellSize);
  return {
    firstCell: Math.max(0, startCell - 1),
    lastCell: Math.min(endCell, GRID_SIZE - 1),
    offset,
    length: Math.round(endCell * cellSize) - offset + TILE_OVERLAP,
  };
}

function hasMaskCell(mask, { left, right, top, bottom }) {
  for (let row = top; row <= bottom; row += 1) {
    if (mask.subarray(row * GRID_SIZE + left, row * GRID_SIZE + right + 1).includes(1)) return true;
  }
  return false;
}

/**
 * Returns the tiles that cover `outline` on a canvas `canvasSize` points wide. Each has its
 * `frame` and `clipPath` in points, and the inclusive `cellBounds` that its foil depends on.
 */
export function createTiles(outline, canvasSize) {
  const cellSize = canvasSize / GRID_SIZE;
  const rings = parseRings(outline.path, cellSize);
  const spans = Array.from({ length: TILES_PER_SIDE }, (_, index) => getTileSpan(index, cellSize));

  return spans.flatMap((rowSpan) =>
    spans.flatMap(({ firstCell, lastCell, offset, length }) => {
      const frame = { left: offset, top: rowSpan.offset, width: length, height: rowSpan.length };
      const cellBounds = {
        left: firstCell,
        right: lastCell,
        top: rowSpan.firstCell,
        bottom: rowSpan.lastCell,
      };
      const tileRings = cullRings(rings, frame);
      // An islet can be too small to hold the centre of any cell.
      const hasFoil = hasMaskCell(outline.mask, cellBounds) || hasVertexInFrame(tileRings, frame);
      if (!hasFoil || tileRings.length === 0) return [];
      return { frame, cellBounds, clipPath: formatRings(tileRings) };
    }),
  );
}

/**
 * Sets the `foilPath` shared value of each of `tiles` that depends on the cells in `changed`.
 * Setting an equal string redraws nothing.
 */
export function updateFoilPaths(tiles, levels, changed, cellSize) {
  'worklet';
  for (const { cellBounds, foilPath } of tiles) {
    const isAffected =
      changed.left <= cellBounds.right &&
      changed.right >= cellBounds.left &&
      changed.top <= cellBounds.bottom &&
      changed.bottom >= cellBounds.top;
    if (isAffected) foilPath.set(traceFoilPath(levels, cellBounds, cellSize));
  }
}
