import { Image } from 'expo-image';
import { deleteDownloads } from './downloads';
import { clearMediaCache } from './mediaCache';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('./downloads', () => ({ deleteDownloads: jest.fn() }));

test('removes cached images and downloads', async () => {
  await clearMediaCache();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(deleteDownloads).toHaveBeenCalled();
});
