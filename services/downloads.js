import { Directory, File, Paths } from 'expo-file-system';

function getDownloadDirectory() {
  return new Directory(Paths.cache, 'downloads');
}

/**
 * Streams `url` to a cache file and resolves to its URI. `onProgress` gets the bytes written.
 * A failed or aborted download leaves no partial file.
 */
export async function downloadFile({ url, fileName, onProgress, signal }) {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  try {
    await File.downloadFileAsync(url, file, {
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      signal,
    });
    return file.uri;
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

export function deleteDownloads() {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}
