import { CELL_COUNT } from './grid';

// Raise this whenever the grid's size or the meaning of its levels changes.
const FORMAT_VERSION = 1;
const BASE64_LENGTH = Math.ceil(CELL_COUNT / 3) * 4;
const AREA_PATTERN = new RegExp(
  `^${FORMAT_VERSION}:(\\d+):([A-Za-z0-9+/]{${BASE64_LENGTH - 2}}==)$`,
);

/** Returns "version:revision:levels", with the levels in base64. Its size is fixed. */
export function serializeArea({ revision, levels }) {
  return `${FORMAT_VERSION}:${revision}:${btoa(String.fromCharCode(...levels))}`;
}

/** Returns `{ revision, levels }`, or null if `text` is null, damaged or of another version. */
export function parseArea(text) {
  const match = text?.match(AREA_PATTERN);
  if (!match) return null;
  return {
    revision: Number(match[1]),
    levels: Uint8Array.from(atob(match[2]), (character) => character.charCodeAt(0)),
  };
}
