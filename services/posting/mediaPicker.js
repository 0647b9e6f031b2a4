import {
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { parseExifDate } from '../../utils/posting/exif';
import { AVATAR_FORMAT } from '../../utils/posting/jpegFormats';
import { encodeJpeg } from './mediaEncoder';

function toMediaSource({ type, uri, fileName, mimeType, duration, exif }) {
  if (type === 'video') {
    return { kind: 'video', uri, fileName, contentType: mimeType, durationSec: duration / 1000 };
  }
  return { kind: 'photo', uri, fileName, takenAt: parseExifDate(exif?.DateTimeOriginal) };
}

function toMediaSources(result) {
  return (result?.assets ?? []).map(toMediaSource);
}

/** Opens the system picker, which needs no permission. Resolves to no sources when cancelled. */
export async function pickMedia({ selectionLimit }) {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
    exif: true,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
    // An iPhone records HEVC, which the partner's phone may be unable to play.
    videoExportPreset: VideoExportPreset.H264_1920x1080,
  });
  return toMediaSources(result);
}

/** The sources that were picked while Android had destroyed the app's activity. */
export async function getInterruptedPick() {
  return toMediaSources(await getPendingResultAsync());
}

/** Resolves to the URI of a square JPEG, or to null when cancelled. */
export async function pickAvatar() {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
    shouldDownloadFromNetwork: true,
  });
  return canceled ? null : (await encodeJpeg(assets[0].uri, AVATAR_FORMAT)).uri;
}
