import { memo } from 'react';

import { LANDMARK_GRID_SIZE, getLandmarkShapes } from '../../utils/artwork';
import Drawing from './Drawing';

/** The landmark of the country `iso2`. `size` includes the outline and the shadow. */
function Landmark({ iso2, size, grayscale = false, style }) {
  return (
    <Drawing
      shapes={getLandmarkShapes(iso2)}
      gridSize={LANDMARK_GRID_SIZE}
      size={size}
      grayscale={grayscale}
      style={style}
      testID={`landmark-${iso2}`}
    />
  );
}

export default memo(Landmark);
