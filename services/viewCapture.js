import { captureRef } from 'react-native-view-shot';

/**
 * Renders a mounted view to a PNG file with the view's own pixel size, and resolves to its URI.
 *
 * The library's `width` option is not used: it counts points on iOS and pixels on Android, and
 * Android applies it by stretching the finished bitmap. For a larger image, lay the view out larger.
 */
export async function captureView(viewRef) {
  const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
  // iOS resolves to a path and Android to a URI.
  return location.startsWith('/') ? `file://${location}` : location;
}
