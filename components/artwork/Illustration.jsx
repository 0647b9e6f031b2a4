import { memo } from 'react';

import { ILLUSTRATION_GRID_SIZE, getIllustrationShapes } from '../../utils/artwork';
import Drawing from './Drawing';

/** The drawing in assets/illustrations/`name`.svg. */
function Illustration({ name, size, style }) {
  return (
    <Drawing
      shapes={getIllustrationShapes(name)}
      gridSize={ILLUSTRATION_GRID_SIZE}
      size={size}
      style={style}
      testID={`illustration-${name}`}
    />
  );
}

export default memo(Illustration);
