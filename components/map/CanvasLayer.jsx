import { StyleSheet, View } from 'react-native';
import { getVisibleBounds } from '../../utils/map/camera';
import MapCanvas from './MapCanvas';

/**
 * Places a MapCanvas in world coordinates by inverting the camera that it was drawn with. The
 * drawing and this transform change in one commit, so a redraw never shifts the map.
 */
export default function CanvasLayer({ camera, size, testID, ...canvasProps }) {
  const [left, top] = getVisibleBounds(camera, size);
  const transform = [{ translateX: left }, { translateY: top }, { scale: 1 / camera.scale }];
  return (
    <View testID={testID} style={[styles.layer, size, { transform }]}>
      <MapCanvas camera={camera} size={size} {...canvasProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
});
