import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getOutline, GRID_SIZE } from '../../utils/countries/outlines';

const STROKE_WIDTH = 1;
const MARGIN_OPACITY = 0.4;

/** The scratch outline of `iso2` as a decorative picture, `size` points square. */
function CountryShape({ iso2, size, fill, stroke }) {
  const { path, landPath } = getOutline(iso2);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
      {landPath !== path && (
        <Path d={path} fill={fill} fillOpacity={MARGIN_OPACITY} fillRule="evenodd" />
      )}
      <Path
        d={landPath}
        fill={fill}
        fillRule="evenodd"
        stroke={stroke}
        strokeWidth={(STROKE_WIDTH * GRID_SIZE) / size}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export default memo(CountryShape);
