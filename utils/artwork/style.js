import tinycolor from 'tinycolor2';

export const LANDMARK_GRID_SIZE = 64;
export const ILLUSTRATION_GRID_SIZE = 128;

// Lengths are in grid units. Half of OUTLINE_WIDTH lies outside the shapes.
export const OUTLINE_WIDTH = 4.5;
export const OUTLINE_COLOR = '#FFFFFF';
export const GRAYSCALE_OUTLINE_COLOR = '#C9CDD3';
export const SHADOW_COLOR = '#0B1B2E';
export const SHADOW_OPACITY = 0.28;
export const SHADOW_OFFSET_Y = 1.25;

const VIEW_BOX_PADDING = 3;
const MIN_GRAY_LEVEL = 48;
const GRAY_CONTRAST = 0.5;

/** Returns the square view box that holds a grid of `gridSize` with its outline and shadow. */
export function getViewBox(gridSize) {
  return {
    x: -VIEW_BOX_PADDING,
    y: -VIEW_BOX_PADDING + SHADOW_OFFSET_Y / 2,
    size: gridSize + 2 * VIEW_BOX_PADDING,
  };
}

/** Returns the path data that is stroked under `shapes`, first as shadow and then as outline. */
export function getOutlinePath(shapes) {
  return shapes.map((shape) => shape.d).join('');
}

/** Maps each fill to a mid-range gray, which keeps it distinct from the outline and the foil. */
export function convertToGrayscale(shapes) {
  return shapes.map((shape) => {
    const level = Math.round(
      MIN_GRAY_LEVEL + tinycolor(shape.fill).getBrightness() * GRAY_CONTRAST,
    );
    return { ...shape, fill: tinycolor({ r: level, g: level, b: level }).toHexString() };
  });
}
