import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { renderSvg } from '../../utils/artwork/renderSvg.js';
import { LANDMARK_GRID_SIZE } from '../../utils/artwork/style.js';
import { exitOnErrors, readLandmarks } from './readSources.mjs';

const COUNTRIES_PATH = 'assets/countries/countries.json';
const OUTPUT_DIRECTORY = 'build';
const MAX_DRAWINGS_PER_SHEET = 20;
const COLUMN_COUNT = 5;
const CELL_WIDTH = 236;
const CELL_HEIGHT = 206;
const LARGE_SIZE = 170;
const SMALL_SIZE = 32;
const PIXEL_RATIO = 1.25;
const BACKGROUND_COLOR = '#1B6B93';

function renderCell({ iso2, title, shapes }, index) {
  const left = (index % COLUMN_COUNT) * CELL_WIDTH;
  const top = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
  const renderAt = (x, y, options) =>
    `<g transform="translate(${x} ${y})">${renderSvg(shapes, { gridSize: LANDMARK_GRID_SIZE, ...options })}</g>`;
  const label = `${iso2} ${title}`.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<g transform="translate(${left} ${top})">
    ${renderAt(10, 8, { pixelSize: LARGE_SIZE })}
    ${renderAt(186, 94, { pixelSize: SMALL_SIZE, grayscale: true })}
    ${renderAt(186, 138, { pixelSize: SMALL_SIZE })}
    <text x="18" y="194" font-family="sans-serif" font-size="12" fill="#FFFFFF">${label}</text>
  </g>`;
}

async function writeSheet(name, drawings) {
  const width = COLUMN_COUNT * CELL_WIDTH;
  const height = Math.ceil(drawings.length / COLUMN_COUNT) * CELL_HEIGHT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${width * PIXEL_RATIO}" height="${height * PIXEL_RATIO}">
    ${drawings.map(renderCell).join('')}
  </svg>`;
  const filePath = path.join(OUTPUT_DIRECTORY, `landmarks-${name}.png`);
  await sharp(Buffer.from(svg)).flatten({ background: BACKGROUND_COLOR }).toFile(filePath);
  console.log(filePath);
}

/** Returns `{ name, codes }` for each sheet, with long continents split into numbered sheets. */
function listContinentSheets() {
  const countries = JSON.parse(readFileSync(COUNTRIES_PATH, 'utf8'));
  const continents = new Set(countries.map(({ continent }) => continent));
  return [...continents].flatMap((continent) => {
    const codes = countries
      .filter((entry) => entry.continent === continent)
      .map(({ iso2 }) => iso2);
    const sheetCount = Math.ceil(codes.length / MAX_DRAWINGS_PER_SHEET);
    return Array.from({ length: sheetCount }, (_, index) => ({
      name: `${continent.toLowerCase().replaceAll(' ', '-')}-${index + 1}`,
      codes: codes.slice(index * MAX_DRAWINGS_PER_SHEET, (index + 1) * MAX_DRAWINGS_PER_SHEET),
    }));
  });
}

const requestedCodes = process.argv.slice(2).map((code) => code.toUpperCase());
const sheets =
  requestedCodes.length > 0
    ? [{ name: requestedCodes[0], codes: requestedCodes }]
    : listContinentSheets();
const { landmarks, errors } = readLandmarks();

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { name, codes } of sheets) {
  const missingCodes = codes.filter((iso2) => !landmarks.has(iso2));
  if (missingCodes.length > 0) errors.push(`no valid landmark for ${missingCodes.join(' ')}`);
  const drawings = codes.map((iso2) => landmarks.get(iso2)).filter(Boolean);
  if (drawings.length > 0) await writeSheet(name, drawings);
}
exitOnErrors(errors);
