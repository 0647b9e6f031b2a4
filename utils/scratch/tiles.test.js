import { COUNTRIES } from '../countries';
import { GRID_SIZE, getOutline } from '../countries/outlines';
import { traceFoilPath } from './contour';
import { CELL_COUNT, EDGE_LEVEL, applyStrokeSegment, createGrid } from './grid';
import { createRandomGenerator } from './random';
import { parseRings } from './rings';
import { createTiles, updateFoilPaths } from './tiles';

const CANVAS_SIZE = 340;
const CELL_SIZE = CANVAS_SIZE / GRID_SIZE;
const CELL_CENTERS = Array.from({ length: CELL_COUNT }, (_, index) => ({
  index,
  x: ((index % GRID_SIZE) + 0.5) * CELL_SIZE,
  y: (Math.floor(index / GRID_SIZE) + 0.5) * CELL_SIZE,
}));

function isInFrame({ x, y }, { left, top, width, height }) {
  return x >= left && x <= left + width && y >= top && y <= top + height;
}

// The even-odd rule.
function isInRings({ x, y }, rings) {
  let isInside = false;
  for (const ring of rings) {
    ring.forEach((start, index) => {
      const end = ring.at(index - 1);
      if (start.y > y === end.y > y) return;
      if (x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y))
        isInside = !isInside;
    });
  }
  return isInside;
}

function createRandomSegments(segmentCount) {
  const getRandom = createRandomGenerator(3);
  return Array.from({ length: segmentCount }, () => {
    const from = { x: getRandom(0, GRID_SIZE), y: getRandom(0, GRID_SIZE) };
    return [from, { x: from.x + getRandom(-9, 9), y: from.y + getRandom(-9, 9) }];
  });
}

test('covers the whole outline of all 245 countries', () => {
  const hasUncoveredPoint = ({ iso2 }) => {
    const outline = getOutline(iso2);
    const tiles = createTiles(outline, CANVAS_SIZE);
    const points = [
      ...CELL_CENTERS.filter(({ index }) => outline.mask[index]),
      ...parseRings(outline.path, CELL_SIZE).flat(),
    ];
    return points.some((point) => !tiles.some(({ frame }) => isInFrame(point, frame)));
  };
  expect(COUNTRIES.filter(hasUncoveredPoint).map(({ iso2 }) => iso2)).toEqual([]);
});

test.each(['FR', 'ZA', 'GR', 'MV'])('clips each tile of %s like the whole outline', (iso2) => {
  const outline = getOutline(iso2);
  const rings = parseRings(outline.path, CELL_SIZE);
  const mismatches = createTiles(outline, CANVAS_SIZE).flatMap(({ frame, clipPath }) => {
    const tileRings = parseRings(clipPath, 1);
    return CELL_CENTERS.filter(
      (point) => isInFrame(point, frame) && isInRings(point, tileRings) !== isInRings(point, rings),
    );
  });
  expect(mismatches).toEqual([]);
});

test('draws foil on exactly the cells that progress does not count', () => {
  const outline = getOutline('FR');
  const grid = createGrid(outline);
  createRandomSegments(25).forEach((segment) => applyStrokeSegment(grid, ...segment));
  // Rounding decides the side of a cell whose centre lies on the edge.
  const unambiguousCenters = CELL_CENTERS.filter(
    ({ index }) => Math.abs(grid.levels[index] - EDGE_LEVEL) > 8,
  );

  const mismatches = createTiles(outline, CANVAS_SIZE).flatMap(({ frame, cellBounds }) => {
    const path = traceFoilPath(grid.levels, cellBounds, CELL_SIZE);
    const rings = path ? parseRings(path, 1) : [];
    return unambiguousCenters.filter(
      (point) =>
        isInFrame(point, frame) &&
        isInRings(point, rings) !== grid.levels[point.index] > EDGE_LEVEL,
    );
  });
  expect(mismatches).toEqual([]);
});

test('updates tiles move by move to the paths that a restored area has', () => {
  const outline = getOutline('FR');
  const grid = createGrid(outline);
  const layout = createTiles(outline, CANVAS_SIZE);
  const traceTiles = () =>
    layout.map(({ cellBounds }) => traceFoilPath(grid.levels, cellBounds, CELL_SIZE));
  const paths = traceTiles();
  const tiles = layout.map(({ cellBounds }, index) => ({
    cellBounds,
    foilPath: { set: (path) => (paths[index] = path) },
  }));

  for (const segment of createRandomSegments(25)) {
    updateFoilPaths(tiles, grid.levels, applyStrokeSegment(grid, ...segment), CELL_SIZE);
  }
  expect(paths).toEqual(traceTiles());
});

test('gives every tile a whole size on a canvas that the grid does not divide', () => {
  const lengths = createTiles(getOutline('FR'), 297).flatMap(({ frame }) => Object.values(frame));
  expect(lengths.filter((length) => !Number.isInteger(length))).toEqual([]);
});
