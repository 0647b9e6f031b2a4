import {
  clampCamera,
  getCanvasSize,
  getDefaultCamera,
  getFocusCamera,
  getOverview,
  getVisibleBounds,
  MAX_SCALE,
  panCamera,
  toCamera,
  toTransform,
  toWorldPoint,
  WORLD_MARGIN,
  zoomCamera,
} from './camera';
import { getPlacement, PLACEMENTS, WORLD_HEIGHT, WORLD_WIDTH } from './world';

const VIEWPORT = { width: 390, height: 760 };
const INSETS = { top: 130, bottom: 90 };
const SHEET_INSETS = { top: 130, bottom: 380 };
const CAMERA = { x: 430, y: 160, scale: 4 };

const approximate = (object) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, expect.closeTo(value)]));

test('toCamera inverts toTransform', () => {
  expect(toCamera(toTransform(CAMERA, VIEWPORT), VIEWPORT)).toEqual(CAMERA);
});

describe('panCamera', () => {
  test('keeps the world point under the finger', () => {
    const camera = panCamera(CAMERA, { x: 40, y: -20 }, VIEWPORT);
    expect(toWorldPoint(camera, { x: 140, y: 180 }, VIEWPORT)).toEqual(
      toWorldPoint(CAMERA, { x: 100, y: 200 }, VIEWPORT),
    );
  });

  test('stops at the margin of the world', () => {
    const camera = panCamera(CAMERA, { x: 1e5, y: 0 }, VIEWPORT);
    expect(getVisibleBounds(camera, VIEWPORT)[0]).toBeCloseTo(-WORLD_MARGIN);
  });

  test('stops with the pole at the centre', () => {
    expect(panCamera(CAMERA, { x: 0, y: -1e5 }, VIEWPORT).y).toBe(WORLD_HEIGHT);
  });
});

describe('zoomCamera', () => {
  const focus = { x: 60, y: 500 };

  test.each([0.5, 2, 1000])('keeps the world point under the fingers at factor %p', (factor) => {
    const camera = zoomCamera(CAMERA, factor, focus, VIEWPORT);
    expect(toWorldPoint(camera, focus, VIEWPORT)).toEqual(
      approximate(toWorldPoint(CAMERA, focus, VIEWPORT)),
    );
  });

  test('stops at MAX_SCALE', () => {
    expect(zoomCamera(CAMERA, 1000, focus, VIEWPORT).scale).toBe(MAX_SCALE);
  });

  test("stops when the world's whole width is visible", () => {
    const [left, , right] = getVisibleBounds(zoomCamera(CAMERA, 0.001, focus, VIEWPORT), VIEWPORT);
    expect(left).toBeCloseTo(-WORLD_MARGIN);
    expect(right).toBeCloseTo(WORLD_WIDTH + WORLD_MARGIN);
  });
});

test('clampCamera keeps a saved camera on another screen size', () => {
  expect(clampCamera(CAMERA, { width: 320, height: 500 })).toEqual(CAMERA);
});

test.each([
  { width: 320, height: 500 },
  { width: 430, height: 850 },
])('getDefaultCamera fills a viewport of %p with map', (viewport) => {
  const [, top, , bottom] = getVisibleBounds(getDefaultCamera(viewport, INSETS), viewport);
  expect(top).toBeGreaterThanOrEqual(0);
  expect(bottom).toBeLessThanOrEqual(WORLD_HEIGHT);
});

describe('getFocusCamera', () => {
  test.each([0.5, 3, MAX_SCALE])('shows every country above the sheet from scale %p', (scale) => {
    const hidden = PLACEMENTS.filter(({ iso2, anchor }) => {
      const camera = getFocusCamera({ ...CAMERA, scale }, iso2, VIEWPORT, SHEET_INSETS);
      const { translateX, translateY } = toTransform(camera, VIEWPORT);
      const x = anchor[0] * camera.scale + translateX;
      const y = anchor[1] * camera.scale + translateY;
      const maxY = VIEWPORT.height - SHEET_INSETS.bottom;
      return x < 0 || x > VIEWPORT.width || y < SHEET_INSETS.top || y > maxY;
    });
    expect(hidden.map(({ iso2 }) => iso2)).toEqual([]);
  });

  test('keeps the scale when the country has a fitting size', () => {
    expect(getFocusCamera(CAMERA, 'ES', VIEWPORT, SHEET_INSETS).scale).toBe(CAMERA.scale);
  });

  test('zooms in on a tiny country', () => {
    expect(getFocusCamera(CAMERA, 'MT', VIEWPORT, SHEET_INSETS).scale).toBeGreaterThan(8);
  });

  test('ignores distant islands', () => {
    const { x } = getFocusCamera(CAMERA, 'ES', VIEWPORT, SHEET_INSETS);
    expect(Math.abs(x - getPlacement('ES').anchor[0])).toBeLessThan(3);
  });
});

describe.each([
  [{ width: 320, height: 519 }, 2],
  [{ width: 430, height: 849 }, 3],
  [{ width: 411, height: 840 }, 4],
])('on a viewport of %p at pixel ratio %p', (viewport, pixelRatio) => {
  const countPixels = ({ width, height }) => width * height * pixelRatio ** 2;

  test('the canvas is larger than the viewport', () => {
    expect(getCanvasSize(viewport, pixelRatio).width).toBeGreaterThan(viewport.width);
  });

  test('no Svg exceeds 6 megapixels', () => {
    expect(countPixels(getCanvasSize(viewport, pixelRatio))).toBeLessThanOrEqual(6e6);
    expect(countPixels(getOverview(pixelRatio).size)).toBeLessThanOrEqual(6e6);
  });
});
