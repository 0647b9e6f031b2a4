import { GRID_SIZE } from '../countries/outlines';
import { EDGE_LEVEL, MAX_LEVEL } from './grid';

// A direction is an index into these, clockwise from the left.
const DIRECTION_X = [-1, 0, 1, 0];
const DIRECTION_Y = [0, -1, 0, 1];
const LEFT = 0;

// The border of cleared cells closes every contour outside the area that the tile shows.
function copyWithBorder(levels, { left, right, top, bottom }) {
  'worklet';
  const width = right - left + 3;
  const samples = new Uint8Array(width * (bottom - top + 3));
  for (let row = top; row <= bottom; row += 1) {
    const sourceOffset = row * GRID_SIZE + left;
    const targetOffset = (row - top + 1) * width + 1;
    for (let column = 0; column < width - 2; column += 1) {
      samples[targetOffset + column] = levels[sourceOffset + column];
    }
  }
  const isVisited = new Uint8Array(samples.length);
  return { samples, isVisited, width, originX: left - 0.5, originY: top - 0.5 };
}

// Marching squares. The walk is at a foil cell, facing a cleared neighbour in `direction`.
function traceContour({ samples, isVisited, width, originX, originY }, startIndex, cellSize) {
  'worklet';
  const offsets = [-1, -width, 1, width];
  const coordinates = [];
  let index = startIndex;
  let direction = LEFT;
  do {
    if (direction === LEFT) isVisited[index] = 1;
    const forward = (direction + 1) % 4;
    const nextIndex = index + offsets[forward];
    const level = samples[index];
    const levelDrop = level - samples[index + offsets[direction]];

    const isAlongBorder =
      levelDrop === MAX_LEVEL &&
      samples[nextIndex] === MAX_LEVEL &&
      samples[index - offsets[forward]] === MAX_LEVEL;
    if (!isAlongBorder) {
      const share = (level - EDGE_LEVEL) / levelDrop;
      const x = originX + (index % width) + share * DIRECTION_X[direction];
      const y = originY + Math.floor(index / width) + share * DIRECTION_Y[direction];
      coordinates.push(Math.round(x * cellSize * 4) / 4, Math.round(y * cellSize * 4) / 4);
    }

    if (samples[nextIndex] < EDGE_LEVEL) {
      direction = forward;
    } else if (samples[nextIndex + offsets[direction]] < EDGE_LEVEL) {
      index = nextIndex;
    } else {
      index = nextIndex + offsets[direction];
      direction = (direction + 3) % 4;
    }
  } while (index !== startIndex || direction !== LEFT);
  return `M${coordinates.join(' ')}Z`;
}

/**
 * Returns the SVG path, rounded to quarter points, of the foil that remains within the inclusive
 * `cellBounds`. Holes wind against their surrounding contour, so either fill rule draws it.
 */
export function traceFoilPath(levels, cellBounds, cellSize) {
  'worklet';
  const region = copyWithBorder(levels, cellBounds);
  const { samples, isVisited, width } = region;
  let path = '';
  for (let index = width; index < samples.length - width; index += 1) {
    if (samples[index - 1] < EDGE_LEVEL && samples[index] > EDGE_LEVEL && !isVisited[index]) {
      path += traceContour(region, index, cellSize);
    }
  }
  return path;
}
