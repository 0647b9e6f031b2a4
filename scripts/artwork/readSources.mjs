import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { ILLUSTRATION_GRID_SIZE, LANDMARK_GRID_SIZE } from '../../utils/artwork/style.js';
import { parseSource } from './parseSource.mjs';

// Paths are relative to the repository root, which is the working directory of npm scripts.
const LANDMARK_DIRECTORY = 'assets/landmarks';
const ILLUSTRATION_DIRECTORY = 'assets/illustrations';
const ISO2_PATTERN = /^[A-Z]{2}$/;

function readDirectory(directory, gridSize) {
  const drawings = [];
  const errors = [];
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.svg'));
  for (const fileName of fileNames.sort()) {
    const filePath = path.join(directory, fileName);
    try {
      const drawing = parseSource(readFileSync(filePath, 'utf8'), gridSize);
      drawings.push({ ...drawing, key: path.basename(fileName, '.svg'), filePath });
    } catch (error) {
      errors.push(`${filePath}: ${error.message}`);
    }
  }
  return { drawings, errors };
}

/** Returns the valid landmarks in a Map keyed by `iso2`, and one message per invalid file. */
export function readLandmarks() {
  const { drawings, errors } = readDirectory(LANDMARK_DIRECTORY, LANDMARK_GRID_SIZE);
  const landmarks = new Map();
  for (const drawing of drawings) {
    const { iso2, filePath } = drawing;
    if (!ISO2_PATTERN.test(iso2)) {
      errors.push(`${filePath}: data-country must be two uppercase letters, got "${iso2}"`);
    } else if (landmarks.has(iso2)) {
      errors.push(`${filePath}: data-country="${iso2}" is also in ${landmarks.get(iso2).filePath}`);
    } else {
      landmarks.set(iso2, drawing);
    }
  }
  return { landmarks, errors };
}

/** Returns the valid illustrations, and one message per invalid file. */
export function readIllustrations() {
  const { drawings, errors } = readDirectory(ILLUSTRATION_DIRECTORY, ILLUSTRATION_GRID_SIZE);
  return { illustrations: drawings, errors };
}

/** Prints `errors` and exits with status 1, unless the array is empty. */
export function exitOnErrors(errors) {
  if (errors.length === 0) return;
  console.error(errors.join('\n'));
  process.exit(1);
}
