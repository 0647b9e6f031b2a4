import { memo, useId } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import {
  GRAYSCALE_OUTLINE_COLOR,
  LANDMARK_GRID_SIZE,
  OUTLINE_COLOR,
  OUTLINE_WIDTH,
  SHADOW_COLOR,
  SHADOW_OFFSET_Y,
  SHADOW_OPACITY,
  getLandmarkShapes,
  getOutlinePath,
  getViewBox,
} from '../../utils/artwork';

const VIEW_BOX = getViewBox(LANDMARK_GRID_SIZE);

/**
 * The landmark of `iso2` for the square `frame` of the canvas, cut to `clipPath` if there is one.
 * Unlike the Landmark image it can be clipped, and it is drawn in its first frame.
 */
function LandmarkArt({ iso2, frame: { left, top, size }, isColored, clipPath }) {
  const clipId = useId();
  const shapes = getLandmarkShapes(iso2, { grayscale: !isColored });
  const outlineProps = { d: getOutlinePath(shapes), fill: 'none', strokeWidth: OUTLINE_WIDTH };
  const scale = size / VIEW_BOX.size;

  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${left} ${top} ${size} ${size}`}>
      {clipPath && (
        <Defs>
          <ClipPath id={clipId}>
            <Path d={clipPath} clipRule="evenodd" />
          </ClipPath>
        </Defs>
      )}
      <G clipPath={clipPath && `url(#${clipId})`} clipRule="evenodd">
        <G
          transform={`translate(${left} ${top}) scale(${scale}) translate(${-VIEW_BOX.x} ${-VIEW_BOX.y})`}
          strokeLinejoin="round"
        >
          <Path
            {...outlineProps}
            stroke={SHADOW_COLOR}
            strokeOpacity={SHADOW_OPACITY}
            transform={`translate(0 ${SHADOW_OFFSET_Y})`}
          />
          <Path {...outlineProps} stroke={isColored ? OUTLINE_COLOR : GRAYSCALE_OUTLINE_COLOR} />
          {shapes.map((shape, index) => (
            <Path key={index} {...shape} />
          ))}
        </G>
      </G>
    </Svg>
  );
}

export default memo(LandmarkArt);
