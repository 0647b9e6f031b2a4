import limits from '../api/generated/limits.json';
import { BYTES_PER_MEGABYTE } from '../numbers';

const { photo, video, voice } = limits.uploads;

export const MAX_VOICE_DURATION_SEC = voice.maxDurationSec;
// A camera's recording can run slightly past the duration that it was given.
export const MAX_CAPTURE_DURATION_SEC = video.maxDurationSec - 1;
// The picker copies, and on iOS transcodes, the whole selection before it returns.
export const MAX_PICK_COUNT = 30;

const MAX_PHOTO_MEGABYTES = photo.maxSizeBytes / BYTES_PER_MEGABYTE;
const MAX_VIDEO_MEGABYTES = video.maxSizeBytes / BYTES_PER_MEGABYTE;

export const LIMITS_SUMMARY =
  `Photos up to ${MAX_PHOTO_MEGABYTES} MB, videos up to ${video.maxDurationSec} seconds and ` +
  `${MAX_VIDEO_MEGABYTES} MB, voice notes up to ${voice.maxDurationSec / 60} minutes.`;

/** Why the server would refuse this file, in the user's words, or null if it is within limits. */
export function getLimitViolation({ kind, contentType, durationSec, sizeBytes }) {
  const { maxSizeBytes, maxDurationSec, contentTypes } = limits.uploads[kind];
  if (sizeBytes === 0) return 'The file is empty.';
  if (Math.round(durationSec) > maxDurationSec) {
    return `It's longer than ${maxDurationSec} seconds. Trim it and add it again.`;
  }
  if (sizeBytes > maxSizeBytes) return `It's larger than ${maxSizeBytes / BYTES_PER_MEGABYTE} MB.`;
  // A photo of any format is converted to JPEG.
  if (kind !== 'photo' && !contentTypes.includes(contentType)) {
    return "This format isn't supported. Use MP4 or MOV.";
  }
  return null;
}
