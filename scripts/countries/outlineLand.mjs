// Chooses and projects the land that a country's scratch outline shows.
import { geoAzimuthalEqualArea, geoCentroid } from 'd3-geo';
import { getSphericalArea, isPolygonInBounds, toMultiPolygon } from './atlases.mjs';
import { getExtent, getVertexDistance, projectRings } from './planar.mjs';

const EARTH_RADIUS_KM = 6371;
const COARSE_ATLAS_MIN_AREA_KM2 = 300_000;
// Only the coarse atlas has Crimea in Ukraine and Western Sahara whole.
const COARSE_ATLAS_CODES = ['UA', 'RU', 'MA', 'EH'];

// Area ratios are relative to the largest polygon; distance ratios to the main polygons' extent.
const MAIN_AREA_RATIO = 0.25;
const ISLET_AREA_RATIO = 0.01;
const NEIGHBOUR_DISTANCE_RATIO = 0.25;
const ISLET_DISTANCE_RATIO = 0.1;

const KEEP_ALL_CODES = ['MV', 'GQ', 'ST', 'PS', 'TT', 'VU', 'KM', 'VC'];

// [west, south, east, north]
const SELECTION_BOUNDS = {
  ES: [-10, 35.9, 5, 44],
  PF: [-152, -18, -149, -16],
  PN: [-130.5, -25.5, -129.5, -24.5],
  SC: [55, -5, 56.2, -4],
};

// The atlases have only a few vertices for these. Flat x, y pairs, clockwise.
const STYLIZED_RINGS = {
  VA: [
    0, 31, 12, 24, 14, 16, 22, 13, 26, 6, 38, 4, 39, 0, 47, 2, 48, 11, 54, 12, 55, 25, 60, 28, 62,
    33, 60, 38, 54, 40, 50, 40, 50, 48, 38, 48, 28, 50, 18, 47, 15, 41, 8, 40, 7, 35,
  ],
  GI: [
    8, 0, 27, 1, 27, 6, 25, 8, 26, 18, 28, 26, 27, 38, 28, 47, 25, 56, 22, 62, 18, 60, 16, 53, 12,
    47, 12, 42, 8, 36, 13, 37, 13, 28, 10, 22, 5, 22, 4, 14, 10, 12, 9, 8, 0, 8, 0, 5, 8, 5,
  ],
  MC: [
    0, 46, 6, 36, 10, 27, 20, 23, 29, 15, 38, 9, 46, 0, 53, 2, 59, 8, 52, 11, 46, 19, 43, 26, 35,
    31, 25, 33, 25, 40, 35, 39, 36, 44, 27, 48, 20, 47, 24, 53, 14, 62, 7, 55,
  ],
};

function getSourcePolygons(iso2, { coarse, fine }) {
  const areaKm2 = getSphericalArea(fine.get(iso2)) * EARTH_RADIUS_KM ** 2;
  const isCoarse = areaKm2 > COARSE_ATLAS_MIN_AREA_KM2 || COARSE_ATLAS_CODES.includes(iso2);
  return (isCoarse ? coarse : fine).get(iso2);
}

function projectPolygons(polygons, centerPolygons) {
  const [longitude, latitude] = geoCentroid(toMultiPolygon(centerPolygons));
  const projection = geoAzimuthalEqualArea().rotate([-longitude, -latitude]).scale(EARTH_RADIUS_KM);
  return polygons.map((polygon) => projectRings(toMultiPolygon([polygon]), projection));
}

function selectPolygons(iso2, polygons) {
  if (KEEP_ALL_CODES.includes(iso2)) return polygons;
  if (iso2 in SELECTION_BOUNDS) {
    return polygons.filter((polygon) => isPolygonInBounds(polygon, SELECTION_BOUNDS[iso2]));
  }

  const areas = polygons.map((polygon) => getSphericalArea([polygon]));
  const areaRatios = areas.map((area) => area / Math.max(...areas));
  const isMain = (_, index) => areaRatios[index] >= MAIN_AREA_RATIO;
  const shapes = projectPolygons(polygons, polygons.filter(isMain));
  const mainRings = shapes.filter(isMain).flat();
  const mainExtent = getExtent(mainRings);

  return polygons.filter((polygon, index) => {
    if (isMain(polygon, index)) return true;
    const isIslet = areaRatios[index] < ISLET_AREA_RATIO;
    const distanceRatio = isIslet ? ISLET_DISTANCE_RATIO : NEIGHBOUR_DISTANCE_RATIO;
    return getVertexDistance(shapes[index], mainRings) <= distanceRatio * mainExtent;
  });
}

/** Returns one planar shape for each land mass of `iso2`, in arbitrary units. */
export function getLandShapes(iso2, atlases) {
  if (iso2 in STYLIZED_RINGS) {
    const values = STYLIZED_RINGS[iso2];
    return [[values.flatMap((x, index) => (index % 2 === 0 ? [[x, values[index + 1]]] : []))]];
  }
  const polygons = selectPolygons(iso2, getSourcePolygons(iso2, atlases));
  return projectPolygons(polygons, polygons).filter((rings) => rings.length > 0);
}
