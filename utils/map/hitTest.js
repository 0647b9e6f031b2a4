import { clamp } from '../numbers';
import { getDotRadius } from './dots';
import { getMarkerBounds } from './markers';
import { doBoundsIntersect, findShapes, getBoundsAround, getDetailLevel } from './world';

// In points.
const SEA_TAP_RADIUS = 22;
// Within this multiple of its radius, a dot takes the tap from the land around it.
const DOT_TAP_RATIO = 2;

function forEachEdge(rings, visitEdge) {
  for (const { points } of rings) {
    for (let index = 0; index < points.length; index += 2) {
      const next = (index + 2) % points.length;
      visitEdge(points[index], points[index + 1], points[next], points[next + 1]);
    }
  }
}

// The even-odd rule, so that a point in a hole such as Lesotho is outside.
function containsPoint(rings, { x, y }) {
  let isInside = false;
  forEachEdge(rings, (startX, startY, endX, endY) => {
    if (startY > y === endY > y) return;
    if (x < startX + ((y - startY) * (endX - startX)) / (endY - startY)) isInside = !isInside;
  });
  return isInside;
}

function getEdgeDistance(rings, { x, y }) {
  let minimum = Infinity;
  forEachEdge(rings, (startX, startY, endX, endY) => {
    const dx = endX - startX;
    const dy = endY - startY;
    const ratio = clamp(((x - startX) * dx + (y - startY) * dy) / (dx * dx + dy * dy || 1), 0, 1);
    minimum = Math.min(minimum, Math.hypot(startX + ratio * dx - x, startY + ratio * dy - y));
  });
  return minimum;
}

function findNearest(candidates, maxDistance) {
  return candidates
    .filter(({ distance }) => distance <= maxDistance)
    .sort((first, second) => first.distance - second.distance)[0];
}

/**
 * Returns the iso2 of the country that a tap at the world point `point` selects, or null on the
 * open sea. A marker comes first, then a dot, the land under the tap, and the nearest coast.
 */
export function findCountryAt(point, { scale, dots, markers }) {
  const tapBounds = getBoundsAround(point.x * scale, point.y * scale, 0);
  const marker = markers.find(
    (candidate) =>
      candidate.type !== 'label' && doBoundsIntersect(getMarkerBounds(candidate, scale), tapBounds),
  );
  if (marker) return marker.iso2;

  const dotDistances = dots.map(({ iso2, x, y }) => ({
    iso2,
    distance: Math.hypot(x - point.x, y - point.y) * scale,
  }));
  const shapes = findShapes(
    getBoundsAround(point.x, point.y, SEA_TAP_RADIUS / scale),
    getDetailLevel(scale),
  ).filter(({ iso2 }) => iso2);
  const directHit =
    findNearest(dotDistances, DOT_TAP_RATIO * getDotRadius(scale)) ??
    shapes.find(({ rings }) => containsPoint(rings, point));
  if (directHit) return directHit.iso2;

  const coastDistances = shapes.map(({ iso2, rings }) => ({
    iso2,
    distance: getEdgeDistance(rings, point) * scale,
  }));
  return findNearest([...dotDistances, ...coastDistances], SEA_TAP_RADIUS)?.iso2 ?? null;
}
