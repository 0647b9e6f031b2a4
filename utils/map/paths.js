// SVG path data in world units. Shapes of one look are joined, since each Path is a native view.
import { getCountry } from '../countries';
import {
  doBoundsIntersect,
  findShapes,
  getBoundsAround,
  getWavePoints,
  GRATICULE,
  WORLD_HEIGHT,
  WORLD_WIDTH,
} from './world';

export const GRATICULE_PATH = [
  ...GRATICULE.meridians.map((x) => `M${x} 0V${WORLD_HEIGHT}`),
  ...GRATICULE.parallels.map((y) => `M0 ${y}H${WORLD_WIDTH}`),
].join('');

function groupPathsByLook(items, statusByIso2) {
  const groups = { all: '', locked: '', half: '', openByColor: {} };
  for (const { iso2, path } of items) {
    const status = statusByIso2[iso2];
    groups.all += path;
    if (status === 'open') {
      const { color } = getCountry(iso2);
      groups.openByColor[color] = (groups.openByColor[color] ?? '') + path;
    } else {
      groups[status ? 'half' : 'locked'] += path;
    }
  }
  return groups;
}

/** Returns `{ all, locked, half, openByColor }` for the land that reaches into `bounds`. */
export function getLandPaths(statusByIso2, bounds, detailLevel) {
  const items = findShapes(bounds, detailLevel).map(({ iso2, rings }) => ({
    iso2,
    path: rings.map(({ path }) => path).join(''),
  }));
  return groupPathsByLook(items, statusByIso2);
}

/** Returns the circles of `dots` at `scale`, grouped like the land. */
export function getDotPaths(statusByIso2, dots, scale) {
  const items = dots.map(({ iso2, x, y, radius }) => {
    const r = radius / scale;
    return {
      iso2,
      path: `M${x - r} ${y}A${r} ${r} 0 0 1 ${x + r} ${y}A${r} ${r} 0 0 1 ${x - r} ${y}Z`,
    };
  });
  return groupPathsByLook(items, statusByIso2);
}

/** Returns the waves inside `bounds`, each `width` world units wide, except on `obstacles`. */
export function getWavePath(bounds, width, obstacles) {
  const points = getWavePoints();
  const step = width / 3;
  let path = '';
  for (let index = 0; index < points.length; index += 2) {
    const [x, y] = points.slice(index, index + 2);
    const isOver = (other) => doBoundsIntersect(getBoundsAround(x, y, width / 2), other);
    if (isOver(bounds) && !obstacles.some(isOver)) {
      path += `M${x - width / 2} ${y}q${step / 2} ${-step / 2} ${step} 0t${step} 0t${step} 0`;
    }
  }
  return path;
}
