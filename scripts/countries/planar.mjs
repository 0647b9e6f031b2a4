// Planar geometry. A ring is an array of [x, y] points; a shape is an array of rings, in which
// holes wind opposite to outer rings.
import ClipperLib from 'clipper-lib';
import { geoPath } from 'd3-geo';
import polylabel from 'polylabel';

const { Clipper, ClipperOffset, EndType, JoinType } = ClipperLib;

// Clipper works on integers.
const CLIPPER_SCALE = 1000;
const ARC_TOLERANCE = 0.03;

const toClipperPath = (ring) =>
  ring.map(([x, y]) => ({ X: Math.round(x * CLIPPER_SCALE), Y: Math.round(y * CLIPPER_SCALE) }));
const fromClipperPath = (path) => path.map(({ X, Y }) => [X / CLIPPER_SCALE, Y / CLIPPER_SCALE]);

export const roundTo = (value, digits) => Number(value.toFixed(digits));

export const mapPoints = (rings, transform) => rings.map((ring) => ring.map(transform));

/** Returns the rings of the GeoJSON `geometry` after `projection` has clipped and projected it. */
export function projectRings(geometry, projection) {
  const rings = [];
  geoPath(projection, {
    moveTo: (x, y) => rings.push([[x, y]]),
    lineTo: (x, y) => rings.at(-1).push([x, y]),
    closePath: () => {},
  })(geometry);
  return rings;
}

export function getBounds(rings) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of rings.flat()) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

export function getExtent(rings) {
  const { left, top, right, bottom } = getBounds(rings);
  return Math.max(right - left, bottom - top);
}

export function getCenter(rings) {
  const { left, top, right, bottom } = getBounds(rings);
  return [(left + right) / 2, (top + bottom) / 2];
}

export function getRingArea(ring) {
  const doubledArea = ring.reduce((sum, [x, y], index) => {
    const [previousX, previousY] = ring.at(index - 1);
    return sum + previousX * y - x * previousY;
  }, 0);
  return Math.abs(doubledArea) / 2;
}

export const getLargestRing = (rings) =>
  rings.reduce((largest, ring) => (getRingArea(ring) > getRingArea(largest) ? ring : largest));

/** Returns the smallest distance between a vertex of one shape and a vertex of the other. */
export function getVertexDistance(firstRings, secondRings) {
  const secondPoints = secondRings.flat();
  let minimum = Infinity;
  for (const [firstX, firstY] of firstRings.flat()) {
    for (const point of secondPoints) {
      minimum = Math.min(minimum, (point[0] - firstX) ** 2 + (point[1] - firstY) ** 2);
    }
  }
  return Math.sqrt(minimum);
}

/** Returns the x coordinates at which the shape's edges cross the horizontal line at `y`. */
export function getCrossings(rings, y) {
  const crossings = [];
  for (const ring of rings) {
    ring.forEach((end, index) => {
      const start = ring.at(index - 1);
      if (start[1] > y === end[1] > y) return;
      crossings.push(start[0] + ((y - start[1]) * (end[0] - start[0])) / (end[1] - start[1]));
    });
  }
  return crossings;
}

export const isBetweenCrossings = (crossings, x) =>
  crossings.filter((crossing) => crossing > x).length % 2 === 1;

export const containsPoint = (rings, [x, y]) => isBetweenCrossings(getCrossings(rings, y), x);

/** Grows the shape by `distance`, with round corners, and unites the parts that then overlap. */
export function bufferRings(rings, distance) {
  const offset = new ClipperOffset(2, ARC_TOLERANCE * CLIPPER_SCALE);
  offset.AddPaths(rings.map(toClipperPath), JoinType.jtRound, EndType.etClosedPolygon);
  const paths = [];
  offset.Execute(paths, distance * CLIPPER_SCALE);
  return paths.map(fromClipperPath);
}

/** Removes the vertices that lie within `tolerance` of their neighbours' line. */
export function simplifyRings(rings, tolerance) {
  return Clipper.CleanPolygons(rings.map(toClipperPath), tolerance * CLIPPER_SCALE)
    .filter((path) => path.length >= 3)
    .map(fromClipperPath);
}

/** Returns the point of the largest ring that is farthest from an edge, and that distance. */
export function findInteriorPoint(rings) {
  const outerRing = getLargestRing(rings);
  const holes = rings.filter((ring) => ring !== outerRing && containsPoint([outerRing], ring[0]));
  const point = polylabel([outerRing, ...holes], getExtent([outerRing]) / 500);
  return { x: point[0], y: point[1], distance: point.distance };
}
