import { LinearGradient, Path, Pattern, Stop } from 'react-native-svg';
import { FOIL_PATHS, FOIL_PATTERN_SIZE } from '../../utils/scratch/textures';

const TEXTURE_STROKES = [
  { d: FOIL_PATHS.grainShade, stroke: '#39414F', strokeOpacity: 0.09, strokeWidth: 0.4 },
  { d: FOIL_PATHS.grainHighlight, stroke: '#FFFFFF', strokeOpacity: 0.24, strokeWidth: 0.4 },
  { d: FOIL_PATHS.embossShade, stroke: '#39414F', strokeOpacity: 0.34, strokeWidth: 1.1 },
  { d: FOIL_PATHS.embossHighlight, stroke: '#FFFFFF', strokeOpacity: 0.8, strokeWidth: 0.9 },
];
const GRADIENT_OFFSETS = [0.08, 0.27, 0.34, 0.47, 0.6, 0.66, 0.78, 0.95];
// Both themes show the foil on a dark sea, so it has the same colors in both.
const GRADIENT_COLORS = {
  top: ['#A3ABB8', '#DFE3EA', '#FAFBFD', '#A9B1BE', '#D5DAE1', '#F3F5F8', '#B7BEC9', '#98A0AE'],
  bottom: ['#858E9C', '#C9CFD8', '#EBEEF3', '#929AA8', '#BCC3CD', '#DFE3EA', '#9AA2AF', '#767F8E'],
};

/**
 * Defines the paints `${id}gradient` and `${id}texture` of the 'top' or 'bottom' foil `layer`.
 * Both are in canvas coordinates, so they continue from one tile to the next.
 */
export default function FoilPaint({ id, layer, canvasSize }) {
  return (
    <>
      <LinearGradient
        id={`${id}gradient`}
        gradientUnits="userSpaceOnUse"
        x1={0}
        y1={0}
        x2={canvasSize}
        y2={canvasSize}
      >
        {GRADIENT_COLORS[layer].map((color, index) => (
          <Stop key={color} offset={GRADIENT_OFFSETS[index]} stopColor={color} />
        ))}
      </LinearGradient>
      <Pattern
        id={`${id}texture`}
        patternUnits="userSpaceOnUse"
        width={FOIL_PATTERN_SIZE}
        height={FOIL_PATTERN_SIZE}
      >
        {TEXTURE_STROKES.map((strokeProps, index) => (
          <Path key={index} fill="none" {...strokeProps} />
        ))}
      </Pattern>
    </>
  );
}
