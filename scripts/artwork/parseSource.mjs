import { optimize } from 'svgo';

import { PATH_BUILDERS, flattenPath, getCoordinateRange } from './pathData.mjs';

const HEX_COLOR_PATTERN = /^#([0-9a-f]{3}|[0-9a-f]{6})$/i;
const GRID_TOLERANCE = 0.1;
const SUPPORTED_ATTRIBUTES = new Set(
  'cx cy d fill fill-rule height points r rx ry transform width x y'.split(' '),
);

function getChildElements(node) {
  return node.children.filter((child) => child.type === 'element');
}

function parseXml(source) {
  let rootElement;
  const captureRoot = (document) => {
    [rootElement] = getChildElements(document);
  };
  optimize(source, { plugins: [{ name: 'captureRoot', fn: captureRoot }] });
  return rootElement;
}

function collectShapes({ name, attributes, children }, inherited) {
  if (name !== 'g' && !Object.hasOwn(PATH_BUILDERS, name)) {
    throw new Error(`unsupported element <${name}>`);
  }
  const unsupportedName = Object.keys(attributes).find((key) => !SUPPORTED_ATTRIBUTES.has(key));
  if (unsupportedName) throw new Error(`unsupported attribute "${unsupportedName}" on <${name}>`);

  const transform = `${inherited.transform} ${attributes.transform ?? ''}`;
  const fill = attributes.fill ?? inherited.fill;
  const fillRule = attributes['fill-rule'] ?? inherited.fillRule;
  if (name === 'g') {
    return getChildElements({ children }).flatMap((child) =>
      collectShapes(child, { transform, fill, fillRule }),
    );
  }

  if (!HEX_COLOR_PATTERN.test(fill)) throw new Error(`<${name}> needs a hex fill, got "${fill}"`);
  const d = flattenPath(PATH_BUILDERS[name](attributes), transform);
  return [fillRule === 'evenodd' ? { d, fill, fillRule } : { d, fill }];
}

function assertInsideGrid(shapes, gridSize) {
  shapes.forEach((shape, index) => {
    const { min, max } = getCoordinateRange(shape.d);
    if (min < -GRID_TOLERANCE || max > gridSize + GRID_TOLERANCE) {
      const range = `${min.toFixed(1)} to ${max.toFixed(1)}`;
      throw new Error(
        `shape ${index + 1} (${shape.fill}) spans ${range}, outside 0 to ${gridSize}`,
      );
    }
  });
}

/** Parses the SVG text `source`. Throws if it violates the format in docs/artwork.md. */
export function parseSource(source, gridSize) {
  const root = parseXml(source);
  const expectedViewBox = `0 0 ${gridSize} ${gridSize}`;
  if (root?.name !== 'svg' || root.attributes.viewBox !== expectedViewBox) {
    throw new Error(`the root element must be <svg viewBox="${expectedViewBox}">`);
  }

  const elements = getChildElements(root);
  const title = elements.find(({ name }) => name === 'title')?.children[0]?.value.trim();
  if (!title) throw new Error('missing <title>');

  const shapes = elements
    .filter(({ name }) => name !== 'title')
    .flatMap((element) => collectShapes(element, { transform: '' }));
  if (shapes.length === 0) throw new Error('no shapes');
  assertInsideGrid(shapes, gridSize);

  return { iso2: root.attributes['data-country'], title, shapes };
}
