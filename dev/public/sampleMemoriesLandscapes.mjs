const WIDTH = 400;
const HEIGHT = 300;
const RIDGE_STEP = 5;

// `ridges` are fill colors from far to near. `phase` shifts their outlines, and `height` scales them.
export const LANDSCAPES = {
  sunset: {
    sky: ['#F9865F', '#FFDDA1'],
    sun: { x: 255, y: 112, color: '#FFF4E0' },
    ridges: ['#D9A37A', '#8F9562', '#5C8050', '#35603F'],
    phase: 0.4,
    height: 15,
  },
  blossom: {
    sky: ['#F29BBE', '#FFE6EC'],
    sun: { x: 130, y: 88, color: '#FFFFFF' },
    ridges: ['#C9AED6', '#948BC0', '#6269A3', '#3F4878'],
    phase: 2.1,
    height: 27,
  },
  lavender: {
    sky: ['#8FC4F2', '#FDF0DC'],
    sun: { x: 310, y: 70, color: '#FFF9E3' },
    ridges: ['#A9BFD6', '#B79FE0', '#9270CF', '#6B4BAE'],
    phase: 4.4,
    height: 9,
  },
  coast: {
    sky: ['#5DB4EC', '#E2F5FB'],
    sun: { x: 96, y: 76, color: '#FFF3BF' },
    ridges: ['#3E9BC9', '#35B7C4', '#BDEDE6', '#F3D9A4'],
    phase: 1.2,
    height: 4,
  },
  meadow: {
    sky: ['#9ED6E8', '#FBF6D5'],
    sun: { x: 200, y: 80, color: '#FFE27A' },
    ridges: ['#A9CDB4', '#E3CB68', '#8DBB5E', '#4F9152'],
    phase: 5.6,
    height: 17,
  },
  night: {
    sky: ['#1B2150', '#8A5F9E'],
    sun: { x: 285, y: 72, color: '#F6F0DA' },
    ridges: ['#56488A', '#3B386F', '#282A55', '#181B3A'],
    phase: 3.3,
    height: 22,
  },
};

function createRidge(color, index, { phase, height }) {
  const points = Array.from({ length: WIDTH / RIDGE_STEP + 1 }, (_value, pointIndex) => {
    const x = pointIndex * RIDGE_STEP;
    const angle = x / (48 + index * 14) + phase + index * 2.2;
    const y = 168 + index * 32 + height * (Math.sin(angle) + 0.3 * Math.sin(angle * 2.3));
    return `${x},${y.toFixed(1)}`;
  });
  return `<polygon fill="${color}" points="0,${HEIGHT} ${points.join(' ')} ${WIDTH},${HEIGHT}"/>`;
}

/** A 4:3 SVG document of one of LANDSCAPES. */
export function createLandscapeSvg(landscape) {
  const { sky, sun, ridges } = landscape;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/>
    </linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
    <circle cx="${sun.x}" cy="${sun.y}" r="44" fill="${sun.color}" opacity="0.2"/>
    <circle cx="${sun.x}" cy="${sun.y}" r="28" fill="${sun.color}"/>
    ${ridges.map((color, index) => createRidge(color, index, landscape)).join('')}
  </svg>`;
}
