import {
  VideoExportPreset,
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { encodeJpeg } from './mediaEncoder';
import { getInterruptedPick, pickAvatar, pickMedia } from './mediaPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('./mediaEncoder', () => ({
  encodeJpeg: jest.fn(async () => ({ uri: 'file:///b.jpg' })),
}));

const CANCELLED_RESULT = { canceled: true, assets: null };
const IMAGE_ASSET = {
  type: 'image',
  uri: 'file:///a.heic',
  exif: { DateTimeOriginal: '2025:03:02 18:30:00', GPSLatitude: 43.77 },
};
const VIDEO_ASSET = { type: 'video', uri: 'file:///a.mp4', mimeType: 'video/mp4', duration: 12400 };

function pickAssets(...assets) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  return pickMedia({ selectionLimit: 30 });
}

test("takes only the date from a photo's EXIF tags", async () => {
  expect(await pickAssets(IMAGE_ASSET)).toEqual([
    { kind: 'photo', uri: 'file:///a.heic', takenAt: '2025-03-02' },
  ]);
});

test("converts a video's duration from milliseconds", async () => {
  expect(await pickAssets(VIDEO_ASSET)).toEqual([
    { kind: 'video', uri: 'file:///a.mp4', contentType: 'video/mp4', durationSec: 12.4 },
  ]);
});

test('asks for several items, from the cloud too, with videos as H.264', async () => {
  await pickAssets();
  expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
    allowsMultipleSelection: true,
    shouldDownloadFromNetwork: true,
    videoExportPreset: VideoExportPreset.H264_1920x1080,
  });
});

test('resolves to no sources when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  expect(await pickMedia({ selectionLimit: 30 })).toEqual([]);
});

test.each([
  ['a selection', { canceled: false, assets: [IMAGE_ASSET] }, 1],
  ['an error', { code: 'E', message: 'failed' }, 0],
  ['nothing', null, 0],
])('reads an interrupted pick that left %s', async (_name, result, expectedCount) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await getInterruptedPick()).toHaveLength(expectedCount);
});

test('encodes an avatar as a square of 512 px', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [IMAGE_ASSET] });
  expect(await pickAvatar()).toBe('file:///b.jpg');
  expect(encodeJpeg.mock.calls[0][1]).toMatchObject({ maxSide: 512, isSquare: true });
});

test('resolves to no avatar when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  expect(await pickAvatar()).toBeNull();
});
