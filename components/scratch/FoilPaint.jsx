import { LinearGradient, Path, Pattern, Stop } from 'react-native-svg';
import {
  FOIL_EMBOSS_SHADE_PATH,
  FOIL_HIGHLIGHT_PATH,
  FOIL_PATTERN_SIZE,
  FOIL_SHADE_PATH,
} from '../../utils/scratch/textures';

const SHADE_COLOR = '#39414F';
const GRADIENT_OFFSETS = [0.08, 0.27, 0.34, 0.47, 0.6, 0.66, 0.78, 0.95];
// Both themes show the foil on a dark sea, so it has the same colors in both.
const GRADIENT_COLORS = {
  top: ['#AEB5C1', '#EEF1F5', '#FFFFFF', '#B7BEC9', '#E6EAEF', '#FAFBFD', '#C2C8D2', '#9FA7B4'],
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
        <Path
          d={FOIL_SHADE_PATH}
          fill="none"
          stroke={SHADE_COLOR}
          strokeOpacity={0.13}
          strokeWidth={0.5}
        />
        <Path d={FOIL_EMBOSS_SHADE_PATH} fill="none" stroke={SHADE_COLOR} strokeOpacity={0.36} />
        <Path
          d={FOIL_HIGHLIGHT_PATH}
          fill="none"
          stroke="#FFFFFF"
          strokeOpacity={0.55}
          strokeWidth={0.7}
        />
      </Pattern>
    </>
  );
}
