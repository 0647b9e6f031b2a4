import { toCalendarDate } from '../dates';
import { EXTENSIONS_BY_CONTENT_TYPE, KIND_LABELS } from '../memoryKinds';
import { clamp } from '../numbers';

/** The `scope` route parameter of the list of all memories. A country's list uses its iso2. */
export const TIMELINE_SCOPE = 'timeline';

const FILE_NAME_ID_LENGTH = 8;

/** "Photo by Alex: Last evening". */
export function getMemoryLabel({ kind, caption }, authorName) {
  const label = `${KIND_LABELS[kind]} by ${authorName}`;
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
  return clamp(width && height ? width / height : 4 / 3, min, max);
}
