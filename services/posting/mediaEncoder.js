import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { fitWithin, getCenteredSquare } from '../../utils/posting/dimensions';

/**
 * Writes an image as a temporary JPEG and resolves to `{ uri, width, height }`. Decoding applies
 * the orientation, and encoding writes none of the original's metadata.
 */
export async function encodeJpeg(uri, { maxSide, quality, isSquare = false }) {
  const context = ImageManipulator.manipulate(uri);
  let original;
  let resized;
  try {
    original = await context.renderAsync();
    const region = isSquare ? getCenteredSquare(original) : original;
    if (isSquare) context.crop(region);
    resized = await context.resize(fitWithin(region, maxSide)).renderAsync();
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    // A decoded photo holds about 50 MB of native memory until it is released.
    [resized, original, context].forEach((sharedObject) => sharedObject?.release());
  }
}

/** Writes a video's first frame as a temporary image and resolves to `{ uri, width, height }`. */
export function extractVideoFrame(uri) {
  return getThumbnailAsync(uri, { time: 0 });
}
