// A marker is `{ type, iso2, x, y, offsetX, offsetY, width, height }`: a box of a fixed size in
// points, whose centre is offset by points from the world point x, y.
import { getLabel } from './labels';
import { doBoundsIntersect, getBoundsAround, PLACEMENTS } from './world';

export const BADGE_HEIGHT = 24;
// In order of priority: what the user can act on comes first.
const BADGE_WIDTHS = { myTurn: 86, syncing: 122, partnerTurn: 112 };
const BADGE_TEXT_MIN_SCALE = 1.5;

// Few sizes, because each size of a landmark is a separate image to decode.
const LANDMARK_SIZES = [72, 56, 44, 32];
const LANDMARK_TO_COUNTRY_RATIO = 1.15;
// When zoomed out, a landmark would hide a small country's color and all its neighbours.
const LANDMARK_MIN_COUNTRY_SIZE = 14;
const ALL_LANDMARKS_MIN_SCALE = 1.5;

// A name that does not fit inside its country becomes a tag beside it.
const TAG_MIN_SCALE = 7;
const TAG_PADDING = { x: 6, y: 2 };
const LABEL_MAX_OVERHANG = 1.1;

const GAP = 1;

/** Returns the box of `marker` in points, measured from the world's origin at `scale`. */
export function getMarkerBounds({ x, y, offsetX, offsetY, width, height }, scale) {
  return getBoundsAround(x * scale + offsetX, y * scale + offsetY, width / 2, height / 2);
}

function createMarker(type, { iso2, anchor }, properties) {
  return { type, iso2, x: anchor[0], y: anchor[1], offsetX: 0, offsetY: 0, ...properties };
}

/** Returns copies of `marker` above, below, right and left of the box `neighbour`. */
function getAdjacentMarkers(marker, neighbour) {
  const { offsetX = 0, offsetY = 0 } = neighbour;
  const distanceX = (neighbour.width + marker.width) / 2 + GAP;
  const distanceY = (neighbour.height + marker.height) / 2 + GAP;
  return {
    above: { ...marker, offsetX, offsetY: offsetY - distanceY },
    below: { ...marker, offsetX, offsetY: offsetY + distanceY },
    right: { ...marker, offsetX: offsetX + distanceX, offsetY },
    left: { ...marker, offsetX: offsetX - distanceX, offsetY },
  };
}

// The candidate functions return the forms that a marker may take, best first.

function getBadgeCandidates(placement, status, width, dotBox) {
  const badge = createMarker('badge', placement, { status, width, height: BADGE_HEIGHT });
  if (dotBox) return Object.values(getAdjacentMarkers(badge, dotBox));
  // Shifted by this much, the text runs to one side and an end of the badge stays on the anchor.
  const shift = (width - BADGE_HEIGHT) / 2;
  return [0, shift, -shift].map((offsetX) => ({ ...badge, offsetX }));
}

function getLandmarkCandidates(placement, scale, dotBox) {
  const countrySize = placement.size * scale;
  if (countrySize < LANDMARK_MIN_COUNTRY_SIZE && scale < ALL_LANDMARKS_MIN_SCALE) return [];
  const minSize = LANDMARK_SIZES.at(scale >= TAG_MIN_SCALE ? -2 : -1);
  const maxSize = Math.max(countrySize * LANDMARK_TO_COUNTRY_RATIO, minSize);
  return LANDMARK_SIZES.filter((size) => size <= maxSize).flatMap((size) => {
    const landmark = createMarker('landmark', placement, { width: size, height: size });
    return dotBox ? Object.values(getAdjacentMarkers(landmark, dotBox)) : [landmark];
  });
}

function getNameCandidates(placement, status, scale, symbol, dotBox) {
  const { text, width, height } = getLabel(placement.iso2);
  const [innerWidth, innerHeight] = placement.innerSize.map((length) => length * scale);
  const label = createMarker('label', placement, { text, width, height, status });
  const tagSize = { width: width + 2 * TAG_PADDING.x, height: height + 2 * TAG_PADDING.y };
  const tag = { ...label, ...tagSize, type: 'tag' };

  const neededHeight = symbol ? symbol.height + 3 * height : height;
  if (width <= innerWidth * LABEL_MAX_OVERHANG && neededHeight <= innerHeight) {
    // A half-scratched country is too dark for a plain label.
    const name = status in BADGE_WIDTHS ? tag : label;
    return [symbol ? getAdjacentMarkers(name, symbol).below : name];
  }
  if (scale < TAG_MIN_SCALE) return [];

  const neighbour = dotBox ?? symbol;
  if (!neighbour) return [tag];
  const { below, right, left, above } = getAdjacentMarkers(tag, neighbour);
  return [below, right, left, above];
}

/**
 * Returns the badges, landmarks and names that have room at `scale`; no two of them overlap. The
 * layout covers the whole world, so that panning never changes it.
 */
export function layOutMarkers(statusByIso2, dots, scale) {
  const getBox = ({ x, y, radius }) => ({ x, y, width: 2 * radius, height: 2 * radius });
  const dotBoxes = new Map(dots.map((dot) => [dot.iso2, getBox(dot)]));
  const dotBounds = dots.map(({ x, y, radius }) => getBoundsAround(x * scale, y * scale, radius));
  const markers = new Map();
  const occupiedBounds = [];

  // Stores the first candidate that has room under `key`, in place of an earlier marker.
  function placeMarker(key, candidates, obstacles = []) {
    const { index = occupiedBounds.length } = markers.get(key) ?? {};
    const marker = candidates.find((candidate) => {
      const bounds = getMarkerBounds(candidate, scale);
      return (
        !occupiedBounds.some((other, i) => i !== index && doBoundsIntersect(bounds, other)) &&
        !obstacles.some((other) => doBoundsIntersect(bounds, other))
      );
    });
    if (!marker) return;
    markers.set(key, { marker, index });
    occupiedBounds[index] = getMarkerBounds(marker, scale);
  }

  const filterByStatus = (status) => PLACEMENTS.filter(({ iso2 }) => statusByIso2[iso2] === status);
  const halfScratched = Object.keys(BADGE_WIDTHS).flatMap(filterByStatus);

  function placeBadges(getWidth) {
    for (const placement of halfScratched) {
      const { iso2 } = placement;
      const status = statusByIso2[iso2];
      const candidates = getBadgeCandidates(
        placement,
        status,
        getWidth(status),
        dotBoxes.get(iso2),
      );
      placeMarker(iso2, candidates);
    }
  }

  function placeLandmarks(maxSize) {
    for (const placement of filterByStatus('open')) {
      const candidates = getLandmarkCandidates(placement, scale, dotBoxes.get(placement.iso2));
      placeMarker(
        placement.iso2,
        candidates.filter(({ width }) => width <= maxSize),
      );
    }
  }

  // Every symbol gets its smallest form before any grows, so that as many as possible appear.
  placeBadges(() => BADGE_HEIGHT);
  placeLandmarks(LANDMARK_SIZES.at(-1));
  placeLandmarks(LANDMARK_SIZES[0]);
  if (scale >= BADGE_TEXT_MIN_SCALE) placeBadges((status) => BADGE_WIDTHS[status]);

  for (const placement of PLACEMENTS) {
    const { iso2 } = placement;
    const symbol = markers.get(iso2)?.marker;
    const candidates = getNameCandidates(
      placement,
      statusByIso2[iso2],
      scale,
      symbol,
      dotBoxes.get(iso2),
    );
    placeMarker(`${iso2}-name`, candidates, dotBounds);
  }
  return [...markers.values()].map(({ marker }) => marker);
}
