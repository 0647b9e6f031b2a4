import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  makeMutable,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GRID_SIZE, getOutline } from '../../utils/countries/outlines';
import { traceFoilPath } from '../../utils/scratch/contour';
import { createTiles } from '../../utils/scratch/tiles';
import FoilTile from './FoilTile';
import Particles, { createEmitter } from './Particles';
import { useScratchGesture } from './useScratchGesture';

export const FADE_DURATION_MS = 550;

function createAnimatedTiles(outline, levels, canvasSize) {
  return createTiles(outline, canvasSize).map((tile) => ({
    ...tile,
    foilPath: makeMutable(traceFoilPath(levels, tile.cellBounds, canvasSize / GRID_SIZE)),
  }));
}

/**
 * The foil over the country `iso2`, which fades once `isFinished` and then calls `onFadeEnd`.
 * `size` and `initialLevels` are read once. See useScratchGesture for the other props.
 */
function Foil({ iso2, size, layer, initialLevels, isFinished, onFadeEnd, ...gestureOptions }) {
  const outline = getOutline(iso2);
  const [tiles] = useState(() => createAnimatedTiles(outline, initialLevels, size));
  const [emitter] = useState(createEmitter);
  const gesture = useScratchGesture({
    outline,
    initialLevels,
    canvasSize: size,
    tiles,
    emitter,
    isEnabled: !isFinished,
    ...gestureOptions,
  });

  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    if (!isFinished) return;
    opacity.set(withTiming(0, { duration: FADE_DURATION_MS }, () => scheduleOnRN(onFadeEnd)));
  }, [isFinished, opacity, onFadeEnd]);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="foil" aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View needsOffscreenAlphaCompositing style={[styles.layer, fadeStyle]}>
          {tiles.map((tile, index) => (
            <FoilTile key={index} tile={tile} layer={layer} canvasSize={size} />
          ))}
        </Animated.View>
        <View style={styles.layer}>
          <Particles emitter={emitter} />
        </View>
      </View>
    </GestureDetector>
  );
}

export default memo(Foil);

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
