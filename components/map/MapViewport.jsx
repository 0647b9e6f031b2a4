import { useCallback, useImperativeHandle, useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { getCanvasSize, getOverview, getVisibleBounds } from '../../utils/map/camera';
import { findCountryAt } from '../../utils/map/hitTest';
import { layOutMap } from '../../utils/map/layout';
import { doBoundsIntersect, getBoundsAround } from '../../utils/map/world';
import CanvasLayer from './CanvasLayer';
import MapMarker from './MapMarker';
import useMapCamera from './useMapCamera';

const OVERVIEW = getOverview(PixelRatio.get());

/**
 * The map inside a `viewport` of a fixed size. `camera` is the committed camera, which the
 * detailed canvas and the markers are drawn for; gestures only transform the view around them.
 */
export default function MapViewport({
  ref,
  viewport,
  camera,
  statusByIso2,
  onMotionEnd,
  onCountryPress,
}) {
  const { scale } = camera;
  const canvasSize = useMemo(() => getCanvasSize(viewport, PixelRatio.get()), [viewport]);
  const layout = useMemo(() => layOutMap(statusByIso2, scale), [statusByIso2, scale]);

  const onTap = useCallback(
    (worldPoint) => {
      const iso2 = findCountryAt(worldPoint, layout);
      if (iso2) onCountryPress(iso2);
    },
    [layout, onCountryPress],
  );
  const { transform, gesture, moveTo } = useMapCamera({
    initialCamera: camera,
    viewport,
    onMotionEnd,
    onTap,
  });
  useImperativeHandle(ref, () => ({ moveTo }), [moveTo]);

  // Markers depend on the scale alone, so a pan updates one view however many there are.
  const liveScale = useDerivedValue(() => transform.get().scale);
  const cameraStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale: currentScale } = transform.get();
    return { transform: [{ translateX }, { translateY }, { scale: currentScale }] };
  });

  const canvasBounds = getVisibleBounds(camera, canvasSize);
  const visibleMarkers = layout.markers.filter(({ x, y, width }) =>
    doBoundsIntersect(getBoundsAround(x, y, width / scale), canvasBounds),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View testID="map-camera" style={[styles.camera, cameraStyle]}>
          <CanvasLayer {...OVERVIEW} statusByIso2={statusByIso2} isOverview />
          <CanvasLayer
            testID="map-canvas"
            camera={camera}
            size={canvasSize}
            statusByIso2={statusByIso2}
            dots={layout.dots}
          />
          {visibleMarkers.map((marker) => (
            <MapMarker
              key={`${marker.iso2}-${marker.type}`}
              marker={marker}
              liveScale={liveScale}
              layoutScale={scale}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, transformOrigin: 'top left', pointerEvents: 'none' },
});
