import { PixelRatio, StyleSheet, View } from 'react-native';
import MapCard from './MapCard';

const IMAGE_WIDTH_PX = 1440;

/**
 * An off-screen copy of the card, laid out at the pixel size of the shared image. A capture of the
 * preview would be as small as the phone's screen, or blurred by enlarging.
 */
export default function CaptureTarget({ content, ref }) {
  const width = Math.ceil(IMAGE_WIDTH_PX / PixelRatio.get());
  return (
    <View
      ref={ref}
      aria-hidden
      collapsable={false}
      testID="capture-target"
      style={[styles.offScreen, { width, left: -width }]}
    >
      <MapCard content={content} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({ offScreen: { position: 'absolute', top: 0 } });
