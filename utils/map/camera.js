// A camera is `{ x, y, scale }`: the world point at the viewport's centre, and points per world
// unit. A transform is the same view as `{ translateX, translateY, scale }` about the top left.
// Gestures call the worklets on the UI thread, so each is defined before its callers.
import { clamp } from '../numbers';
import { getBoundsAround, getPlacement, WORLD_HEIGHT, WORLD_WIDTH } from './world';

export const MAX_SCALE = 32;
/** The sea left and right of the world, in world units. */
export const WORLD_MARGIN = 14;

const FIRST_VIEW = { x: 428, y: 170, worldWidth: 134 };

// A focused country takes between these shares of the free area, but a tiny one keeps its
// surroundings in view.
const FOCUS_MIN_FILL = 0.3;
const FOCUS_MAX_FILL = 0.85;
const FOCUS_MAX_ZOOM_IN_SCALE = 10;

// Android draws an Svg into a software bitmap of its size, and crashes on a large one.
const MAX_CANVAS_PIXEL_COUNT = 6_000_000;
const MAX_CANVAS_OVERSCAN = 1.5;

function clampScale(scale, viewport) {
  'worklet';
  return clamp(scale, viewport.width / (WORLD_WIDTH + 2 * WORLD_MARGIN), MAX_SCALE);
}

/** Either pole can reach the viewport's centre, so that cards never hide a country for good. */
export function clampCamera(camera, viewport) {
  'worklet';
  const scale = clampScale(camera.scale, viewport);
  const minX = viewport.width / 2 / scale - WORLD_MARGIN;
  return {
    x: clamp(camera.x, minX, WORLD_WIDTH - minX),
    y: clamp(camera.y, 0, WORLD_HEIGHT),
    scale,
  };
}

export function toTransform({ x, y, scale }, viewport) {
  'worklet';
  return {
    translateX: viewport.width / 2 - x * scale,
    translateY: viewport.height / 2 - y * scale,
    scale,
  };
}

export function toCamera({ translateX, translateY, scale }, viewport) {
  'worklet';
  return {
    x: (viewport.width / 2 - translateX) / scale,
    y: (viewport.height / 2 - translateY) / scale,
    scale,
  };
}

export function toWorldPoint(camera, screenPoint, viewport) {
  'worklet';
  return {
    x: camera.x + (screenPoint.x - viewport.width / 2) / camera.scale,
    y: camera.y + (screenPoint.y - viewport.height / 2) / camera.scale,
  };
}

/** Moves the map by `offset` points on screen. */
export function panCamera({ x, y, scale }, offset, viewport) {
  'worklet';
  return clampCamera({ x: x - offset.x / scale, y: y - offset.y / scale, scale }, viewport);
}

/** Zooms by `factor` and keeps the world point under `screenPoint` in its position. */
export function zoomCamera(camera, factor, screenPoint, viewport) {
  'worklet';
  const scale = clampScale(camera.scale * factor, viewport);
  const focus = toWorldPoint(camera, screenPoint, viewport);
  const ratio = camera.scale / scale;
  const x = focus.x + (camera.x - focus.x) * ratio;
  const y = focus.y + (camera.y - focus.y) * ratio;
  return clampCamera({ x, y, scale }, viewport);
}

function centerBetweenInsets({ x, y, scale }, viewport, insets) {
  return clampCamera({ x, y: y + (insets.bottom - insets.top) / 2 / scale, scale }, viewport);
}

/** Returns the view of the first launch: Europe and North Africa. */
export function getDefaultCamera(viewport, insets) {
  const scale = viewport.width / FIRST_VIEW.worldWidth;
  return centerBetweenInsets({ x: FIRST_VIEW.x, y: FIRST_VIEW.y, scale }, viewport, insets);
}

/** Centres `iso2` between `insets`, and changes the scale of `camera` no more than needed. */
export function getFocusCamera(camera, iso2, viewport, insets) {
  const [left, top, right, bottom] = getPlacement(iso2).focusBounds;
  const freeHeight = Math.max(viewport.height - insets.top - insets.bottom, 1);
  const fitScale = Math.min(viewport.width / (right - left), freeHeight / (bottom - top));
  const minScale = Math.min(fitScale * FOCUS_MIN_FILL, FOCUS_MAX_ZOOM_IN_SCALE);
  const scale = clampScale(clamp(camera.scale, minScale, fitScale * FOCUS_MAX_FILL), viewport);
  const center = { x: (left + right) / 2, y: (top + bottom) / 2, scale };
  return centerBetweenInsets(center, viewport, insets);
}

/** Returns the world bounds that an area of `size` points shows through `camera`. */
export function getVisibleBounds({ x, y, scale }, size) {
  return getBoundsAround(x, y, size.width / 2 / scale, size.height / 2 / scale);
}

/** Returns the largest factor by which an Svg of `size` points stays within the bitmap limit. */
function getMaxCanvasFactor(size, pixelRatio) {
  return Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (size.width * size.height)) / pixelRatio;
}

/** Returns the integer size of the detailed Svg, with the same whole margin on opposite sides. */
export function getCanvasSize(viewport, pixelRatio) {
  const overscan = clamp(getMaxCanvasFactor(viewport, pixelRatio), 1, MAX_CANVAS_OVERSCAN);
  const addMargins = (length) => length + 2 * Math.floor((length * (overscan - 1)) / 2);
  return { width: addMargins(viewport.width), height: addMargins(viewport.height) };
}

/** Returns the `camera` and `size` of the low-detail Svg that holds the whole world. */
export function getOverview(pixelRatio) {
  const world = { width: WORLD_WIDTH + 2 * WORLD_MARGIN, height: WORLD_HEIGHT };
  const scale = Math.min(getMaxCanvasFactor(world, pixelRatio), 1);
  return {
    camera: { x: WORLD_WIDTH / 2, y: WORLD_HEIGHT / 2, scale },
    size: { width: Math.floor(world.width * scale), height: Math.floor(world.height * scale) },
  };
}
