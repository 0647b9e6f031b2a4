const SHAPE_SEPARATOR = ';';
const FIELD_SEPARATOR = '|';

/**
 * @typedef {{ d: string, fill: string, fillRule?: 'evenodd' }} Shape
 * `d` starts with an absolute moveto and holds only closed subpaths.
 */

/** Serializes `shapes` to the one string per drawing that assets/artwork stores. */
export function serializeDrawing(shapes) {
  return shapes
    .map(({ fill, d, fillRule }) => [fill, d, fillRule].filter(Boolean).join(FIELD_SEPARATOR))
    .join(SHAPE_SEPARATOR);
}

/** @returns {Shape[]} the shapes of a `serializeDrawing` string, in paint order. */
export function parseDrawing(drawing) {
  return drawing.split(SHAPE_SEPARATOR).map((serializedShape) => {
    const [fill, d, fillRule] = serializedShape.split(FIELD_SEPARATOR);
    return fillRule ? { d, fill, fillRule } : { d, fill };
  });
}
