import { encodeIntegers, encodeRings } from './encoding.mjs';
import { getLandShapes } from './outlineLand.mjs';
import {
  bufferRings,
  getCenter,
  getCrossings,
  getExtent,
  getRingArea,
  getVertexDistance,
  isBetweenCrossings,
  mapPoints,
  simplifyRings,
} from './planar.mjs';

// Lengths and areas are in grid cells.
const GRID_SIZE = 64;
const FIT_SIZE = 62;
const PRECISION = 20;
const MIN_CELL_COUNT = 500;
const BUFFER_STEP = 0.25;
// A narrower buffer reads as part of the coast.
const MIN_VISIBLE_BUFFER = 1;
// Keeps atolls visible inside their buffer.
const LAND_BUFFER = 0.35;
const SIMPLIFY_TOLERANCE = 0.06;
const MIN_RING_AREA = 0.3;
const MIN_BUFFERED_RING_AREA = 3;

const SCATTERED_MAX_CELL_COUNT = 350;
const SCATTERED_MAX_ISLAND_EXTENT = 40;
const MAX_ISLAND_COUNT = 12;
const ISLAND_GAP_RATIO = 0.2;
// These are recognised by the arrangement of their islands.
const UNCOMPACTED_CODES = ['MV', 'ID', 'MY', 'SB', 'VU'];

const LANDMARK_RADIUS = 13;

function fitToGrid(rings, size) {
  const scale = size / getExtent(rings);
  const center = getCenter(rings);
  return mapPoints(rings, (point) =>
    point.map((value, axis) => (value - center[axis]) * scale + GRID_SIZE / 2),
  );
}

const CELL_CENTERS = Array.from({ length: GRID_SIZE }, (_, index) => index + 0.5);

function rasterize(rings) {
  return CELL_CENTERS.flatMap((y) => {
    const crossings = getCrossings(rings, y);
    return CELL_CENTERS.map((x) => isBetweenCrossings(crossings, x));
  });
}

const countCells = (mask) => mask.filter(Boolean).length;

function isScattered(shapes) {
  const scale = FIT_SIZE / getExtent(shapes.flat());
  const area = shapes.reduce((sum, [outerRing]) => sum + getRingArea(outerRing), 0) * scale ** 2;
  const islandExtent = Math.max(...shapes.map(getExtent)) * scale;
  return area < SCATTERED_MAX_CELL_COUNT && islandExtent < SCATTERED_MAX_ISLAND_EXTENT;
}

/** Moves the largest islands towards the main one. Each keeps its direction from it. */
function compactIslands(shapes) {
  const [mainIsland, ...islands] = shapes
    .toSorted((first, second) => getRingArea(second[0]) - getRingArea(first[0]))
    .slice(0, MAX_ISLAND_COUNT);
  const [mainX, mainY] = getCenter(mainIsland);
  const gap = getExtent(mainIsland) * ISLAND_GAP_RATIO;
  const getDistance = (island) => getVertexDistance(island, mainIsland);

  const placedRings = [...mainIsland];
  for (const island of islands.sort((first, second) => getDistance(first) - getDistance(second))) {
    const [centerX, centerY] = getCenter(island);
    const angle = Math.atan2(mainY - centerY, mainX - centerX);
    let remainingDistance = Math.hypot(mainX - centerX, mainY - centerY);
    let movedIsland = island;
    for (;;) {
      const step = Math.min(remainingDistance, getVertexDistance(movedIsland, placedRings) - gap);
      if (step < gap / 10) break;
      movedIsland = mapPoints(movedIsland, ([x, y]) => [
        x + step * Math.cos(angle),
        y + step * Math.sin(angle),
      ]);
      remainingDistance -= step;
    }
    placedRings.push(...movedIsland);
  }
  return placedRings;
}

// Rounds as the encoding does, so that the mask agrees with the decoded path.
function finalizeRings(rings, minArea) {
  const largeRings = rings.filter((ring) => getRingArea(ring) >= minArea);
  return mapPoints(simplifyRings(largeRings, SIMPLIFY_TOLERANCE), (point) =>
    point.map((value) => Math.round(value * PRECISION) / PRECISION),
  );
}

function bufferToMinCellCount(sourceRings) {
  for (let buffer = 0; ; buffer += BUFFER_STEP) {
    const landRings = fitToGrid(sourceRings, FIT_SIZE - 2 * buffer);
    const rings =
      buffer === 0
        ? finalizeRings(landRings, MIN_RING_AREA)
        : finalizeRings(bufferRings(landRings, buffer), MIN_BUFFERED_RING_AREA);
    const mask = rasterize(rings);
    if (countCells(mask) >= MIN_CELL_COUNT) return { rings, landRings, mask, buffer };
  }
}

function getRunLengths(mask) {
  const runLengths = [0];
  mask.forEach((isInside, index) => {
    if (isInside !== (mask[index - 1] ?? false)) runLengths.push(0);
    runLengths[runLengths.length - 1] += 1;
  });
  return runLengths;
}

/** Returns the land cell with the most land around it. Near-ties go to the more central cell. */
function findAnchor(mask) {
  const cells = CELL_CENTERS.flatMap((y) => CELL_CENTERS.map((x) => [x, y])).filter(
    (_, index) => mask[index],
  );
  const getWeight = (first, second, radius) =>
    Math.exp(-((first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2) / radius ** 2);
  const getScore = (candidate) =>
    getWeight(candidate, [GRID_SIZE / 2, GRID_SIZE / 2], GRID_SIZE) *
    cells.reduce((sum, cell) => sum + getWeight(candidate, cell, LANDMARK_RADIUS), 0);

  const candidates = cells.filter((cell) =>
    cell.every((value) => value > LANDMARK_RADIUS && value < GRID_SIZE - LANDMARK_RADIUS),
  );
  const scores = candidates.map(getScore);
  return candidates[scores.indexOf(Math.max(...scores))];
}

function buildOutline(iso2, atlases) {
  const shapes = getLandShapes(iso2, atlases);
  const shouldCompact = isScattered(shapes) && !UNCOMPACTED_CODES.includes(iso2);
  const { rings, landRings, mask, buffer } = bufferToMinCellCount(
    shouldCompact ? compactIslands(shapes) : shapes.flat(),
  );
  const visibleLandRings = finalizeRings(bufferRings(landRings, LAND_BUFFER), 0);
  return {
    rings: encodeRings(rings, PRECISION),
    landRings: buffer >= MIN_VISIBLE_BUFFER ? encodeRings(visibleLandRings, PRECISION) : undefined,
    maskRuns: encodeIntegers(getRunLengths(mask)),
    anchor: findAnchor(mask),
  };
}

/** Returns the content of outlines.json, which utils/countries/outlines.js decodes. */
export function buildOutlines(codes, atlases) {
  return {
    precision: PRECISION,
    outlines: Object.fromEntries(codes.map((iso2) => [iso2, buildOutline(iso2, atlases)])),
  };
}
