// Node scripts import this module too, so its relative imports need file extensions.
import {
  GRAYSCALE_OUTLINE_COLOR,
  OUTLINE_COLOR,
  OUTLINE_WIDTH,
  SHADOW_COLOR,
  SHADOW_OFFSET_Y,
  SHADOW_OPACITY,
  convertToGrayscale,
  getOutlinePath,
  getViewBox,
} from './style.js';

/** Returns one SVG path element per shape. */
export function renderShapes(shapes) {
  return shapes
    .map(({ d, fill, fillRule = 'nonzero' }) => {
      return `<path d="${d}" fill="${fill}" fill-rule="${fillRule}"/>`;
    })
    .join('');
}

/** Returns a square SVG document, `pixelSize` wide, of `shapes` over their outline and shadow. */
export function renderSvg(shapes, { gridSize, pixelSize, grayscale = false }) {
  const { x, y, size } = getViewBox(gridSize);
  const outline = `d="${getOutlinePath(shapes)}" fill="none" stroke-width="${OUTLINE_WIDTH}" stroke-linejoin="round"`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${x} ${y} ${size} ${size}">`,
    `<path ${outline} stroke="${SHADOW_COLOR}" stroke-opacity="${SHADOW_OPACITY}" transform="translate(0 ${SHADOW_OFFSET_Y})"/>`,
    `<path ${outline} stroke="${grayscale ? GRAYSCALE_OUTLINE_COLOR : OUTLINE_COLOR}"/>`,
    renderShapes(grayscale ? convertToGrayscale(shapes) : shapes),
    '</svg>',
  ].join('');
}
