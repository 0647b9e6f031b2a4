import { Image } from 'expo-image';
import { PixelRatio } from 'react-native';

import { renderSvg } from '../../utils/artwork';

/** Shows `shapes` with their outline and shadow in one native view, `size` points square. */
export default function Drawing({ shapes, gridSize, size, grayscale, style, testID }) {
  // iOS takes the image's resolution from the SVG's width and height, Android from the view.
  const pixelSize = PixelRatio.getPixelSizeForLayoutSize(size);
  const svg = renderSvg(shapes, { gridSize, pixelSize, grayscale });

  return (
    <Image
      // Android decodes every data URI as base64.
      source={{ uri: `data:image/svg+xml;base64,${btoa(svg)}` }}
      style={[{ width: size, height: size }, style]}
      contentFit="contain"
      cachePolicy="memory-disk"
      accessible={false}
      accessibilityLabel=""
      aria-hidden
      testID={testID}
    />
  );
}
