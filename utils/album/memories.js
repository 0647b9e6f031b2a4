import { toCalendarDate } from '../dates';

/** The `scope` route parameter of the list of all memories. A country's list uses its iso2. */
export const TIMELINE_SCOPE = 'timeline';

export const KIND_NAMES = { photo: 'Photo', video: 'Video', voice: 'Voice note' };
export const KIND_ICONS = { photo: 'image', video: 'videocam', voice: 'mic' };

const EXTENSIONS_BY_CONTENT_TYPE = {
  'image/jpeg': 'jpg',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
};
const FILE_NAME_ID_LENGTH = 8;

/** "Photo by Alex: Last evening". */
export function getMemoryLabel({ kind, caption }, authorName) {
  const label = `${KIND_NAMES[kind]} by ${authorName}`;
  return caption ? `${label}: ${caption}` : label;
}

/** The calendar date on which the memory was taken, or else posted. */
export function getMemoryDate({ takenAt, createdAt }) {
  return takenAt ?? toCalendarDate(createdAt);
}

/** "twofoil-IT-2026-09-14-1b9d6bcd.jpg". */
export function getMemoryFileName(memory) {
  const shortId = memory.id.slice(0, FILE_NAME_ID_LENGTH);
  const extension = EXTENSIONS_BY_CONTENT_TYPE[memory.contentType];
  return `twofoil-${memory.iso2}-${getMemoryDate(memory)}-${shortId}.${extension}`;
}

/** The link to a memory. `scope` names the list whose neighbors the viewer swipes through. */
export function getMemoryHref(memory, scope) {
  return `/memories/${memory.id}?scope=${scope}`;
}

/** Width over height, kept between `min` and `max`. A memory without a size is 4:3. */
export function getAspectRatio({ width, height }, min = 0, max = Infinity) {
  return Math.min(Math.max(width && height ? width / height : 4 / 3, min), max);
}
