import { memo, useId } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import FoilPaint from './FoilPaint';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** One square of foil. Only `foilPath` is animated: Android does not redraw an animated clip. */
function FoilTile({ tile: { frame, clipPath, foilPath }, layer, canvasSize }) {
  const id = useId();
  const { left, top, width, height } = frame;
  const animatedProps = useAnimatedProps(() => ({ d: foilPath.get() }));

  return (
    <Svg
      testID="foil-tile"
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={{ position: 'absolute', left, top }}
    >
      <Defs>
        <FoilPaint id={id} layer={layer} canvasSize={canvasSize} />
        <ClipPath id={`${id}clip`}>
          <Path d={clipPath} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id}clip)`} clipRule="evenodd" strokeLinejoin="round">
        <AnimatedPath
          animatedProps={animatedProps}
          fill={`url(#${id}gradient)`}
          stroke="#141A26"
          strokeOpacity={0.22}
          strokeWidth={3.4}
        />
        <AnimatedPath
          animatedProps={animatedProps}
          fill={`url(#${id}texture)`}
          stroke="#FFFFFF"
          strokeWidth={1.3}
        />
      </G>
    </Svg>
  );
}

export default memo(FoilTile);
