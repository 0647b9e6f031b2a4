import { memo } from 'react';
import { View } from 'react-native';
import { GRID_SIZE, getOutline } from '../../utils/countries/outlines';
import { getLandmarkFrames } from '../../utils/scratch/landmarkFrames';
import { scalePath } from '../../utils/scratch/rings';
import LandmarkArt from './LandmarkArt';

/** The landmark while it lies under the foil. No part of it extends past the country's outline. */
function CoveredLandmark({ iso2, size, isColored }) {
  const outline = getOutline(iso2);
  const frame = getLandmarkFrames(outline, size).covered;
  const clipPath = scalePath(outline.path, size / GRID_SIZE);
  return (
    <View style={{ position: 'absolute', left: frame.left, top: frame.top }}>
      <LandmarkArt iso2={iso2} frame={frame} isColored={isColored} clipPath={clipPath} />
    </View>
  );
}

export default memo(CoveredLandmark);
