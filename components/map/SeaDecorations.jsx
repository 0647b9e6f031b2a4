import { G, Path } from 'react-native-svg';
import { getWavePath } from '../../utils/map/paths';
import { doBoundsIntersect, getBoundsAround } from '../../utils/map/world';
import { useMapColors } from './mapColors';

// Drawings are centred on the origin and about DRAWING_SIZE wide.
const DRAWING_SIZE = 32;

const BOAT = [
  { d: 'M-.6-16H.6V7H-.6Z', fill: '#8A5A3C' },
  { d: 'M1.6-15Q10-7 12 4.5H1.6Z', fill: '#FFF6E6' },
  { d: 'M-1.6-10V4.5H-10Q-7-4-1.6-10Z', fill: '#F3D29B' },
  { d: 'M-13 6.5H13Q11 12 8 14H-8Q-11 12-13 6.5Z', fill: '#E2504A' },
  { d: 'M4 6.5H13Q11 12 8 14H1Q4 11 4 6.5Z', fill: '#B5372F' },
  { d: 'M-.6-16-6-14-.6-12Z', fill: '#F8BE3F' },
];

const WHALE = [
  {
    d: 'M-16 4C-16-3-10-5-5-5 2-5 4 3 9 2 11 1.5 11.5-1 11-3 8-3.5 7-6 7.5-8 10-8 12-7 12.5-5.5 13.5-7 15.5-7.5 17.5-7 17.5-4.5 16-3 14.3-2.7 15 6 8 12-4 12-11 12-16 10-16 4Z',
    fill: '#8CC7F0',
  },
  { d: 'M-15.7 6.2Q-6 9.5 8 8.6 3 12-4 12C-10 12-14.7 10.5-15.7 6.2Z', fill: '#FFF6E6' },
  { d: 'M-4 7Q-1 6 1 6 2 10 .5 13-3 11.5-4 7Z', fill: '#5AA9E6' },
  { d: 'M-11 2.5A1.1 1.1 0 0 1-8.8 2.5 1.1 1.1 0 0 1-11 2.5Z', fill: '#3D4457' },
  {
    d: 'M-7-6.5C-8-10-11-10-12.5-10.5-12-14-8-13.5-7-10-6-14.5-2-15-1.5-11.5-4-11-6-10-7-6.5Z',
    fill: '#E3F1F6',
  },
];

const COMPASS_ROSE = [
  {
    d: 'M-11 0A11 11 0 0 1 11 0 11 11 0 0 1-11 0ZM-10.3 0A10.3 10.3 0 0 0 10.3 0 10.3 10.3 0 0 0-10.3 0Z',
    fill: '#F3D29B',
  },
  { d: 'M0-3 7-7 3 0 7 7 0 3-7 7-3 0-7-7Z', fill: '#D9A866' },
  { d: 'M0-16 2.6-2.6 16 0 2.6 2.6 0 16-2.6 2.6-16 0-2.6-2.6Z', fill: '#FFF6E6' },
  { d: 'M0 0 16 0 2.6 2.6ZM0 0 0 16-2.6 2.6ZM0 0-16 0-2.6-2.6Z', fill: '#E6C590' },
  { d: 'M0 0 0-16-2.6-2.6Z', fill: '#E2504A' },
  { d: 'M0 0 0-16 2.6-2.6Z', fill: '#B5372F' },
];

// Positions and sizes are in world units.
const DECORATIONS = [
  { shapes: BOAT, x: 373, y: 166, size: 11 },
  { shapes: BOAT, x: 606, y: 318, size: 22 },
  { shapes: BOAT, x: 70, y: 200, size: 22 },
  { shapes: WHALE, x: 310, y: 196, size: 24 },
  { shapes: WHALE, x: 790, y: 205, size: 24 },
  { shapes: WHALE, x: 372, y: 378, size: 24 },
  { shapes: COMPASS_ROSE, x: 122, y: 378, size: 64 },
];

// Above this scale the decorations keep their size on screen.
const MAX_GROWTH_SCALE = 4;

// In points.
const WAVE_WIDTH = 26;
const WAVE_STROKE_WIDTH = 1.3;
// Below this scale the waves shrink with the map, so that they stay clear of the coasts.
const FULL_WAVE_SCALE = 2.4;

/** The waves, boats, whales and compass rose inside the world `bounds`. */
export default function SeaDecorations({ bounds, scale }) {
  const colors = useMapColors();
  const waveUnit = 1 / Math.max(scale, FULL_WAVE_SCALE);
  const sizeFactor = Math.min(MAX_GROWTH_SCALE / scale, 1);
  const visibleDecorations = DECORATIONS.filter(({ x, y, size }) =>
    doBoundsIntersect(getBoundsAround(x, y, size), bounds),
  );
  const waveObstacles = visibleDecorations.map(({ x, y, size }) => getBoundsAround(x, y, size / 2));

  return (
    <>
      <Path
        d={getWavePath(bounds, WAVE_WIDTH * waveUnit, waveObstacles)}
        fill="none"
        stroke={colors.wave}
        strokeWidth={WAVE_STROKE_WIDTH * waveUnit}
        strokeLinecap="round"
      />
      {visibleDecorations.map(({ shapes, x, y, size }) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${(size * sizeFactor) / DRAWING_SIZE})`}>
          {shapes.map(({ d, fill }) => (
            <Path key={d} d={d} fill={fill} />
          ))}
        </G>
      ))}
    </>
  );
}
