import { getLimitViolation } from './limits';

const MEGABYTE = 1024 * 1024;
const VIDEO = { kind: 'video', contentType: 'video/mp4', durationSec: 10, sizeBytes: MEGABYTE };

test.each([
  ['a photo of exactly 20 MB', { kind: 'photo', sizeBytes: 20 * MEGABYTE }],
  ['a HEIC photo', { kind: 'photo', contentType: 'image/heic', sizeBytes: MEGABYTE }],
  ['a video that a gallery shows as 1:00', { ...VIDEO, durationSec: 60.4 }],
  ['a video of exactly 200 MB', { ...VIDEO, sizeBytes: 200 * MEGABYTE }],
])('accepts %s', (_name, file) => {
  expect(getLimitViolation(file)).toBeNull();
});

test.each([
  ['a photo over 20 MB', { kind: 'photo', sizeBytes: 20 * MEGABYTE + 1 }, /20 MB/],
  ['a video over 200 MB', { ...VIDEO, sizeBytes: 200 * MEGABYTE + 1 }, /200 MB/],
  ['a video over 60 seconds', { ...VIDEO, durationSec: 60.5 }, /60 seconds/],
  ['an AVI video', { ...VIDEO, contentType: 'video/x-msvideo' }, /format/],
  ['an empty file', { ...VIDEO, sizeBytes: 0 }, /empty/],
])('refuses %s', (_name, file, expectedReason) => {
  expect(getLimitViolation(file)).toMatch(expectedReason);
});
