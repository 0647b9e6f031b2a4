import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import tinycolor from 'tinycolor2';

import { renderShapes, renderSvg } from '../../utils/artwork/renderSvg.js';
import { ILLUSTRATION_GRID_SIZE } from '../../utils/artwork/style.js';
import { parseSource } from './parseSource.mjs';

const LOGO_PATH = 'assets/illustrations/logo.svg';
const OUTPUT_DIRECTORY = 'assets/icons';
const ICON_SIZE = 1024;
const NOTIFICATION_ICON_SIZE = 96;

// Each scale is the logo's width as a fraction of the image's width.
const IOS_LOGO_SCALE = 0.78;
// Android's safe zone is a circle of 66 dp in a layer of 108 dp.
const ADAPTIVE_LOGO_SCALE = 0.54;
const SPLASH_LOGO_SCALE = 0.92;
const NOTIFICATION_LOGO_SCALE = 0.94;

const MIN_OPAQUE_SATURATION = 0.3;

const OCEAN_BACKGROUND = `
  <linearGradient id="ocean" x2="0" y2="1">
    <stop stop-color="#1B6B93"/><stop offset="1" stop-color="#2A93AE"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#ocean)"/>
  <g fill="none" stroke="#FFFFFF" stroke-opacity="0.12" stroke-width="8">
    <ellipse cx="512" cy="512" rx="200" ry="640"/>
    <ellipse cx="512" cy="512" rx="430" ry="640"/>
    <path d="M0 200q512 110 1024 0M0 512h1024M0 824q512-110 1024 0"/>
  </g>`;

const { shapes } = parseSource(readFileSync(LOGO_PATH, 'utf8'), ILLUSTRATION_GRID_SIZE);

function renderColorLogo(pixelSize) {
  return renderSvg(shapes, { gridSize: ILLUSTRATION_GRID_SIZE, pixelSize });
}

/** Android tints these icons by alpha alone, so the white and silver shapes become holes. */
function renderMonochromeLogo(pixelSize) {
  const maskShapes = shapes.map((shape) => ({
    ...shape,
    fill: tinycolor(shape.fill).toHsv().s >= MIN_OPAQUE_SATURATION ? '#FFFFFF' : '#000000',
  }));
  return `<g transform="scale(${pixelSize / ILLUSTRATION_GRID_SIZE})">
    <mask id="logo">${renderShapes(maskShapes)}</mask>
    <rect width="${ILLUSTRATION_GRID_SIZE}" height="${ILLUSTRATION_GRID_SIZE}" fill="#FFFFFF" mask="url(#logo)"/>
  </g>`;
}

function createIcon(renderLogo, logoScale, { size = ICON_SIZE, background = '' } = {}) {
  const offset = (size * (1 - logoScale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    ${background}
    <g transform="translate(${offset} ${offset})">${renderLogo(size * logoScale)}</g>
  </svg>`;
  return sharp(Buffer.from(svg));
}

const icons = {
  // App Store Connect rejects an icon that has an alpha channel.
  'icon.png': createIcon(renderColorLogo, IOS_LOGO_SCALE, {
    background: OCEAN_BACKGROUND,
  }).removeAlpha(),
  'adaptive-foreground.png': createIcon(renderColorLogo, ADAPTIVE_LOGO_SCALE),
  'adaptive-monochrome.png': createIcon(renderMonochromeLogo, ADAPTIVE_LOGO_SCALE),
  'notification.png': createIcon(renderMonochromeLogo, NOTIFICATION_LOGO_SCALE, {
    size: NOTIFICATION_ICON_SIZE,
  }),
  'splash.png': createIcon(renderColorLogo, SPLASH_LOGO_SCALE),
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, icon] of Object.entries(icons)) {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  await icon.png({ compressionLevel: 9 }).toFile(filePath);
  console.log(filePath);
}
