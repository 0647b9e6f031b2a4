import { fitWithin, getCenteredSquare } from '../../../utils/posting/dimensions';
import { drawJpeg, drawVideoFrame, loadVideo, readBlob } from './blobs';

export async function encodeJpeg(uri, { maxSide, quality, isSquare = false }) {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const region = isSquare ? getCenteredSquare(bitmap) : bitmap;
  return drawJpeg(bitmap, { region, size: fitWithin(region, maxSide), quality });
}

export async function extractVideoFrame(uri) {
  return drawVideoFrame(await loadVideo(uri));
}
