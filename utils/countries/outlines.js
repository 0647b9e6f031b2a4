import data from '../../assets/countries/outlines.json';
import { decodeIntegers, decodeRings, formatRingPath } from './encoding';

export const GRID_SIZE = 64;

// Brush radii are designed in points on a canvas of this size.
const REFERENCE_CANVAS_SIZE = 340;
const BRUSH_RADIUS = 22;
// With the full brush, narrow countries such as Chile and Cuba finish in a single swipe.
const SMALL_BRUSH_RADIUS = 16;
const SMALL_BRUSH_CELL_LIMIT = 700;

const outlineCache = new Map();

function decodePath(text) {
  return decodeRings(text, data.precision).map(formatRingPath).join('');
}

// `text` holds run lengths that alternate between outside and inside, starting outside.
function decodeMask(text) {
  const mask = new Uint8Array(GRID_SIZE * GRID_SIZE);
  let offset = 0;
  decodeIntegers(text).forEach((runLength, index) => {
    mask.fill(index % 2, offset, offset + runLength);
    offset += runLength;
  });
  return mask;
}

function decodeOutline({ rings, landRings, maskRuns, anchor: [x, y] }) {
  const path = decodePath(rings);
  const mask = decodeMask(maskRuns);
  const cellCount = mask.reduce((sum, cell) => sum + cell, 0);
  const radius = cellCount < SMALL_BRUSH_CELL_LIMIT ? SMALL_BRUSH_RADIUS : BRUSH_RADIUS;
  return {
    path,
    landPath: landRings ? decodePath(landRings) : path,
    mask,
    cellCount,
    anchor: { x, y },
    brushRadius: (radius * GRID_SIZE) / REFERENCE_CANVAS_SIZE,
  };
}

/**
 * Returns the scratch outline of `iso2`, in grid units. The result is cached: do not modify it.
 * - `path`: SVG path of the foil, for the evenodd fill rule.
 * - `landPath`: the land alone. It differs from `path` where a narrow country has a foil margin.
 * - `mask`: row-major cells, 1 where the cell's centre is inside `path`; `cellCount` counts them.
 * - `anchor`: the centre of the landmark.
 */
export function getOutline(iso2) {
  if (!outlineCache.has(iso2)) {
    const encodedOutline = data.outlines[iso2];
    if (!encodedOutline) throw new Error(`No outline for iso2 "${iso2}"`);
    outlineCache.set(iso2, decodeOutline(encodedOutline));
  }
  return outlineCache.get(iso2);
}
