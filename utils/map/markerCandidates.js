// Each function returns the forms that one marker may take, best first.
//
// A marker is `{ type, iso2, x, y, offsetX, offsetY, width, height }`: a box of a fixed size in
// points, whose centre is offset by points from the world point x, y. A `site` is a placement with
// the country's `status`, the `scale`, and its `dot` if it has one.
import { getLabel } from './labels';

export const BADGE_HEIGHT = 24;
/** In order of priority: what the user can act on comes first. */
export const BADGE_WIDTHS = { myTurn: 86, syncing: 122, partnerTurn: 112 };

// Few sizes, because each size of a landmark is a separate image to decode.
export const MIN_LANDMARK_SIZE = 32;
const LANDMARK_SIZES = [72, 56, 44, MIN_LANDMARK_SIZE];
const LANDMARK_BASE_SIZE = 26;
const LANDMARK_GROWTH_PER_COUNTRY_POINT = 0.45;
const LANDMARK_GROWTH_PER_SCALE = 2;
// A crowded landmark may move this far and still stand on its country's anchor.
const LANDMARK_SHIFTS = [
  [-9, -9],
  [9, -9],
  [-9, 9],
  [9, 9],
];
// When zoomed out, a landmark would hide a small country's color and all its neighbours.
const LANDMARK_MIN_COUNTRY_SIZE = 14;
const ALL_LANDMARKS_MIN_SCALE = 1.5;

// A name that does not fit inside its country becomes a tag.
const TAG_MIN_SCALE = 9;
const TAG_PADDING = { x: 6, y: 2 };
// A tag on a country smaller than this would hide it.
const TAG_MIN_COVERED_SIZE = 56;

const DEFAULT_SIDES = ['below', 'right', 'left', 'above'];
const GAP = 1;

function createMarker(type, { iso2, anchor: [x, y], status }, properties) {
  return { type, iso2, status, x, y, offsetX: 0, offsetY: 0, ...properties };
}

const getSquare = (size) => ({ width: size, height: size });

/** Returns a copy of `marker` on each of `sides` of the box `neighbour`. */
function placeBeside(marker, neighbour, sides = DEFAULT_SIDES) {
  const { offsetX = 0, offsetY = 0 } = neighbour;
  const distanceX = (neighbour.width + marker.width) / 2 + GAP;
  const distanceY = (neighbour.height + marker.height) / 2 + GAP;
  const offsets = {
    above: { offsetX, offsetY: offsetY - distanceY },
    below: { offsetX, offsetY: offsetY + distanceY },
    right: { offsetX: offsetX + distanceX, offsetY },
    left: { offsetX: offsetX - distanceX, offsetY },
  };
  return sides.map((side) => ({ ...marker, ...offsets[side] }));
}

const placeBesideDot = (marker, { dot, sides }) =>
  placeBeside(marker, getSquare(2 * dot.radius), sides);

export function getBadgeCandidates(site, width) {
  const badge = createMarker('badge', site, { width, height: BADGE_HEIGHT });
  if (site.dot) return placeBesideDot(badge, site);
  // Shifted by this much, the text runs to one side and the icon stays on the anchor.
  const shift = (width - BADGE_HEIGHT) / 2;
  const isNarrow = site.innerSize[0] * site.scale < width / 2;
  const offsets = isNarrow ? [shift, -shift] : [0, shift, -shift];
  return offsets.map((offsetX) => ({ ...badge, offsetX }));
}

export function getLandmarkCandidates(site) {
  const { scale } = site;
  const countrySize = site.size * scale;
  if (countrySize < LANDMARK_MIN_COUNTRY_SIZE && scale < ALL_LANDMARKS_MIN_SCALE) return [];
  const growth = Math.max(
    countrySize * LANDMARK_GROWTH_PER_COUNTRY_POINT,
    scale * LANDMARK_GROWTH_PER_SCALE,
  );
  const maxSize = Math.max(LANDMARK_BASE_SIZE + growth, MIN_LANDMARK_SIZE);
  const landmarks = LANDMARK_SIZES.filter((size) => size <= maxSize).map((size) =>
    createMarker('landmark', site, getSquare(size)),
  );
  if (site.dot) return landmarks.flatMap((landmark) => placeBesideDot(landmark, site));
  const shiftedLandmarks = LANDMARK_SHIFTS.map(([offsetX, offsetY]) => ({
    ...landmarks.at(-1),
    offsetX,
    offsetY,
  }));
  return [...landmarks, ...shiftedLandmarks];
}

/** `symbol` is the country's badge or landmark, if it has one. */
export function getNameCandidates(site, symbol) {
  const { scale, size, status, dot } = site;
  const label = createMarker('label', site, getLabel(site.iso2));
  const tag = {
    ...label,
    type: 'tag',
    width: label.width + 2 * TAG_PADDING.x,
    height: label.height + 2 * TAG_PADDING.y,
  };

  const [innerWidth, innerHeight] = site.innerSize.map((length) => length * scale);
  const neededHeight = symbol ? symbol.height + 2 * label.height : label.height;
  // A half-scratched country is too dark for a plain label.
  if (label.width <= innerWidth && neededHeight <= innerHeight && !(status in BADGE_WIDTHS)) {
    return symbol ? placeBeside(label, symbol, ['below']) : [label];
  }

  if (scale < TAG_MIN_SCALE) return [];
  if (dot) return placeBesideDot(tag, site);
  if (symbol) return placeBeside(tag, symbol);
  if (size * scale >= TAG_MIN_COVERED_SIZE) return [tag];
  return placeBeside(tag, getSquare(size * scale), site.sides);
}
