import * as fc from 'fast-check';
import { COUNTRIES } from '../countries';
import { GRID_SIZE, getOutline } from '../countries/outlines';
import { FINISH_THRESHOLD } from '../countryProgress';
import {
  EDGE_LEVEL,
  applyStrokeSegment,
  countClearedCells,
  createGrid,
  createLevels,
  getProgress,
} from './grid';

const ISO2S = COUNTRIES.map(({ iso2 }) => iso2);
const createFranceGrid = (levels) => createGrid(getOutline('FR'), levels);
const isCleared = (grid, column, row) => grid.levels[row * GRID_SIZE + column] < EDGE_LEVEL;

const coordinate = fc.double({ min: -20, max: GRID_SIZE + 20, noNaN: true });
const point = fc.record({ x: coordinate, y: coordinate });
const segments = fc.array(fc.tuple(point, point), { maxLength: 8 });

function applySegments(segmentList) {
  const grid = createFranceGrid();
  segmentList.forEach(([from, to]) => applyStrokeSegment(grid, from, to));
  return grid;
}

test('lets strokes reach the finish threshold in all 245 countries', () => {
  const finishedIso2s = ISO2S.filter((iso2) => {
    const grid = createGrid(getOutline(iso2));
    for (let y = 2; y < GRID_SIZE; y += 5)
      applyStrokeSegment(grid, { x: 0, y }, { x: GRID_SIZE, y });
    return getProgress(grid) >= FINISH_THRESHOLD;
  });
  expect(finishedIso2s).toHaveLength(245);
});

test('keeps one tap far below the finish threshold in all 245 countries', () => {
  const center = { x: GRID_SIZE / 2, y: GRID_SIZE / 2 };
  // A tap on a grid that is all foil bounds what a tap clears anywhere in the country.
  const getMaxTapProgress = (iso2) => {
    const outline = getOutline(iso2);
    const grid = createGrid({ ...outline, mask: outline.mask.map(() => 1) });
    applyStrokeSegment(grid, center, center);
    return getProgress(grid);
  };
  expect(Math.max(...ISO2S.map(getMaxTapProgress))).toBeLessThan(FINISH_THRESHOLD / 5);
});

test('clears every cell along a segment that crosses the canvas in one move', () => {
  const grid = applySegments([
    [
      { x: 0, y: 0 },
      { x: GRID_SIZE, y: GRID_SIZE },
    ],
  ]);
  const diagonal = Array.from({ length: GRID_SIZE }, (_, index) => isCleared(grid, index, index));
  expect(diagonal).not.toContain(false);
});

test('leaves the cells beyond the brush', () => {
  const grid = applySegments([
    [
      { x: 20, y: 30 },
      { x: 40, y: 30 },
    ],
  ]);
  expect([32, 35].map((row) => isCleared(grid, 30, row))).toEqual([true, false]);
});

test('counts nothing for a stroke outside the country', () => {
  const grid = createGrid(getOutline('CL'));
  applyStrokeSegment(grid, { x: 4, y: 0 }, { x: 4, y: GRID_SIZE });
  expect(getProgress(grid)).toBe(0);
});

test('reports no change for a repeated segment', () => {
  const segment = [
    { x: 20, y: 30 },
    { x: 40, y: 35 },
  ];
  const changed = applyStrokeSegment(applySegments([segment]), ...segment);
  expect(changed.left).toBeGreaterThan(changed.right);
});

test('does not modify the levels that it starts from', () => {
  const levels = createLevels();
  applyStrokeSegment(createFranceGrid(levels), { x: 20, y: 30 }, { x: 40, y: 30 });
  expect(levels).toEqual(createLevels());
});

test('keeps its running count equal to a recount', () => {
  fc.assert(
    fc.property(segments, (segmentList) => {
      const { levels, mask, clearedCellCount } = applySegments(segmentList);
      return clearedCellCount === countClearedCells(levels, mask);
    }),
    { seed: 1 },
  );
});

test('ends with the same levels in any order of segments', () => {
  fc.assert(
    fc.property(segments, (segmentList) => {
      const reversedLevels = applySegments([...segmentList].reverse()).levels;
      return applySegments(segmentList).levels.join() === reversedLevels.join();
    }),
    { seed: 1, numRuns: 30 },
  );
});
