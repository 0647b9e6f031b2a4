import { Image } from 'expo-image';
import { deleteDownloads } from './downloads';

/** Removes every copy of server media from the phone. */
export async function clearMediaCache() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  deleteDownloads();
}
