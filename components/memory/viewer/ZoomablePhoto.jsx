import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getAspectRatio } from '../../../utils/album/memories';
import {
  DOUBLE_TAP_SCALE,
  clampTransform,
  getContainedSize,
  zoomAround,
} from '../../../utils/album/zoom';
import Photo from '../Photo';

const IDENTITY = { scale: 1, x: 0, y: 0 };
const MAX_TAP_DISTANCE = 12;

/** A photo that fills `viewport` and zooms by pinch or double tap. It pans while `isZoomed`. */
export default function ZoomablePhoto({ memory, viewport, isZoomed, onZoomChange }) {
  const transform = useSharedValue(IDENTITY);
  const contentSize = getContainedSize(getAspectRatio(memory), viewport);

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      const focalPoint = { x: focalX, y: focalY };
      const zoomed = zoomAround(current, current.scale * scaleChange, focalPoint, viewport);
      transform.set(clampTransform(zoomed, contentSize, viewport));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const panGesture = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(
        clampTransform({ scale, x: x + changeX, y: y + changeY }, contentSize, viewport),
      );
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const scale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      const zoomed = zoomAround(transform.get(), scale, { x, y }, viewport);
      transform.set(withTiming(clampTransform(zoomed, contentSize, viewport)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View testID={`zoomable-${memory.id}`} style={[styles.frame, animatedStyle]}>
          <Photo memory={memory} contentFit="contain" isFullResolution={isZoomed} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
