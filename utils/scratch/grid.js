import { GRID_SIZE } from '../countries/outlines';
import { getSeededRandom } from './random';

// The grid is a distance field: each cell holds the clamped distance from its centre to the cleared
// area. Progress counts the cells below EDGE_LEVEL, and the foil is drawn along that same level.
export const CELL_COUNT = GRID_SIZE * GRID_SIZE;
export const MAX_LEVEL = 255;
export const EDGE_LEVEL = MAX_LEVEL / 2;

// Both are in cells. Levels saturate at FIELD_RANGE on either side of the edge.
const FIELD_RANGE = 1.25;
const EDGE_ROUGHNESS = 0.42;
const LEVELS_PER_CELL = EDGE_LEVEL / FIELD_RANGE;

/** Returns the row-major levels of untouched foil. */
export function createLevels() {
  return new Uint8Array(CELL_COUNT).fill(MAX_LEVEL);
}

export function countClearedCells(levels, mask) {
  return mask.reduce((count, cell, index) => count + (levels[index] < EDGE_LEVEL ? cell : 0), 0);
}

/** Returns the mutable state of a scratch on `outline`. It holds a copy of `levels`. */
export function createGrid({ mask, cellCount, brushRadius }, levels = createLevels()) {
  const clearedCellCount = countClearedCells(levels, mask);
  return { mask, cellCount, brushRadius, levels: levels.slice(), clearedCellCount };
}

export function getProgress(grid) {
  'worklet';
  return grid.clearedCellCount / grid.cellCount;
}

/**
 * Clears the whole segment between the points `from` and `to`, in grid units, and mutates `grid`.
 * Returns the inclusive bounds of the cells that changed; `left` exceeds `right` if none did.
 */
export function applyStrokeSegment(grid, from, to) {
  'worklet';
  const { levels, mask, brushRadius } = grid;
  const reach = brushRadius + FIELD_RANGE + EDGE_ROUGHNESS;
  const firstColumn = Math.max(0, Math.round(Math.min(from.x, to.x) - reach));
  const endColumn = Math.min(GRID_SIZE, Math.round(Math.max(from.x, to.x) + reach));
  const firstRow = Math.max(0, Math.round(Math.min(from.y, to.y) - reach));
  const endRow = Math.min(GRID_SIZE, Math.round(Math.max(from.y, to.y) + reach));
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
  const changed = { left: GRID_SIZE, right: -1, top: GRID_SIZE, bottom: -1 };

  for (let row = firstRow; row < endRow; row += 1) {
    for (let column = firstColumn; column < endColumn; column += 1) {
      const index = row * GRID_SIZE + column;
      if (levels[index] === 0) continue;

      const x = column + 0.5 - from.x;
      const y = row + 0.5 - from.y;
      const share = Math.min(1, Math.max(0, (x * deltaX + y * deltaY) / squaredLength));
      const distance = Math.hypot(x - share * deltaX, y - share * deltaY);
      if (distance >= reach) continue;

      const radius = brushRadius + EDGE_ROUGHNESS * (2 * getSeededRandom(index) - 1);
      const level = Math.max(0, Math.round(EDGE_LEVEL + (distance - radius) * LEVELS_PER_CELL));
      if (level >= levels[index]) continue;

      if (level < EDGE_LEVEL && levels[index] > EDGE_LEVEL) grid.clearedCellCount += mask[index];
      levels[index] = level;
      changed.left = Math.min(changed.left, column);
      changed.right = Math.max(changed.right, column);
      changed.top = Math.min(changed.top, row);
      changed.bottom = row;
    }
  }
  return changed;
}
