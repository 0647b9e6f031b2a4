import { useState } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { SPACING } from '../../utils/theme';

const MAX_CANVAS_SIZE = 520;
const MIN_CANVAS_SIZE = 120;

/** Returns the size, in whole points, of the largest canvas that fits `frame`. */
export function getCanvasSize({ width, height }) {
  const size = Math.min(width - 2 * SPACING.md, height - SPACING.sm, MAX_CANVAS_SIZE);
  return Math.floor(Math.max(size, MIN_CANVAS_SIZE));
}

/**
 * Centres the square that `renderCanvas(size)` draws in the layout `frame`. When `frame` changes,
 * the square moves and scales as one view, so nothing in it is redrawn.
 */
export default function Stage({ frame, renderCanvas }) {
  const [size] = useState(() => getCanvasSize(frame));
  const x = Math.round(frame.x + (frame.width - size) / 2);
  const y = Math.round(frame.y + (frame.height - size) / 2);
  const scale = Math.min(1, getCanvasSize(frame) / size);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x) },
      { translateY: withTiming(y) },
      { scale: withTiming(scale) },
    ],
  }));

  return (
    <Animated.View
      style={[{ position: 'absolute', left: 0, top: 0, width: size, height: size }, animatedStyle]}
    >
      {renderCanvas(size)}
    </Animated.View>
  );
}
