import { getCountry } from '../countries';

export const LABEL_FONT_SIZE = 10;
export const LABEL_LINE_HEIGHT = 13;
export const LABEL_LETTER_SPACING = 0.7;

// Estimated widths of Inter Bold's capitals, in em. Layout runs before any text is rendered.
const NARROW_CHARACTERS = " I.'-";
const WIDE_CHARACTERS = 'MW';
const CHARACTER_WIDTHS = { narrow: 0.34, regular: 0.74, wide: 1.04 };
const MAX_SINGLE_LINE_LENGTH = 11;

const labelCache = new Map();

function getCharacterWidth(character) {
  if (NARROW_CHARACTERS.includes(character)) return CHARACTER_WIDTHS.narrow;
  return WIDE_CHARACTERS.includes(character) ? CHARACTER_WIDTHS.wide : CHARACTER_WIDTHS.regular;
}

function measureLine(line) {
  return [...line].reduce(
    (sum, character) => sum + getCharacterWidth(character) * LABEL_FONT_SIZE + LABEL_LETTER_SPACING,
    0,
  );
}

// Breaks a long name at the space nearest to its middle.
function splitIntoLines(name) {
  const getImbalance = (index) => Math.abs(index - name.length / 2);
  const [breakIndex] = [...name.matchAll(/ /g)]
    .map((match) => match.index)
    .sort((first, second) => getImbalance(first) - getImbalance(second));
  if (name.length <= MAX_SINGLE_LINE_LENGTH || breakIndex === undefined) return [name];
  return [name.slice(0, breakIndex), name.slice(breakIndex + 1)];
}

/** Returns the `{ text, width, height }` of a country's name on the map, in points. */
export function getLabel(iso2) {
  if (!labelCache.has(iso2)) {
    const lines = splitIntoLines(getCountry(iso2).name.toUpperCase());
    labelCache.set(iso2, {
      text: lines.join('\n'),
      width: Math.ceil(Math.max(...lines.map(measureLine))),
      height: lines.length * LABEL_LINE_HEIGHT,
    });
  }
  return labelCache.get(iso2);
}
