import illustrations from '../../assets/artwork/illustrations.json';
import landmarks from '../../assets/artwork/landmarks.json';
import { parseDrawing } from './drawing';
import { convertToGrayscale } from './style';

function getLandmarkEntry(iso2) {
  const entry = landmarks[iso2];
  if (!entry) throw new Error(`No landmark for iso2 "${iso2}"`);
  return entry;
}

/** @returns {{ key: string, name: string }} the landmark of the country `iso2`. */
export function getLandmark(iso2) {
  const { key, name } = getLandmarkEntry(iso2);
  return { key, name };
}

/** Returns the shapes of the landmark of `iso2` in paint order, on the 64-unit grid. */
export function getLandmarkShapes(iso2, { grayscale = false } = {}) {
  const shapes = parseDrawing(getLandmarkEntry(iso2).drawing);
  return grayscale ? convertToGrayscale(shapes) : shapes;
}

/** Returns the shapes of assets/illustrations/`name`.svg in paint order, on the 128-unit grid. */
export function getIllustrationShapes(name) {
  const drawing = illustrations[name];
  if (!drawing) throw new Error(`No illustration with name "${name}"`);
  return parseDrawing(drawing);
}
