import { mkdir, readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { decodeIntegers, decodeRings, formatRingPath } from '../../utils/countries/encoding.js';

const COLUMN_COUNT = 11;
const OUTLINES_PER_SHEET = 88;
const TILE_WIDTH = 70;
const TILE_HEIGHT = 76;
const PIXELS_PER_UNIT = 2.4;

const outputDirectory = new URL('../../build/', import.meta.url);
const { precision, outlines } = JSON.parse(
  await readFile(new URL('../../assets/countries/outlines.json', import.meta.url)),
);

const decodePath = (text) => decodeRings(text, precision).map(formatRingPath).join('');

function renderTile([iso2, { rings, landRings, maskRuns, anchor }], index) {
  const cellCount = decodeIntegers(maskRuns).reduce((sum, run, i) => sum + run * (i % 2), 0);
  const x = (index % COLUMN_COUNT) * TILE_WIDTH + 3;
  const y = Math.floor(index / COLUMN_COUNT) * TILE_HEIGHT + 2;
  return `<g transform="translate(${x} ${y})" fill-rule="evenodd">
    <rect width="64" height="64" fill="#EEF3F8"/>
    <path d="${decodePath(rings)}" fill="#97CBCB"/>
    <path d="${decodePath(landRings ?? rings)}" fill="#445566"/>
    <circle cx="${anchor[0]}" cy="${anchor[1]}" r="1.2" fill="#F8BE3F"/>
    <text y="71" font-size="6" font-family="sans-serif">${iso2} ${cellCount}</text>
  </g>`;
}

await mkdir(outputDirectory, { recursive: true });
const entries = Object.entries(outlines);
for (let start = 0; start < entries.length; start += OUTLINES_PER_SHEET) {
  const width = COLUMN_COUNT * TILE_WIDTH;
  const height = (OUTLINES_PER_SHEET / COLUMN_COUNT) * TILE_HEIGHT;
  const tiles = entries.slice(start, start + OUTLINES_PER_SHEET).map(renderTile);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="white"/>${tiles.join('')}</svg>`;
  const fileName = `outlines-${start / OUTLINES_PER_SHEET + 1}.png`;
  const outputPath = fileURLToPath(new URL(fileName, outputDirectory));
  await sharp(Buffer.from(svg), { density: 72 * PIXELS_PER_UNIT }).toFile(outputPath);
  console.log(outputPath);
}
