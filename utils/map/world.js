// The world map's data. Coordinates are world units, which equal points at camera scale 1, and
// bounds are [left, top, right, bottom].
import geometry from '../../assets/countries/worldGeometry.json';
import layout from '../../assets/countries/worldLayout.json';
import { decodeRing, decodeRings, formatRingPath } from '../countries/encoding';

export const WORLD_WIDTH = layout.width;
export const WORLD_HEIGHT = layout.height;
export const GRATICULE = layout.graticule;

/**
 * One `{ iso2, anchor, innerSize, size, sides, bounds, focusBounds }` per country, largest first.
 * `innerSize` is the room for a label at `anchor`, and `size` the square root of the area of the
 * land mass there. A small country has `sides`: where a marker beside it covers the least land.
 */
export const PLACEMENTS = Object.entries(layout.placements)
  .map(([iso2, placement]) => ({ iso2, ...placement }))
  .sort((first, second) => second.size - first.size);

const MEDIUM_DETAIL_MIN_SCALE = 1.2;
const HIGH_DETAIL_MIN_SCALE = 4.5;

const ringCache = { low: new Map(), medium: new Map(), high: new Map() };

export const getPlacement = (iso2) => layout.placements[iso2];

/** Returns the flat [x0, y0, x1, y1, …] positions of the waves. */
export const getWavePoints = () => decodeRing(layout.waves, 1);

export function getDetailLevel(scale) {
  if (scale >= HIGH_DETAIL_MIN_SCALE) return 'high';
  return scale >= MEDIUM_DETAIL_MIN_SCALE ? 'medium' : 'low';
}

export function doBoundsIntersect(first, second) {
  return (
    first[0] < second[2] && first[2] > second[0] && first[1] < second[3] && first[3] > second[1]
  );
}

export const getBoundsAround = (x, y, halfWidth, halfHeight = halfWidth) => [
  x - halfWidth,
  y - halfHeight,
  x + halfWidth,
  y + halfHeight,
];

function createRing(points) {
  const xValues = points.filter((_, index) => index % 2 === 0);
  const yValues = points.filter((_, index) => index % 2 === 1);
  return {
    points,
    path: formatRingPath(points),
    bounds: [
      Math.min(...xValues),
      Math.min(...yValues),
      Math.max(...xValues),
      Math.max(...yValues),
    ],
  };
}

function getRings(key, detailLevel) {
  const cache = ringCache[detailLevel];
  if (!cache.has(key)) {
    const { shapes, precision } = geometry[detailLevel];
    cache.set(key, decodeRings(shapes[key], precision).map(createRing));
  }
  return cache.get(key);
}

/**
 * Returns `{ iso2, rings }` for the land that reaches into `bounds`. Only those countries are
 * decoded. `iso2` is null for land that belongs to no entry.
 */
export function findShapes(bounds, detailLevel) {
  return Object.keys(geometry[detailLevel].shapes)
    .filter((key) => !getPlacement(key) || doBoundsIntersect(getPlacement(key).bounds, bounds))
    .map((key) => ({
      iso2: getPlacement(key) ? key : null,
      rings: getRings(key, detailLevel).filter((ring) => doBoundsIntersect(ring.bounds, bounds)),
    }))
    .filter(({ rings }) => rings.length > 0);
}
