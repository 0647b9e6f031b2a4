import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Landmark from '../artwork/Landmark';
import CountryLabel from './CountryLabel';
import TurnBadge from './TurnBadge';

function MarkerContent({ marker }) {
  const { type, iso2, status, text, width, height, offsetX } = marker;
  if (type === 'landmark') return <Landmark iso2={iso2} size={width} />;
  if (type === 'badge')
    return <TurnBadge iso2={iso2} status={status} width={width} isMirrored={offsetX < 0} />;
  return (
    <CountryLabel
      text={text}
      width={width}
      height={height}
      isOpen={status === 'open'}
      isTag={type === 'tag'}
    />
  );
}

/**
 * Positions `marker` inside the view that holds the camera, and undoes that view's scale.
 * `liveScale` is the camera's shared scale, and `layoutScale` the scale that `marker` is for.
 */
function MapMarker({ marker, liveScale, layoutScale }) {
  const { x, y } = marker;
  const left = marker.offsetX - marker.width / 2;
  const top = marker.offsetY - marker.height / 2;

  // Layout offsets are rounded to pixels and the camera would magnify the error, so the position
  // is a transform. Below `layoutScale` markers shrink with the map, which keeps them apart.
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x },
      { translateY: y },
      { scale: 1 / Math.max(liveScale.get(), layoutScale) },
      { translateX: left },
      { translateY: top },
    ],
  }));

  return (
    <Animated.View style={[styles.marker, animatedStyle]}>
      <MarkerContent marker={marker} />
    </Animated.View>
  );
}

export default memo(MapMarker);

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
});
