import { PHOTO_FORMAT, THUMBNAIL_FORMAT } from '../../utils/posting/jpegFormats';

// Each function resolves to the temporary `uri` and `thumbnailUri`, and to the memory's metadata.

async function preparePhoto(source, { mediaEncoder }) {
  const { uri, width, height } = await mediaEncoder.encodeJpeg(source.uri, PHOTO_FORMAT);
  const thumbnail = await mediaEncoder.encodeJpeg(uri, THUMBNAIL_FORMAT);
  return { uri, thumbnailUri: thumbnail.uri, contentType: 'image/jpeg', width, height };
}

function prepareRecording({ uri, contentType, durationSec, waveform }) {
  return { uri, contentType, durationSec: Math.max(1, Math.round(durationSec)), waveform };
}

async function prepareVideo(source, { mediaEncoder, pendingFiles }) {
  try {
    const { uri: frameUri, width, height } = await mediaEncoder.extractVideoFrame(source.uri);
    const thumbnail = await mediaEncoder.encodeJpeg(frameUri, THUMBNAIL_FORMAT);
    await pendingFiles.deleteTemporaryFile(frameUri);
    return { ...prepareRecording(source), thumbnailUri: thumbnail.uri, width, height };
  } catch (error) {
    // A capture exists nowhere else, so it is kept even without a thumbnail.
    if (source.isCapture) return prepareRecording(source);
    throw error;
  }
}

const PREPARERS = { photo: preparePhoto, video: prepareVideo, voice: prepareRecording };

export function prepareFiles(source, services) {
  return PREPARERS[source.kind](source, services);
}
