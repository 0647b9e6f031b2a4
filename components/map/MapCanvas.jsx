import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { getVisibleBounds } from '../../utils/map/camera';
import { getDotPaths, getLandPaths, GRATICULE_PATH } from '../../utils/map/paths';
import { getDetailLevel, WORLD_HEIGHT, WORLD_WIDTH } from '../../utils/map/world';
import CountryPaths from './CountryPaths';
import { useMapColors } from './mapColors';
import SeaDecorations from './SeaDecorations';

// In points. They thin out below FULL_STROKE_SCALE, where they would drown small countries.
const GLOW_WIDTHS = [15, 7];
const SHADOW_OFFSET = { x: 0.8, y: 2 };
const BORDER_WIDTH = 0.6;
const OPEN_BORDER_WIDTH = 0.9;
const GRATICULE_WIDTH = 0.8;
const FULL_STROKE_SCALE = 2.5;

// Native gradients have no spreadMethod, so the foil's stops are repeated.
const FOIL_REPEAT_COUNT = 7;
// The sea starts and ends in the color that WorldMap shows beyond the poles.
const SEA_STOPS = [
  { offset: 0.08, colorIndex: 0 },
  { offset: 0.56, colorIndex: 1 },
  { offset: 0.96, colorIndex: 0 },
];

function getFoilStops(foilGradient) {
  const colors = Array.from({ length: FOIL_REPEAT_COUNT }, () => foilGradient.slice(1)).flat();
  return colors.map((color, index) => ({ color, offset: index / (colors.length - 1) }));
}

/**
 * One opaque Svg of `size` points that shows the sea and the land through `camera`. With
 * `isOverview` it omits the ornaments, which would look wrong when the Svg is enlarged.
 */
function MapCanvas({ camera, size, statusByIso2, dots = [], isOverview = false }) {
  const colors = useMapColors();
  const id = useId();
  const { scale } = camera;
  const bounds = getVisibleBounds(camera, size);
  const [x, y, right, bottom] = bounds;
  const area = { x, y, width: right - x, height: bottom - y };
  const land = getLandPaths(statusByIso2, bounds, getDetailLevel(scale));
  const strokeUnit = isOverview
    ? 1 / FULL_STROKE_SCALE
    : Math.sqrt(Math.min(scale / FULL_STROKE_SCALE, 1)) / scale;

  return (
    <Svg width={size.width} height={size.height} viewBox={Object.values(area).join(' ')}>
      <Defs>
        <LinearGradient
          id={`${id}sea`}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={WORLD_HEIGHT}
        >
          {SEA_STOPS.map(({ offset, colorIndex }) => (
            <Stop key={offset} offset={offset} stopColor={colors.oceanGradient[colorIndex]} />
          ))}
        </LinearGradient>
        <LinearGradient
          id={`${id}foil`}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={-WORLD_HEIGHT / 4}
          x2={WORLD_WIDTH * 0.8}
          y2={WORLD_HEIGHT * 1.25}
        >
          {getFoilStops(colors.foilGradient).map(({ offset, color }) => (
            <Stop key={offset} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...area} fill={`url(#${id}sea)`} />
      {!isOverview && (
        <>
          <Path
            d={GRATICULE_PATH}
            fill="none"
            stroke={colors.graticule}
            strokeWidth={GRATICULE_WIDTH / scale}
          />
          <SeaDecorations bounds={bounds} scale={scale} />
          {GLOW_WIDTHS.map((width) => (
            <Path
              key={width}
              d={land.all}
              fill="none"
              stroke={colors.glow}
              strokeWidth={width * strokeUnit}
              strokeLinejoin="round"
            />
          ))}
          <Path
            d={land.all}
            fill={colors.shadow}
            transform={`translate(${SHADOW_OFFSET.x * strokeUnit} ${SHADOW_OFFSET.y * strokeUnit})`}
          />
        </>
      )}
      <CountryPaths
        paths={land}
        lockedFill={`url(#${id}foil)`}
        borderWidth={BORDER_WIDTH * strokeUnit}
        openBorderWidth={OPEN_BORDER_WIDTH * strokeUnit}
      />
      <CountryPaths
        paths={getDotPaths(statusByIso2, dots, scale)}
        lockedFill={colors.dotFill}
        borderWidth={strokeUnit}
        openBorderWidth={strokeUnit}
      />
    </Svg>
  );
}

export default memo(MapCanvas);
