import svgpath from 'svgpath';

const DECIMAL_PLACES = 2;
const SAMPLES_PER_CURVE = 8;

function readNumbers(attributes, names) {
  return names.map((name) => {
    const value = Number(attributes[name] ?? 0);
    if (!Number.isFinite(value)) throw new Error(`${name}="${attributes[name]}" is not a number`);
    return value;
  });
}

function buildEllipsePath(cx, cy, rx, ry) {
  const arc = `A${rx} ${ry} 0 0 1`;
  return `M${cx - rx} ${cy}${arc} ${cx + rx} ${cy}${arc} ${cx - rx} ${cy}Z`;
}

function buildRectPath({ rx, ry = rx, ...attributes }) {
  const [x, y, width, height] = readNumbers(attributes, ['x', 'y', 'width', 'height']);
  const radii = readNumbers({ rx: rx ?? ry, ry }, ['rx', 'ry']);
  const radiusX = Math.min(radii[0], width / 2);
  const radiusY = Math.min(radii[1], height / 2);
  if (radiusX === 0) return `M${x} ${y}h${width}v${height}h${-width}Z`;

  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return [
    `M${x + radiusX} ${y}`,
    `H${x + width - radiusX}${arc} ${radiusX} ${radiusY}`,
    `V${y + height - radiusY}${arc} ${-radiusX} ${radiusY}`,
    `H${x + radiusX}${arc} ${-radiusX} ${-radiusY}`,
    `V${y + radiusY}${arc} ${radiusX} ${-radiusY}Z`,
  ].join('');
}

/** Maps the name of each supported shape element to a function from attributes to path data. */
export const PATH_BUILDERS = {
  path: ({ d = '' }) => d,
  polygon: ({ points = '' }) => `M${points}Z`,
  rect: buildRectPath,
  circle: (attributes) => buildEllipsePath(...readNumbers(attributes, ['cx', 'cy', 'r', 'r'])),
  ellipse: (attributes) => buildEllipsePath(...readNumbers(attributes, ['cx', 'cy', 'rx', 'ry'])),
};

/** Applies `transform`, converts arcs to curves and closes every subpath. */
export function flattenPath(pathData, transform) {
  const path = svgpath(pathData);
  if (path.err) throw new Error(`${path.err} in "${pathData}"`);
  if (path.segments.length < 2) throw new Error(`path data "${pathData}" draws nothing`);

  // Apple's SVG decoder misreads packed arc flags, so the output has no arcs.
  const absolutePath = path.unshort().unarc().transform(transform).abs().round(DECIMAL_PLACES);
  // A fill closes a subpath implicitly, but the outline stroke needs an explicit closepath.
  const subpaths = absolutePath.toString().split(/(?=M)/);
  const closedPath = subpaths.map((subpath) => subpath.replace(/Z?$/, 'Z')).join('');
  return svgpath(closedPath).rel().round(DECIMAL_PLACES).toString().replace(/\b0\./g, '.');
}

function evaluateBezier(controlValues, t) {
  if (controlValues.length === 1) return controlValues[0];
  const reducedValues = controlValues
    .slice(1)
    .map((value, index) => controlValues[index] * (1 - t) + value * t);
  return evaluateBezier(reducedValues, t);
}

/** Returns the smallest and largest coordinate, on either axis, of a `flattenPath` result. */
export function getCoordinateRange(pathData) {
  const coordinates = [];
  svgpath(pathData)
    .abs()
    .iterate(([command, ...values], _index, startX, startY) => {
      if (command !== 'C' && command !== 'Q') {
        coordinates.push(...values);
        return;
      }
      const xValues = [startX, ...values.filter((_, index) => index % 2 === 0)];
      const yValues = [startY, ...values.filter((_, index) => index % 2 === 1)];
      for (let sample = 1; sample <= SAMPLES_PER_CURVE; sample += 1) {
        const t = sample / SAMPLES_PER_CURVE;
        coordinates.push(evaluateBezier(xValues, t), evaluateBezier(yValues, t));
      }
    });
  return { min: Math.min(...coordinates), max: Math.max(...coordinates) };
}
