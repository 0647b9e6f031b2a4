import { clamp } from '../numbers';
import { PLACEMENTS } from './world';

const TINY_COUNTRY_MAX_SIZE = 2;
const TINY_PLACEMENTS = PLACEMENTS.filter(({ size }) => size < TINY_COUNTRY_MAX_SIZE);

// In points. A country that is larger on screen shows its own shape.
const MAX_DOTTED_SCREEN_SIZE = 9;
const MIN_RADIUS = 1.6;
const MAX_RADIUS = 5;
const RADIUS_PER_SCALE = 1.4;

// Below this scale their dots would take the taps meant for Italy, France or Spain.
const MAINLAND_DOT_MIN_SCALE = 5;
const MAINLAND_CODES = ['AD', 'GI', 'LI', 'LU', 'MC', 'PS', 'SM', 'VA'];

export const getDotRadius = (scale) => clamp(scale * RADIUS_PER_SCALE, MIN_RADIUS, MAX_RADIUS);

/**
 * Returns `{ iso2, x, y, radius }` for the countries that are too small to see at `scale`, with
 * `radius` in points. Of dots that would overlap, a scratched country's is kept.
 */
export function layOutDots(statusByIso2, scale) {
  const radius = getDotRadius(scale);
  const placements = TINY_PLACEMENTS.filter(({ size }) => size * scale < MAX_DOTTED_SCREEN_SIZE);
  const scratchedPlacements = placements.filter(({ iso2 }) => statusByIso2[iso2]);
  const lockedPlacements = placements.filter(
    ({ iso2 }) =>
      !statusByIso2[iso2] && (scale >= MAINLAND_DOT_MIN_SCALE || !MAINLAND_CODES.includes(iso2)),
  );

  const dots = [];
  for (const { iso2, anchor } of [...scratchedPlacements, ...lockedPlacements]) {
    const [x, y] = anchor;
    const hasRoom = dots.every((dot) => Math.hypot(dot.x - x, dot.y - y) * scale >= 2 * radius);
    if (hasRoom) dots.push({ iso2, x, y, radius });
  }
  return dots;
}
