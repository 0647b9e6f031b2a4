import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { saveToLibrary } from './mediaLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

test('asks for write access only', async () => {
  await saveToLibrary('file:///photo.jpg');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('adds the file to the library', async () => {
  await saveToLibrary('file:///photo.jpg');
  expect(Asset.create).toHaveBeenCalledWith('file:///photo.jpg');
});

test('resolves to false when the user refuses', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await saveToLibrary('file:///photo.jpg')).toBe(false);
});
