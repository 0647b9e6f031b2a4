import { ImageManipulator } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { AVATAR_FORMAT, PHOTO_FORMAT } from '../../utils/posting/jpegFormats';
import { encodeJpeg, extractVideoFrame } from './mediaEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

const release = jest.fn();

function mockImage(originalSize) {
  let size = originalSize;
  const applySize = ({ width, height }) => {
    size = { width, height };
    return context;
  };
  const context = {
    release,
    crop: jest.fn(applySize),
    resize: jest.fn(applySize),
    renderAsync: jest.fn(async () => ({
      ...size,
      release,
      saveAsync: async ({ format }) => ({ uri: `file:///output.${format}`, ...size }),
    })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('converts a large HEIC photo to a JPEG of 4096 px', async () => {
  mockImage({ width: 6048, height: 8064 });
  const expectedImage = { uri: 'file:///output.jpeg', width: 3072, height: 4096 };
  expect(await encodeJpeg('file:///a.heic', PHOTO_FORMAT)).toEqual(expectedImage);
});

test('crops an avatar to its central square before scaling it', async () => {
  const context = mockImage({ width: 2000, height: 1000 });
  expect(await encodeJpeg('file:///a.jpg', AVATAR_FORMAT)).toMatchObject({
    width: 512,
    height: 512,
  });
  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 1000,
    height: 1000,
  });
});

test('releases the context and both bitmaps', async () => {
  mockImage({ width: 100, height: 100 });
  await encodeJpeg('file:///a.jpg', PHOTO_FORMAT);
  expect(release).toHaveBeenCalledTimes(3);
});

test('releases the context of a file that cannot be decoded', async () => {
  mockImage({}).renderAsync.mockRejectedValue(new Error('corrupt'));
  await expect(encodeJpeg('file:///a.jpg', PHOTO_FORMAT)).rejects.toThrow('corrupt');
  expect(release).toHaveBeenCalledTimes(1);
});

test('extracts the first frame, which even the shortest video has', async () => {
  await extractVideoFrame('file:///a.mp4');
  expect(getThumbnailAsync).toHaveBeenCalledWith('file:///a.mp4', { time: 0 });
});
