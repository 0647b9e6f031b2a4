import { geoCentroid, geoDistance } from 'd3-geo';
import { getWorldPolygons, toMultiPolygon } from './atlases.mjs';

const PALETTE = {
  red: '#F2695C',
  orange: '#FF9447',
  yellow: '#F6B540',
  green: '#6DBE6B',
  teal: '#2FC4B2',
  purple: '#9B7BE0',
  pink: '#F283B0',
};

// Chosen to set off the landmarks on the Sign-in backdrop and the introduction.
const FIXED_COLORS = {
  EG: PALETTE.red,
  FR: PALETTE.purple,
  GB: PALETTE.pink,
  GR: PALETTE.yellow,
  IN: PALETTE.yellow,
  IT: PALETTE.green,
  JP: PALETTE.pink,
  MA: PALETTE.teal,
  NL: PALETTE.orange,
};

// Countries with vertices in the same grid cell are neighbours, also across a narrow strait.
const NEIGHBOUR_CELL_DEGREES = 0.25;

function findNeighbours(codes, atlases) {
  const codesByCell = new Map();
  for (const iso2 of codes) {
    const polygons = Object.values(atlases).flatMap((atlas) => atlas.get(iso2) ?? []);
    for (const point of polygons.flat(2)) {
      const cell = point.map((degrees) => Math.floor(degrees / NEIGHBOUR_CELL_DEGREES)).join();
      codesByCell.set(cell, (codesByCell.get(cell) ?? new Set()).add(iso2));
    }
  }
  const neighbours = new Map(codes.map((iso2) => [iso2, new Set()]));
  for (const cellCodes of codesByCell.values()) {
    for (const iso2 of cellCodes) cellCodes.forEach((other) => neighbours.get(iso2).add(other));
  }
  return neighbours;
}

/**
 * Returns a Map from iso2 to color. Of the colors that no neighbour has, each country takes the one
 * whose nearest use is farthest away, so that adjacent islands differ too.
 */
export function assignColors(codes, atlases) {
  const neighbours = findNeighbours(codes, atlases);
  const centroids = new Map(
    codes.map((iso2) => {
      const polygons = getWorldPolygons(atlases, iso2);
      return [iso2, geoCentroid(toMultiPolygon(polygons))];
    }),
  );
  const colors = new Map(Object.entries(FIXED_COLORS));
  const getNearestUseDistance = (iso2, color) =>
    Math.min(
      Math.PI,
      ...[...colors.keys()]
        .filter((other) => colors.get(other) === color)
        .map((other) => geoDistance(centroids.get(iso2), centroids.get(other))),
    );

  const remainingCodes = codes
    .filter((iso2) => !colors.has(iso2))
    .sort((first, second) => neighbours.get(second).size - neighbours.get(first).size);
  for (const iso2 of remainingCodes) {
    const neighbourColors = [...neighbours.get(iso2)].map((other) => colors.get(other));
    const [color] = Object.values(PALETTE)
      .filter((candidate) => !neighbourColors.includes(candidate))
      .sort(
        (first, second) => getNearestUseDistance(iso2, second) - getNearestUseDistance(iso2, first),
      );
    if (!color) throw new Error(`The neighbours of ${iso2} use every color of PALETTE`);
    colors.set(iso2, color);
  }
  return colors;
}
