import {
  BADGE_HEIGHT,
  BADGE_WIDTHS,
  getBadgeCandidates,
  getLandmarkCandidates,
  getNameCandidates,
  MIN_LANDMARK_SIZE,
} from './markerCandidates';
import { doBoundsIntersect, getBoundsAround, PLACEMENTS } from './world';

// A marker's box may touch the edge of a dot, since its drawing does not fill the corners.
const DOT_CORE_RATIO = 0.2;
const BADGE_TEXT_MIN_SCALE = 1.5;
// In points. A badge with less room around it shows only its icon.
const BADGE_TEXT_CLEARANCE = 10;

/** Returns the box of `marker` in points, measured from the world's origin at `scale`. */
export function getMarkerBounds({ x, y, offsetX, offsetY, width, height }, scale, margin = 0) {
  const centerX = x * scale + offsetX;
  const centerY = y * scale + offsetY;
  return getBoundsAround(centerX, centerY, width / 2 + margin, height / 2 + margin);
}

/**
 * Returns the badges, landmarks and names that have room at `scale`; no two of them overlap. The
 * layout covers the whole world, so that panning never changes it.
 */
export function layOutMarkers(statusByIso2, dots, scale) {
  const dotByIso2 = new Map(dots.map((dot) => [dot.iso2, dot]));
  const dotBounds = dots.map(({ x, y, radius }) =>
    getBoundsAround(x * scale, y * scale, radius * DOT_CORE_RATIO),
  );
  const sites = PLACEMENTS.map((placement) => ({
    ...placement,
    scale,
    status: statusByIso2[placement.iso2],
    dot: dotByIso2.get(placement.iso2),
  }));
  const markers = [];
  const markerBounds = [];
  const symbolIndexByIso2 = new Map();

  // Stores the first candidate that has room at `index`, in place of the marker that is there.
  function placeMarker(candidates, index, { avoidsDots, margin }) {
    const marker = candidates.find((candidate) => {
      const bounds = getMarkerBounds(candidate, scale);
      const clearBounds = getMarkerBounds(candidate, scale, margin);
      return (
        !(avoidsDots && dotBounds.some((other) => doBoundsIntersect(bounds, other))) &&
        !markerBounds.some((other, i) => i !== index && doBoundsIntersect(clearBounds, other))
      );
    });
    if (!marker) return false;
    markers[index] = marker;
    markerBounds[index] = getMarkerBounds(marker, scale);
    return true;
  }

  function placeSymbols(symbolSites, getCandidates, margin = 0) {
    for (const site of symbolSites) {
      const index = symbolIndexByIso2.get(site.iso2) ?? markers.length;
      // A symbol over another country's dot would seem to belong to that country.
      if (placeMarker(getCandidates(site), index, { avoidsDots: Boolean(site.dot), margin })) {
        symbolIndexByIso2.set(site.iso2, index);
      }
    }
  }

  const filterByStatus = (status) => sites.filter((site) => site.status === status);
  const halfSites = Object.keys(BADGE_WIDTHS).flatMap(filterByStatus);
  const openSites = filterByStatus('open');

  // Symbols get their smallest form before any grows, so that as many as possible appear.
  placeSymbols(halfSites, (site) => getBadgeCandidates(site, BADGE_HEIGHT));
  placeSymbols(
    openSites.filter(({ dot }) => !dot),
    (site) => getLandmarkCandidates(site).filter(({ width }) => width === MIN_LANDMARK_SIZE),
  );
  placeSymbols(openSites, getLandmarkCandidates);
  if (scale >= BADGE_TEXT_MIN_SCALE) {
    const getTextBadges = (site) => getBadgeCandidates(site, BADGE_WIDTHS[site.status]);
    placeSymbols(halfSites, getTextBadges, BADGE_TEXT_CLEARANCE);
  }

  for (const site of sites) {
    const symbol = markers[symbolIndexByIso2.get(site.iso2)];
    placeMarker(getNameCandidates(site, symbol), markers.length, { avoidsDots: true });
  }
  return markers;
}
