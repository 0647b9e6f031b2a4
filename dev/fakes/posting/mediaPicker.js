import { parseExifDate } from '../../../utils/posting/exif';
import { AVATAR_FORMAT } from '../../../utils/posting/jpegFormats';
import { loadVideo } from './blobs';
import { encodeJpeg } from './mediaEncoder';

const EXIF_SEGMENT_MAX_BYTES = 65_536;
const EXIF_TIMESTAMP_PATTERN = /\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/g;

function chooseFiles({ accept, multiple }) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple });
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

// EXIF stores its timestamps as text, and the earliest one is the time of capture.
async function readTakenAt(file) {
  const header = await file.slice(0, EXIF_SEGMENT_MAX_BYTES).text();
  return parseExifDate(header.match(EXIF_TIMESTAMP_PATTERN)?.sort()[0]);
}

async function toMediaSource(file) {
  const source = { uri: URL.createObjectURL(file), fileName: file.name };
  if (!file.type.startsWith('video/')) {
    return { ...source, kind: 'photo', takenAt: await readTakenAt(file) };
  }
  const video = await loadVideo(source.uri).catch(() => null);
  return { ...source, kind: 'video', contentType: file.type, durationSec: video?.duration ?? 0 };
}

export async function pickMedia({ selectionLimit }) {
  const files = await chooseFiles({ accept: 'image/*,video/*', multiple: true });
  return Promise.all(files.slice(0, selectionLimit).map(toMediaSource));
}

export async function getInterruptedPick() {
  return [];
}

export async function pickAvatar() {
  const [file] = await chooseFiles({ accept: 'image/*', multiple: false });
  return file ? (await encodeJpeg(URL.createObjectURL(file), AVATAR_FORMAT)).uri : null;
}
